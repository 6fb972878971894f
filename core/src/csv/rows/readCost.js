import { MAX_COST_MINOR } from "../../records/index.js";
import { convertToMinorUnits } from "../../units/index.js";
import { parseCurrency } from "../cells/currencies.js";
import { isBlankNumber } from "../cells/numbers.js";
import { convertQuantityToKg, parseUnit } from "../cells/quantityUnits.js";
import { normalizeText } from "../cells/text.js";
import { readSizes } from "./readQuantity.js";
import { getCell, RowError } from "./rowAccess.js";

// Separates the currency from the unit in "€/t" or "$ per bag".
const PER_PATTERN = /\/|\b(?:per|pro|je|par|le|la)\b/;

function readCurrency(row, context) {
  const cell = getCell(row, "currency", context).trim();
  if (cell === "") return context.format.currency.value;
  // An exported code may have been withdrawn from ISO 4217 since it was logged.
  if (context.isOwnExport && /^[A-Z]{3}$/.test(cell)) return cell;
  const currency = parseCurrency(normalizeText(cell), context.format.currency.value);
  if (!currency) throw new RowError("unknownCurrency", "currency", cell);
  return currency;
}

/** Returns the `{ unit, factor }` that a cost or price refers to, and its `source` text. */
function findPriceMeasure(field, cell, unitLabel, context) {
  if (unitLabel !== undefined) return { unit: parseUnit(unitLabel), factor: 1, source: cell };
  if (field === "cost") return { unit: "total", factor: 1, source: cell };
  const { header, measure } = context.columns[context.mapping.price];
  const unit = context.format.priceUnit.value;
  return { unit, factor: unit === measure?.unit ? measure.factor : 1, source: header };
}

/** Returns how many times a price in `priceUnit` is paid for a `{ value, amountKg }` quantity. */
export function countPriceUnits(quantity, priceUnit, sizes) {
  if (priceUnit === "total") return 1;
  if (priceUnit === "rowUnit") return quantity.value;
  return quantity.amountKg / convertQuantityToKg(1, priceUnit, sizes);
}

/** Returns the bag count beside the row's weight, which a price per bag refers to, or 0. */
function readBagCount(row, { columns, mapping, parseNumber }) {
  const amountMeasure = columns[mapping.amount].measure;
  const isWeight = amountMeasure?.factor === 1 && amountMeasure.unit !== "bag";
  if (!isWeight) return 0;
  const column = columns.find(
    ({ field, measure, impliedRecordType }) =>
      field === "amount" && measure?.unit === "bag" && impliedRecordType !== "refill",
  );
  return Math.max(0, parseNumber(row.cells[column?.index] ?? "")?.value ?? 0);
}

/** Returns a delivery's `{ costMinor, currency }`: its total, else its price × `quantity`, else 0. */
export function readCost(row, quantity, context) {
  const rowCurrency = readCurrency(row, context);
  const field = isBlankNumber(getCell(row, "cost", context)) ? "price" : "cost";
  const cell = getCell(row, field, context);
  if (isBlankNumber(cell)) return { costMinor: 0, currency: rowCurrency };

  const number = context.parseNumber(cell);
  if (!number) throw new RowError("invalidNumber", field, cell);
  const [currencyLabel, unitLabel] = number.label.split(PER_PATTERN);
  const currency = currencyLabel ? parseCurrency(currencyLabel, rowCurrency) : rowCurrency;
  if (!currency) throw new RowError("invalidNumber", field, cell);
  if (number.value < 0) throw new RowError("negativeNumber", field, cell);

  const { unit, factor, source } = findPriceMeasure(field, cell, unitLabel, context);
  const bagCount = unit === "bag" ? readBagCount(row, context) : 0;
  const unitCount = bagCount || countPriceUnits(quantity, unit, readSizes(row, context)) / factor;
  const cost = number.value * unitCount;
  const { isInMinorUnits } = context.columns[context.mapping[field]];
  const costMinor = isInMinorUnits ? Math.round(cost) : convertToMinorUnits(cost, currency);
  if (Number.isNaN(costMinor)) throw new RowError("unknownUnit", field, source);
  if (costMinor > MAX_COST_MINOR) throw new RowError("costTooLarge", field, cell);
  return { costMinor, currency };
}
