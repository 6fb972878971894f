import { convertQuantityToKg, QUANTITY_UNITS, resolveTon } from "../cells/quantityUnits.js";

const OPTIONS = ["total", "rowUnit", ...QUANTITY_UNITS];
// Bounds of a plausible pellet price, for currencies whose unit has a similar value.
const MIN_PRICE_PER_KG = 0.15;
const MAX_PRICE_PER_KG = 1.5;
const BOUNDED_CURRENCIES = ["EUR", "USD", "GBP", "CHF", "CAD", "AUD", "NZD"];

/** Returns how many times a price in `priceUnit` is paid for a `{ value, amountKg }` quantity. */
export function countPriceUnits(quantity, priceUnit, sizes) {
  if (priceUnit === "total") return 1;
  if (priceUnit === "rowUnit") return quantity.value;
  return quantity.amountKg / convertQuantityToKg(1, priceUnit, sizes);
}

function countPlausiblePrices(samples, priceUnit, sizes) {
  return samples.filter(({ price, quantity }) => {
    const pricePerKg = (price * countPriceUnits(quantity, priceUnit, sizes)) / quantity.amountKg;
    return pricePerKg >= MIN_PRICE_PER_KG && pricePerKg <= MAX_PRICE_PER_KG;
  }).length;
}

/**
 * Decides what a price column refers to: the whole delivery ("total"), the unit of the row's
 * quantity ("rowUnit") or a fixed unit. If the header does not say, the choice is the first that
 * makes the most `{ price, quantity }` samples a plausible pellet price.
 */
export function detectPriceUnit(column, samples, { format, sizes }) {
  if (column.measure) {
    const value = resolveTon(column.measure.unit, sizes.appUnit);
    const isSupported = QUANTITY_UNITS.includes(value);
    return { value: isSupported ? value : null, options: OPTIONS, isAssumed: !isSupported };
  }
  const unitCandidates = ["rowUnit", "bag", resolveTon("ton", sizes.appUnit)];
  const candidates = column.isUnitPrice ? unitCandidates : ["total", ...unitCandidates];
  const counts = candidates.map((priceUnit) =>
    BOUNDED_CURRENCIES.includes(format.currency.value)
      ? countPlausiblePrices(samples, priceUnit, sizes)
      : 0,
  );
  const value = candidates[counts.indexOf(Math.max(...counts))];
  return { value, options: OPTIONS, isAssumed: true };
}
