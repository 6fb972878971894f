const LB_PER_KG = 2.20462;

/** Amounts that differ by less than this are equal. It absorbs lb-to-kg rounding. */
export const AMOUNT_TOLERANCE_KG = 0.001;

export function convertFromKg(amountKg, unit) {
  return unit === "lb" ? amountKg * LB_PER_KG : amountKg;
}

export function convertToKg(amount, unit) {
  return unit === "lb" ? amount / LB_PER_KG : amount;
}

/** Returns the weight that bulk prices refer to: a metric tonne for kg, a short ton for lb. */
export function getTonSizeKg(unit) {
  return unit === "lb" ? convertToKg(2000, "lb") : 1000;
}
