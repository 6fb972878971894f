export const MS_PER_DAY = 86_400_000;

const padTwoDigits = (value) => String(value).padStart(2, "0");

/** Returns the local calendar date of the `date` instant as YYYY-MM-DD. */
export function toCalendarDate(date) {
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns the instant of the local wall-clock time `hour`:`minute` on `calendarDate`. */
export function parseCalendarDate(calendarDate, hour = 0, minute = 0) {
  const [year, month, day] = calendarDate.split("-").map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

// Date.parse reads YYYY-MM-DD as UTC midnight, so the next two functions ignore the time zone.
export function addCalendarDays(calendarDate, dayCount) {
  return new Date(Date.parse(calendarDate) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countCalendarDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}
