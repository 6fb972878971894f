import { countCalendarDays, toCalendarDate } from "@hopperwise/core";

const OPTIONS_BY_DATE_STYLE = {
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  weekdayDayMonth: { weekday: "short", day: "numeric", month: "short" },
  weekday: { weekday: "long" },
  month: { month: "long" },
  monthYear: { month: "long", year: "numeric" },
  shortMonthYear: { month: "short", year: "numeric" },
};

// Formatters run in UTC on local wall-clock values, because an Intl formatter keeps the time zone
// that it was constructed in and the device's zone can change while the app runs.
export function createDateFormat({ locale, is24Hour, t }) {
  const createFormatter = (options) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
  const formatterByStyle = {};
  // With `hour12`, a locale that defaults to 24 hours would print noon as "0:00 pm".
  const twelveHourFormatter = createFormatter({
    hour: "numeric",
    minute: "2-digit",
    hourCycle: "h12",
  });

  /** `style` is a key of OPTIONS_BY_DATE_STYLE. */
  function formatDate(calendarDate, style = "dayMonthYear") {
    formatterByStyle[style] ??= createFormatter(OPTIONS_BY_DATE_STYLE[style]);
    return formatterByStyle[style].format(new Date(calendarDate));
  }

  /** `month` ranges from 1 to 12. */
  function formatMonth(month) {
    return formatDate(`2000-${String(month).padStart(2, "0")}-01`, "month");
  }

  function formatTime(date) {
    const wallClock = new Date(Date.UTC(2000, 0, 1, date.getHours(), date.getMinutes()));
    return is24Hour ? wallClock.toISOString().slice(11, 16) : twelveHourFormatter.format(wallClock);
  }

  /** Omits the year when `calendarDate` is within half a year of `today`. */
  function formatShortDate(calendarDate, today) {
    const isNear = Math.abs(countCalendarDays(today, calendarDate)) <= 182;
    return formatDate(calendarDate, isNear ? "dayMonth" : "dayMonthYear");
  }

  /** "Today", "Yesterday" or "Tomorrow", otherwise the short date. */
  function formatRelativeDate(calendarDate, today) {
    const offsetDays = countCalendarDays(today, calendarDate);
    if (offsetDays === 0) return t("dates.today");
    if (offsetDays === -1) return t("dates.yesterday");
    if (offsetDays === 1) return t("dates.tomorrow");
    return formatShortDate(calendarDate, today);
  }

  function formatDateTime(date, today) {
    return `${formatRelativeDate(toCalendarDate(date), today)}, ${formatTime(date)}`;
  }

  return {
    formatDate,
    formatMonth,
    formatTime,
    formatShortDate,
    formatRelativeDate,
    formatDateTime,
  };
}
