import { hasContent } from "../cells/text.js";
import { RowError } from "./rowAccess.js";

// These match two adjacent cells, joined by their comma, that also read as one number.
const SPLIT_QUANTITY_PATTERN = /^\s*\d{1,3},(?:\d{3}(?:\.\d+)?|5)\D*$/;
const SPLIT_MONEY_PATTERN = /^\D*\d+,(?:\d{3}(?:\.\d+)?|\d\d)\D*$/;
const SPLIT_THOUSANDS_PATTERN = /^\s*\d,\d{3}\D*$/;
const SPLIT_COST_PATTERN = /^\D*\d,\d{3}\.\d\d\s*$/;
const SPLIT_CENTS_PATTERN = /^\D*\d+,\d\d\s*$/;

// Content that a field holds only after a shift.
const SHIFTED_PATTERN_BY_FIELD = {
  cost: /^0\d/,
  price: /^0\d/,
  supplier: /^[\s€$£]*\d[\d.]*[\s€$£]*$/,
  // A longer integer may be an invoice number.
  note: /^[\s€$£]*(?:\d{1,3}|\d+\.\d\d)[\s€$£]*$/,
};

const joinWithNextCell = (cells, index) => `${cells[index] ?? ""},${cells[index + 1] ?? ""}`;

/**
 * An unquoted "1,000" becomes two cells. If the row omits its last column, its cell count is
 * still valid, so only the content shows the shift.
 */
function hasSplitNumber({ cells }, { columns, mapping, recordType }) {
  const quantityText = joinWithNextCell(cells, mapping.amount);
  const measure = columns[mapping.amount]?.measure;
  const isWeight = ["kg", "lb"].includes(measure?.unit) && measure.factor === 1;
  const isDelivery = recordType === "delivery" && !("type" in mapping);
  // No delivery weighs under 10 kg or lb.
  if (isDelivery && isWeight && SPLIT_THOUSANDS_PATTERN.test(quantityText)) return true;

  const columnAfterCost = columns[mapping.cost + 1];
  const costText = joinWithNextCell(cells, mapping.cost);
  if (columnAfterCost?.field === null && SPLIT_COST_PATTERN.test(costText)) return true;
  if (columnAfterCost?.header === "" && SPLIT_CENTS_PATTERN.test(costText)) return true;

  const moneyTexts = [costText, joinWithNextCell(cells, mapping.price)];
  const mayBeSplit =
    SPLIT_QUANTITY_PATTERN.test(quantityText) ||
    moneyTexts.some((text) => SPLIT_MONEY_PATTERN.test(text));
  const isShifted = ({ index, field }) => SHIFTED_PATTERN_BY_FIELD[field]?.test(cells[index] ?? "");
  return mayBeSplit && columns.some(isShifted);
}

/** Throws a RowError if an unquoted delimiter has shifted the cells of `row`. */
export function checkCellAlignment(row, context) {
  const extraCell = row.cells.slice(context.columns.length).find(hasContent);
  if (extraCell) throw new RowError("extraCells", null, extraCell);
  if (context.delimiter === "," && hasSplitNumber(row, context)) {
    throw new RowError("splitNumber", null, row.cells.join(","));
  }
}
