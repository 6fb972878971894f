export function formatRepeat(repeatMonths, t) {
  if (repeatMonths === null) return t("service.once");
  return repeatMonths === 12
    ? t("service.yearly")
    : t("service.everyMonths", { count: repeatMonths });
}
