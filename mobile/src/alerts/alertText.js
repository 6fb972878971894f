import { toCalendarDate } from "@hopperwise/core";
import { createFuelFormat } from "../localization/fuelFormat.js";

/** Returns a function that gives the `{ title, body }` of an alert from planAlerts. */
export function createAlertFormatter(localization, settings) {
  const { t, formatPercent, formatShortDate } = localization;
  const { formatWeight } = createFuelFormat(localization, settings);

  function formatServiceAlert({ title, dueDate, daysUntilDue, fireAt }) {
    if (daysUntilDue === 0) return { title, body: t("notifications.serviceToday") };
    const date = formatShortDate(dueDate, toCalendarDate(fireAt));
    return { title, body: t("notifications.serviceUpcoming", { date }) };
  }

  function formatFuelAlertBody({ kind, source, daysLeft, hopperPercent, totalKg }) {
    if (kind === "levelCheck") return t("notifications.levelCheck");
    if (kind === "hopperNow") {
      if (hopperPercent < 1) return t("notifications.hopperEmpty");
      return t("notifications.hopperNow", { percent: formatPercent(hopperPercent) });
    }
    const duration =
      daysLeft < 1 ? t("units.underOneDay") : t("units.aboutDays", { count: daysLeft });
    if (kind === "hopperSoon") return t("notifications.hopperSoon", { duration });
    return t(`notifications.order.${source}`, { duration, amount: formatWeight(totalKg, 0) });
  }

  return function formatAlert(alert) {
    if (alert.kind === "service") return formatServiceAlert(alert);
    return { title: t(`alerts.${alert.kind}`), body: formatFuelAlertBody(alert) };
  };
}
