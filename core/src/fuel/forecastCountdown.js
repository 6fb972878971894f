import { countCalendarDays, toCalendarDate } from "../dates/index.js";
import { DAYS_PER_YEAR } from "../forecast/annualCurve.js";
import { forecastDaysUntilEmpty } from "../forecast/forecastDaysUntilEmpty.js";
import { projectConsumption } from "../forecast/projectConsumption.js";
import { listDailyConsumption } from "./dailyConsumption.js";
import { hasActivePause } from "./pauseLog.js";
import { RECENT_HISTORY_MS } from "./recentRecords.js";

function countDaysSince(startDate, date) {
  return Math.max(0, countCalendarDays(startDate, toCalendarDate(date)));
}

function createRunningCountdown(forecastInput) {
  const forecast = forecastDaysUntilEmpty(forecastInput);
  if (!forecast) return () => null;
  return (date) => Math.max(0, forecast.expectedDays - countDaysSince(forecastInput.today, date));
}

/** The inventory stays whole during a pause, so count the days it would last from a restart. */
function createPausedCountdown(forecastInput, now) {
  const { today: startDate, inventoryKg } = forecastInput;
  const dayCount = countDaysSince(startDate, now) + 2 * DAYS_PER_YEAR;
  const totalsKg = projectConsumption({ ...forecastInput, dayCount })?.expectedTotalsKg;
  if (!totalsKg) return () => null;
  return (date) => {
    const restartIndex = countDaysSince(startDate, date);
    const emptyTotalKg = (totalsKg[restartIndex - 1] ?? 0) + inventoryKg;
    let daysLeft = 0;
    while (daysLeft < DAYS_PER_YEAR && totalsKg[restartIndex + daysLeft] < emptyTotalKg) {
      daysLeft += 1;
    }
    return daysLeft;
  };
}

/**
 * Makes one forecast at the last event, so a banner agrees with an alert planned weeks earlier.
 *
 * @returns {(date: Date) => number | null} The days of fuel left on a `date` up to a year after
 *   `now`, or null when the history is too short for a forecast.
 */
export function createForecastCountdown(
  { settings, timeline, lastEventMs, lastEventTotalKg },
  now,
) {
  const forecastInput = {
    dailyConsumption: listDailyConsumption(timeline, lastEventMs - RECENT_HISTORY_MS, lastEventMs),
    inventoryKg: lastEventTotalKg,
    today: toCalendarDate(new Date(lastEventMs)),
    seasonStartMonth: settings.seasonStartMonth,
  };
  return hasActivePause(timeline.pauseLog)
    ? createPausedCountdown(forecastInput, now)
    : createRunningCountdown(forecastInput);
}
