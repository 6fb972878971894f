/** Formats the dates of a history summary. Returns null for an empty history. */
export function formatPeriod({ firstDate, lastDate }, { t, formatDate }) {
  if (firstDate === null) return null;
  if (firstDate === lastDate) return formatDate(firstDate);
  return t("data.period", { firstDate: formatDate(firstDate), lastDate: formatDate(lastDate) });
}
