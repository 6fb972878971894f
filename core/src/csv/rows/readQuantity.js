import { MAX_AMOUNT_KG } from "../../records/index.js";
import { AMOUNT_TOLERANCE_KG } from "../../units/index.js";
import { isBlankNumber } from "../cells/numbers.js";
import { convertQuantityToKg, parseUnit } from "../cells/quantityUnits.js";
import { hasContent, normalizeText } from "../cells/text.js";
import { getCell, RowError } from "./rowAccess.js";

/**
 * Returns a quantity's `{ unit, factor }` and the `source` text that states it. The cell takes
 * precedence over the unit column, which takes precedence over the header.
 */
function findRowMeasure(row, field, label, context) {
  const { header, measure } = context.columns[context.mapping[field]];
  const unitCell = field === "bagSize" ? "" : getCell(row, "unit", context);
  const isMainQuantity = field === context.quantityField;
  if (label || (hasContent(unitCell) && (isMainQuantity || !measure))) {
    const unit = parseUnit(label || normalizeText(unitCell));
    // "10 bags" under "Bags (20 kg)" keeps the header's bag size.
    if (unit === "bag" && measure?.factor > 1) return { ...measure, source: header };
    return { unit, factor: 1, source: label ? getCell(row, field, context) : unitCell };
  }
  const unit = isMainQuantity
    ? context.format.quantityUnit.value
    : (measure?.unit ?? context.sizes.appUnit);
  return { unit, factor: unit === measure?.unit ? measure.factor : 1, source: header };
}

/** Returns `context.sizes` with the row's own bag size, if it states one. */
export function readSizes(row, context) {
  if (isBlankNumber(getCell(row, "bagSize", context))) return context.sizes;
  return { ...context.sizes, bagSizeKg: readPositiveQuantity(row, "bagSize", context).amountKg };
}

/** Reads a quantity of 0 or more as `{ value, amountKg }`. `value` is the number as written. */
export function readQuantity(row, field, context) {
  const cell = getCell(row, field, context);
  const number = context.parseNumber(cell);
  if (!number || (number.label && !parseUnit(number.label))) {
    throw new RowError(isBlankNumber(cell) ? "missingQuantity" : "invalidNumber", field, cell);
  }
  if (number.value < 0) throw new RowError("negativeNumber", field, cell);

  const { unit, factor, source } = findRowMeasure(row, field, number.label, context);
  const sizes = unit === "bag" && field !== "bagSize" ? readSizes(row, context) : context.sizes;
  const amountKg = convertQuantityToKg(number.value * factor, unit, sizes);
  if (Number.isNaN(amountKg)) throw new RowError("unknownUnit", field, source);
  if (amountKg > MAX_AMOUNT_KG + AMOUNT_TOLERANCE_KG) {
    throw new RowError("quantityTooLarge", field, cell);
  }
  return { value: number.value, amountKg: Math.min(amountKg, MAX_AMOUNT_KG) };
}

export function readPositiveQuantity(row, field, context) {
  const quantity = readQuantity(row, field, context);
  if (quantity.amountKg > 0) return quantity;
  throw new RowError("zeroQuantity", field, getCell(row, field, context));
}

export function readLevelKg(row, field, context) {
  const { amountKg } = readQuantity(row, field, context);
  // An exported level was valid when it was logged, even if the capacity was lowered later.
  const capacityKg = context.isOwnExport ? Infinity : (context.sizes.hopperCapacityKg ?? Infinity);
  if (amountKg <= capacityKg + AMOUNT_TOLERANCE_KG) return amountKg;
  throw new RowError("levelAboveCapacity", field, getCell(row, field, context));
}
