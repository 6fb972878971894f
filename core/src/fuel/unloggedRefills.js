import { countOperatingDays } from "./rateWindow.js";

// Over a longer span, the season explains a fall in consumption.
const MAX_SPAN_DAYS = 42;
const MAX_LOGGED_SHARE = 0.5;

/**
 * Returns the kg that the owner probably poured during a span between two readings without logging
 * it, or 0. At the earlier rate the hopper would have been empty, yet it still holds fuel.
 */
export function estimateUnloggedKg({ start, end, amountKg }) {
  const dayCount = countOperatingDays(start, end);
  if (dayCount > MAX_SPAN_DAYS || end.levelKg === 0) return 0;
  const expectedKg = (start.rateKgPerDay ?? 0) * dayCount;
  const availableKg = amountKg + end.levelKg;
  const isImplausible = expectedKg > availableKg && amountKg < expectedKg * MAX_LOGGED_SHARE;
  return isImplausible ? expectedKg - amountKg : 0;
}
