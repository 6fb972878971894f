import currencyCodes from "currency-codes";

const DEFAULT_MINOR_DIGITS = 2;

/** ISO 4217 currencies as `{ code, name }`. Names are in English. */
export const CURRENCIES = currencyCodes.data.map(({ code, currency }) => ({
  code,
  name: currency,
}));

const minorDigitsByCurrency = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export function getMinorDigits(currency) {
  return minorDigitsByCurrency.get(currency) ?? DEFAULT_MINOR_DIGITS;
}

export function convertToMinorUnits(amount, currency) {
  // toPrecision removes binary error before rounding: 1.005 * 100 is 100.49999999999999.
  return Math.round(Number((amount * 10 ** getMinorDigits(currency)).toPrecision(15)));
}

export function convertFromMinorUnits(costMinor, currency) {
  return costMinor / 10 ** getMinorDigits(currency);
}

/** Returns the unrounded cost of `weightKg` at the delivery's price, or null if it was free. */
export function computePriceMinor(delivery, weightKg) {
  return delivery.costMinor > 0 ? (delivery.costMinor / delivery.amount) * weightKg : null;
}

/** Returns one `{ currency, costMinor }` total for each currency that has a cost above 0. */
export function sumCostsByCurrency(deliveries) {
  const totals = new Map();
  for (const { currency, costMinor } of deliveries) {
    if (costMinor > 0) totals.set(currency, (totals.get(currency) ?? 0) + costMinor);
  }
  return [...totals.keys()]
    .sort()
    .map((currency) => ({ currency, costMinor: totals.get(currency) }));
}
