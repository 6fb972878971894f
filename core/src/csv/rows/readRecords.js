import { containsSummaryWord, isSummaryWord } from "../cells/keywords.js";
import { isBlankNumber } from "../cells/numbers.js";
import { hasContent, normalizeText } from "../cells/text.js";
import { isDataRow, listHeaderFields } from "../columns/findHeader.js";
import { readRecord } from "./readRecord.js";
import { captureRowError, getCell, getNumber } from "./rowAccess.js";

const BATCH_SIZE = 500;
const MAX_VALUE_LENGTH = 80;
const SKIPPED_CODES = ["totalRow", "textRow", "emptyDay"];

function buildRowError({ rowNumber, cells }, { code, field = null, value }) {
  return {
    rowNumber,
    code,
    field,
    value: (value ?? cells.find(hasContent)).trim().slice(0, MAX_VALUE_LENGTH),
    isSkipped: SKIPPED_CODES.includes(code),
  };
}

function repeatsHeader({ cells }, headerRows) {
  return headerRows.some((headerRow) =>
    cells.every(
      (cell, index) => normalizeText(cell) === normalizeText(headerRow.cells[index] ?? ""),
    ),
  );
}

// A supplier may be named "Total Energies", and a note may mention a total.
const isFreeTextColumn = (index, { mapping }) =>
  index === mapping.supplier || index === mapping.note;

/** Returns `{ code, value }` if a row without a date is part of the sheet's layout, else null. */
function classifyUndatedRow(row, headerRows, context) {
  if (repeatsHeader(row, headerRows)) return { code: "repeatedHeader" };
  const hasQuantity = context.parseNumber(getCell(row, context.quantityField, context)) !== null;
  const fields = row.cells.some((cell) => /^\s*\d/.test(cell)) ? [] : listHeaderFields(row.cells);
  if (fields.length > 1 && fields.includes("date")) return { code: "otherTable" };

  const label = row.cells.find((cell, index) =>
    isFreeTextColumn(index, context) ? isSummaryWord(cell) : containsSummaryWord(cell),
  );
  if (label) return { code: "totalRow", value: label };
  return !hasQuantity && row.cells.filter(hasContent).length === 1 ? { code: "textRow" } : null;
}

/** A daily log also has a row for each day without a refill or reading. */
function isEmptyDay(row, context) {
  const { mapping, recordType, quantityField } = context;
  if ("type" in mapping || recordType === "delivery") return false;
  if (isBlankNumber(getCell(row, quantityField, context))) return true;
  return recordType === "refill" && getNumber(row, "amount", context) === 0;
}

/** Returns `{ code, value }` for a row that is not meant as a record, else null. */
function classifyLayoutRow(row, headerRows, context) {
  const dateCell = getCell(row, "date", context);
  if (!context.splitDate(dateCell)) return classifyUndatedRow(row, headerRows, context);
  if (isEmptyDay(row, context)) return { code: "emptyDay", value: dateCell };
  const mayHoldLabel = context.mapping.date !== 0 && !isFreeTextColumn(0, context);
  return mayHoldLabel && isSummaryWord(row.cells[0]) ? { code: "totalRow" } : null;
}

/**
 * Reads each data row of a table. Yields the completed fraction before each batch of rows, and
 * returns `{ records, rowErrors }`.
 */
export function* readRecords({ titleRows, headerRows, rows }, context) {
  const records = [];
  // The header's columns and units do not apply above it, or below a different header.
  const otherTable = { code: "otherTable" };
  const rowErrors = titleRows.filter(isDataRow).map((row) => buildRowError(row, otherTable));
  let isInOtherTable = false;

  for (const [index, row] of rows.entries()) {
    if (index % BATCH_SIZE === 0) yield index / rows.length;
    const layout = classifyLayoutRow(row, headerRows, context);
    if (layout?.code === "repeatedHeader") {
      isInOtherTable = false;
    } else if (layout || isInOtherTable) {
      if (layout?.code === otherTable.code) isInOtherTable = true;
      rowErrors.push(buildRowError(row, layout ?? otherTable));
    } else {
      const { result, rowError } = captureRowError(() => readRecord(row, context));
      if (rowError) rowErrors.push(buildRowError(row, rowError));
      else records.push(result);
    }
  }
  return { records, rowErrors };
}
