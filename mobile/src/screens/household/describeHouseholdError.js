import { millisecondsInMinute, minutesInHour } from "date-fns/constants";

function describeRetryDelay(retryAfterMs, t) {
  const minuteCount = Math.ceil(retryAfterMs / millisecondsInMinute);
  return minuteCount < minutesInHour
    ? t("household.retryAfter.minutes", { count: minuteCount })
    : t("household.retryAfter.hours", { count: Math.ceil(minuteCount / minutesInHour) });
}

/** Translates `error.code`, or `fallbackCode` if it has no message. Returns null without `error`. */
export function describeHouseholdError(error, t, fallbackCode = "unknown") {
  if (!error) return null;
  if (error.code === "tooManyRequests" && error.retryAfterMs) {
    return describeRetryDelay(error.retryAfterMs, t);
  }
  const defaultValue = t(`household.errors.${fallbackCode}`);
  return t(`household.errors.${error.code}`, { defaultValue });
}
