export function formatHeadline({ state, runOutDate, today }, { t, formatShortDate }) {
  if (state !== "runsOut") return t(`outlook.headline.${state}`);
  if (runOutDate === today) return t("outlook.headline.runsOutToday");
  return t("outlook.headline.runsOut", { date: formatShortDate(runOutDate, today) });
}
