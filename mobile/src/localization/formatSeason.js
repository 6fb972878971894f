/** "Season 2026/27", or "Season 2026" for one that starts in January. */
export function formatSeason({ startDate, endDate }, t) {
  const startYear = startDate.slice(0, 4);
  const years = endDate.startsWith(startYear) ? startYear : `${startYear}/${endDate.slice(2, 4)}`;
  return t("history.season", { years });
}
