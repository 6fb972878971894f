// Bounds of a plausible pellet price, for currencies whose unit has a similar value.
const MIN_PRICE_PER_KG = 0.15;
const MAX_PRICE_PER_KG = 1.5;
const BOUNDED_CURRENCIES = ["EUR", "USD", "GBP", "CHF", "CAD", "AUD", "NZD"];

const isPlausiblePrice = (price) => price >= MIN_PRICE_PER_KG && price <= MAX_PRICE_PER_KG;

/** Returns the first candidate for which `listPricesPerKg(candidate)` has most plausible prices. */
export function findPlausibleCandidate(candidates, currency, listPricesPerKg) {
  if (!BOUNDED_CURRENCIES.includes(currency)) return candidates[0];
  const counts = candidates.map(
    (candidate) => listPricesPerKg(candidate).filter(isPlausiblePrice).length,
  );
  return candidates[counts.indexOf(Math.max(...counts))];
}
