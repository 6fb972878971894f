import { convertQuantityToKg } from "../cells/quantityUnits.js";

export const POUNDS_PATTERN = /\bpounds\b/i;
// A kg of pellets weighs 2.2 lb and costs under 1 GBP.
const MAX_STERLING_PER_KG = 1;

function isTooSmallForWeight(column, other, { unit, bagSizeKg }) {
  if (other === column || other.field !== "amount" || !other.measure) return false;
  const { factor, unit: otherUnit } = other.measure;
  const unitKg = convertQuantityToKg(factor, otherUnit, { appUnit: unit, bagSizeKg });
  const ratios = column.numbers
    .map((pounds, index) => pounds / (other.numbers[index] * unitKg))
    .filter((ratio) => ratio > 0 && Number.isFinite(ratio));
  return ratios.length > 0 && ratios.every((ratio) => ratio < MAX_STERLING_PER_KG);
}

/** Returns the columns in whose header "pounds" means GBP and not lb. */
export function findSterlingColumns(columns, options) {
  const candidates = columns.filter(({ header }) => POUNDS_PATTERN.test(header));
  const usesKg = options.unit === "kg";
  const usesSterling = options.currency === "GBP";
  if (usesKg && usesSterling) return candidates;
  if (!usesKg && !usesSterling) return [];
  // The settings allow both meanings, so the quantity in another column decides.
  return candidates.filter(
    (column) =>
      column.field === "amount" &&
      columns.some((other) => isTooSmallForWeight(column, other, options)),
  );
}
