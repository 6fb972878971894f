import { toCalendarDate } from "../../dates/index.js";
import { parseCurrency } from "../cells/currencies.js";
import { splitDateCell } from "../cells/dates.js";
import { isBlankNumber, parseNumberCell, splitNumberCell } from "../cells/numbers.js";
import {
  convertQuantityToKg,
  LEVEL_UNITS,
  QUANTITY_UNITS,
  resolveTon,
} from "../cells/quantityUnits.js";
import { hasContent, memoizeByText } from "../cells/text.js";
import { isExportHeader } from "../exportFormat.js";
import { readQuantity } from "../rows/readQuantity.js";
import { createSupplierNameReader } from "../rows/readText.js";
import { captureRowError, getCell } from "../rows/rowAccess.js";
import { detectDateOrder } from "./detectDateOrder.js";
import { detectDecimalSeparator } from "./detectDecimalSeparator.js";
import { detectPriceUnit } from "./detectPriceUnit.js";

const NUMBER_FIELDS = ["amount", "level", "levelAfter", "bagSize", "cost", "price"];
const PRICE_SAMPLE_COUNT = 50;
const MAX_PLAUSIBLE_DELIVERY_KG = 10_000;

/** The owner's choice replaces the value. `isAssumed` stays, so the preview keeps offering it. */
const applyOverride = (choice, value) => (value ? { ...choice, value } : choice);

function chooseDateOrder(rows, context, options) {
  const cells = [...new Set(rows.map((row) => getCell(row, "date", context)))];
  const dates = cells.map((cell) => ({ cell, dateParts: context.splitDate(cell) }));
  return applyOverride(detectDateOrder(dates, options.locale), options.dateOrder);
}

function chooseDecimalSeparator(rows, { columns, mapping }, options) {
  const mappedIndexes = NUMBER_FIELDS.map((field) => mapping[field]);
  const cells = columns
    .filter(({ field, index }) => NUMBER_FIELDS.includes(field) || mappedIndexes.includes(index))
    .flatMap(({ index }) => rows.map((row) => row.cells[index] ?? ""));
  return applyOverride(detectDecimalSeparator(cells, options.locale), options.decimalSeparator);
}

/** Infers the unit of a bare "Quantity" from a column such as "Bag size" or "Price per ton". */
function inferQuantityUnit({ columns, mapping, quantityField, parseNumber, sizes }) {
  const { isCount, samples } = columns[mapping[quantityField]];
  if (isCount) return "bag";
  const unit = "bagSize" in mapping ? "bag" : columns[mapping.price]?.measure?.unit;
  const isPlausible = (cell) =>
    convertQuantityToKg(parseNumber(cell)?.value ?? 0, unit, sizes) <= MAX_PLAUSIBLE_DELIVERY_KG;
  return unit && samples.every(isPlausible) ? unit : sizes.appUnit;
}

/** A spreadsheet saves an unformatted 75% as 0.75. */
function hasFractionalLevels(rows, context) {
  if (context.quantityField !== "level") return false;
  const { measure } = context.columns[context.mapping.level];
  if (measure && measure.unit !== "percent") return false;
  return !rows.some((row) => context.parseNumber(getCell(row, "level", context))?.value > 1);
}

/** Chooses the unit of the quantities whose row states none. */
function chooseQuantityUnit(rows, context, options) {
  const { measure } = context.columns[context.mapping[context.quantityField]];
  const units = context.quantityField === "level" ? LEVEL_UNITS : QUANTITY_UNITS;
  const unit = hasFractionalLevels(rows, context)
    ? "fraction"
    : resolveTon(measure?.unit ?? inferQuantityUnit(context), options.unit);
  const isSupported = units.includes(unit);
  const isStatedInHeader = isSupported && unit === measure?.unit;
  const isUsed = rows.some(
    (row) =>
      !hasContent(getCell(row, "unit", context)) &&
      splitNumberCell(getCell(row, context.quantityField, context))?.label === "",
  );
  const choice = {
    value: isSupported ? unit : null,
    options: isUsed ? units : [],
    isAssumed: isUsed && !isStatedInHeader,
  };
  return applyOverride(choice, options.quantityUnit);
}

/** Returns the currency of a column's header, else that of most of its cells, else undefined. */
function findColumnCurrency(column, defaultCurrency) {
  if (column.currencyToken) return parseCurrency(column.currencyToken, defaultCurrency);
  const currencies = column.samples.map((cell) =>
    parseCurrency(splitNumberCell(cell)?.label ?? "", defaultCurrency),
  );
  const isMajority = (currency) =>
    currencies.filter((other) => other === currency).length > currencies.length / 2;
  return currencies.find(isMajority);
}

/** Chooses the currency of the costs whose row states none. Any ISO 4217 code can replace it. */
function chooseCurrency({ columns, mapping }, options) {
  const moneyColumns = [columns[mapping.cost], columns[mapping.price]].filter(Boolean);
  const statedCurrency = moneyColumns
    .map((column) => findColumnCurrency(column, options.currency))
    .find(Boolean);
  const isAssumed = moneyColumns.length > 0 && !statedCurrency && !("currency" in mapping);
  return { value: statedCurrency ?? options.currency, options: [], isAssumed };
}

function choosePriceUnit(rows, context, options) {
  const column = context.columns[context.mapping.price];
  const isPriced = (row) =>
    !isBlankNumber(getCell(row, "price", context)) && isBlankNumber(getCell(row, "cost", context));
  const pricedRows = column ? rows.filter(isPriced) : [];
  if (pricedRows.length === 0) return { value: "total", options: [], isAssumed: false };
  const samples = pricedRows
    .slice(0, PRICE_SAMPLE_COUNT)
    .map((row) => ({
      price: context.parseNumber(getCell(row, "price", context))?.value,
      quantity: captureRowError(() => readQuantity(row, "amount", context)).result,
    }))
    .filter(({ price, quantity }) => price > 0 && quantity?.amountKg > 0);
  return applyOverride(detectPriceUnit(column, samples, context), options.priceUnit);
}

/**
 * Makes the decisions that hold for a whole file, and returns the context in which its rows are
 * read. Each decision may use the ones before it.
 */
export function createRowContext({ headers, rows }, columns, mapping, options) {
  const { now, recordType, unit, bagSizeKg, hopperCapacityKg } = options;
  const format = {};
  const context = {
    columns,
    mapping,
    format,
    recordType,
    now,
    today: toCalendarDate(now),
    sizes: { appUnit: unit, bagSizeKg, hopperCapacityKg },
    quantityField: mapping.amount === undefined ? "level" : "amount",
    isOwnExport: isExportHeader(headers),
    splitDate: memoizeByText(splitDateCell),
    parseNumber: memoizeByText((cell) => parseNumberCell(cell, format.decimalSeparator.value)),
    readSupplierName: createSupplierNameReader(),
  };
  format.dateOrder = chooseDateOrder(rows, context, options);
  format.decimalSeparator = chooseDecimalSeparator(rows, context, options);
  format.quantityUnit = chooseQuantityUnit(rows, context, options);
  format.currency = chooseCurrency(context, options);
  format.priceUnit = choosePriceUnit(rows, context, options);
  return context;
}
