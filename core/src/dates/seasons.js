import { toCalendarDate } from "./calendarDates.js";

export function getSeasonStartYear(calendarDate, seasonStartMonth) {
  const year = Number(calendarDate.slice(0, 4));
  const month = Number(calendarDate.slice(5, 7));
  return month >= seasonStartMonth ? year : year - 1;
}

/** Returns the 12-month season that contains `calendarDate`. `endDate` is inclusive. */
export function getSeason(calendarDate, seasonStartMonth) {
  const startYear = getSeasonStartYear(calendarDate, seasonStartMonth);
  return {
    startDate: toCalendarDate(new Date(startYear, seasonStartMonth - 1, 1)),
    endDate: toCalendarDate(new Date(startYear + 1, seasonStartMonth - 1, 0)),
  };
}
