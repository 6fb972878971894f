import { addCalendarDays, getSeason, parseCalendarDate, toCalendarDate } from "../dates/index.js";
import { toDailyConsumption } from "../fuel/dailyConsumption.js";
import { computeStorageKg } from "../fuel/storage.js";
import { excludeDeleted } from "../records/index.js";
import { RANGE_FACTOR } from "./projectConsumption.js";
import { getTotalBeforeKg } from "./seasonForecast.js";

function sumAmountsByDate(records, getDate) {
  const totalKgByDate = new Map();
  for (const record of excludeDeleted(records)) {
    const date = getDate(record);
    totalKgByDate.set(date, (totalKgByDate.get(date) ?? 0) + record.amount);
  }
  return totalKgByDate;
}

function computeStorageBefore(dataset, calendarDate) {
  const midnightTimestamp = parseCalendarDate(calendarDate).toISOString();
  return computeStorageKg({
    settings: dataset.settings,
    deliveries: dataset.deliveries.filter(({ date }) => date < calendarDate),
    refills: dataset.refills.filter(({ at }) => at < midnightTimestamp),
    storageCounts: dataset.storageCounts.filter(({ date }) => date < calendarDate),
  });
}

/**
 * Returns `[{ date, totalKg, deliveredKg, isEstimated }]` at the end of each date of
 * `dailyConsumption`. It undoes one day at a time, starting from the figures of `projection`.
 */
function listPastInventory(dataset, dailyConsumption, projection) {
  if (dailyConsumption.length === 0) return [];
  const startTimestamp = parseCalendarDate(dailyConsumption[0].date).toISOString();
  const refills = dataset.refills.filter(({ at }) => at >= startTimestamp);
  const refilledKgByDate = sumAmountsByDate(refills, ({ at }) => toCalendarDate(new Date(at)));
  const deliveredKgByDate = sumAmountsByDate(dataset.deliveries, ({ date }) => date);
  const countDates = new Set(excludeDeleted(dataset.storageCounts).map(({ date }) => date));

  const points = [];
  let storageKg = projection.storageKg;
  let levelKg = projection.inventoryKg - storageKg;
  for (const { date, amountKg, isEstimated } of [...dailyConsumption].reverse()) {
    const deliveredKg = deliveredKgByDate.get(date) ?? 0;
    const refilledKg = refilledKgByDate.get(date) ?? 0;
    points.push({ date, totalKg: Math.max(0, storageKg) + levelKg, deliveredKg, isEstimated });
    levelKg = Math.min(
      dataset.settings.hopperCapacity,
      Math.max(0, levelKg + amountKg - refilledKg),
    );
    storageKg = countDates.has(date)
      ? computeStorageBefore(dataset, date)
      : storageKg + refilledKg - deliveredKg;
  }
  return points.reverse();
}

/** Returns the inventory at the start of each day, until the season ends or `maxKg` is 0. */
function listProjectedInventory({
  consumption,
  inventoryKg,
  startDate,
  todayIndex,
  seasonEndIndex,
}) {
  const points = [];
  for (let dayIndex = 0; dayIndex <= seasonEndIndex; dayIndex += 1) {
    const expectedKg = getTotalBeforeKg(consumption.expectedTotalsKg, dayIndex);
    const modelKg = getTotalBeforeKg(consumption.modelTotalsKg, dayIndex);
    const totalKg = Math.max(0, inventoryKg - expectedKg);
    const minKg = Math.max(0, inventoryKg - modelKg * RANGE_FACTOR);
    const maxKg = Math.max(0, inventoryKg - modelKg / RANGE_FACTOR);
    points.push({ date: addCalendarDays(startDate, dayIndex), totalKg, minKg, maxKg });
    if (maxKg === 0 && dayIndex > todayIndex) break;
  }
  return points;
}

/** Returns the two series of the outlook chart. Both have a point for `today`. */
export function buildInventorySeries(dataset, projection, today) {
  const { history, forecast } = projection;
  const season = getSeason(today, dataset.settings.seasonStartMonth);
  const seasonStartMs = parseCalendarDate(season.startDate).getTime();
  const seasonDays = history.days.filter((day) => day.midnightMs >= seasonStartMs);
  const recordedPoints = listPastInventory(dataset, toDailyConsumption(seasonDays), projection);
  const projectedPoints = listProjectedInventory(forecast);
  const pointsSinceLastRecord = projectedPoints
    .slice(1, forecast.todayIndex + 1)
    .filter(({ date }) => date >= season.startDate)
    .map(({ date, totalKg }) => ({ date, totalKg, deliveredKg: 0, isEstimated: true }));
  return {
    pastInventory: [...recordedPoints, ...pointsSinceLastRecord],
    projectedInventory: projectedPoints.slice(forecast.todayIndex),
  };
}
