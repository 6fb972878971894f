/** Text for `daysLeft`, one of the two day counts of `status`, or for the reason it is unknown. */
export function formatDaysLeft(daysLeft, status, t) {
  if (status.isPaused) return t("dashboard.boilerOff");
  if (status.burnRateKgPerDay === null) return t("dashboard.collectingData");
  if (daysLeft === null) return t("dashboard.notBurning");
  if (daysLeft < 1) return t("dashboard.underOneDayLeft");
  if (daysLeft > 365) return t("dashboard.overOneYearLeft");
  return t("dashboard.daysLeft", { count: daysLeft });
}
