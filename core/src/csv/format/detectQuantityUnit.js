import {
  convertQuantityToKg,
  LEVEL_UNITS,
  QUANTITY_UNITS,
  resolveTon,
} from "../cells/quantityUnits.js";
import { hasContent } from "../cells/text.js";
import { getCell, getNumber } from "../rows/rowAccess.js";
import { findPlausibleCandidate } from "./findPlausibleCandidate.js";

const SAMPLE_COUNT = 50;
const MAX_PLAUSIBLE_DELIVERY_KG = 10_000;

/** Infers the unit of a bare "Quantity" from a "Bag size", "Price per ton" or cost column. */
function inferQuantityUnit(rows, context) {
  const { columns, mapping, quantityField, sizes, format } = context;
  if (columns[mapping[quantityField]].isCount) return "bag";

  const hasDate = (row) => context.splitDate(getCell(row, "date", context)) !== null;
  const sampleRows = rows.slice(0, SAMPLE_COUNT).filter(hasDate);
  const getAmountKg = (row, unit) =>
    convertQuantityToKg(getNumber(row, quantityField, context) ?? 0, unit, sizes);
  const isPlausibleUnit = (unit) =>
    sampleRows.every((row) => getAmountKg(row, unit) <= MAX_PLAUSIBLE_DELIVERY_KG);
  const impliedUnit = "bagSize" in mapping ? "bag" : columns[mapping.price]?.measure?.unit;
  if (impliedUnit) return isPlausibleUnit(impliedUnit) ? impliedUnit : sizes.appUnit;

  function listPricesPerKg(row, unit) {
    if ("cost" in mapping) return [getNumber(row, "cost", context) / getAmountKg(row, unit)];
    // A bare "Price" may refer to the whole delivery or to one unit.
    const price = getNumber(row, "price", context);
    return [price / getAmountKg(row, unit), price / convertQuantityToKg(1, unit, sizes)];
  }

  const candidates = [sizes.appUnit, ...["bag", "ton"].filter(isPlausibleUnit)];
  return findPlausibleCandidate(candidates, format.currency.value, (unit) =>
    sampleRows.flatMap((row) => listPricesPerKg(row, unit)),
  );
}

/** A spreadsheet saves an unformatted 75% as 0.75. */
function hasFractionalLevels(rows, context) {
  if (context.quantityField !== "level") return false;
  const { measure } = context.columns[context.mapping.level];
  if (measure && measure.unit !== "percent") return false;
  return !rows.some((row) => getNumber(row, "level", context) > 1);
}

/** Chooses the unit of the quantities whose row states none. */
export function detectQuantityUnit(rows, context) {
  const { columns, mapping, quantityField, sizes } = context;
  const { measure } = columns[mapping[quantityField]];
  const units = quantityField === "level" ? LEVEL_UNITS : QUANTITY_UNITS;
  const unit = hasFractionalLevels(rows, context)
    ? "fraction"
    : resolveTon(measure?.unit ?? inferQuantityUnit(rows, context), sizes.appUnit);
  const isSupported = units.includes(unit);
  const isStatedInHeader = isSupported && unit === measure?.unit;
  const isUsed = rows.some(
    (row) =>
      !hasContent(getCell(row, "unit", context)) &&
      context.parseNumber(getCell(row, quantityField, context))?.label === "",
  );
  return {
    value: isSupported ? unit : null,
    options: isUsed ? units : [],
    isAssumed: isUsed && !isStatedInHeader,
  };
}
