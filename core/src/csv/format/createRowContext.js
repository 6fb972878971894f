import { toCalendarDate } from "../../dates/index.js";
import { splitDateCell } from "../cells/dates.js";
import { parseNumberCell } from "../cells/numbers.js";
import { memoizeByText } from "../cells/text.js";
import { isExportHeader } from "../exportFormat.js";
import { createSupplierNameReader } from "../rows/readText.js";
import { getCell } from "../rows/rowAccess.js";
import { detectCurrency } from "./detectCurrency.js";
import { detectDateOrder } from "./detectDateOrder.js";
import { detectDecimalSeparator } from "./detectDecimalSeparator.js";
import { detectPriceUnit } from "./detectPriceUnit.js";
import { detectQuantityUnit } from "./detectQuantityUnit.js";

const NUMBER_FIELDS = ["amount", "level", "levelAfter", "bagSize", "cost", "price"];

function listDates(rows, context) {
  const cells = [...new Set(rows.map((row) => getCell(row, "date", context)))];
  return cells.map((cell) => ({ cell, dateParts: context.splitDate(cell) }));
}

function listNumberCells(rows, { columns, mapping }) {
  const mappedIndexes = NUMBER_FIELDS.map((field) => mapping[field]);
  return columns
    .filter(({ field, index }) => NUMBER_FIELDS.includes(field) || mappedIndexes.includes(index))
    .flatMap(({ index }) => rows.map((row) => row.cells[index] ?? ""));
}

/** Returns the context in which a file's rows are read. Its `format` holds for the whole file. */
export function createRowContext({ headers, rows, delimiter }, columns, mapping, options) {
  const { now, recordType, locale, unit, currency, bagSizeKg, hopperCapacityKg } = options;
  const format = {};
  const context = {
    columns,
    mapping,
    delimiter,
    format,
    recordType,
    now,
    today: toCalendarDate(now),
    sizes: { appUnit: unit, bagSizeKg, hopperCapacityKg },
    quantityField: "amount" in mapping ? "amount" : "level",
    isOwnExport: isExportHeader(headers),
    splitDate: memoizeByText(splitDateCell),
    parseNumber: memoizeByText((cell) => parseNumberCell(cell, format.decimalSeparator.value)),
    readSupplierName: createSupplierNameReader(),
  };

  // An override replaces only `value`, so the preview keeps offering the alternatives.
  function setChoice(name, choice) {
    format[name] = { ...choice, value: options[name] ?? choice.value };
  }

  // Each choice may use the ones before it.
  setChoice("dateOrder", detectDateOrder(listDates(rows, context), locale));
  setChoice("decimalSeparator", detectDecimalSeparator(listNumberCells(rows, context), locale));
  format.currency = detectCurrency(context, currency);
  setChoice("quantityUnit", detectQuantityUnit(rows, context));
  setChoice("priceUnit", detectPriceUnit(rows, context));
  return context;
}
