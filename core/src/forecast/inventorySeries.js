import { addCalendarDays, getSeason, parseCalendarDate, toCalendarDate } from "../dates/index.js";
import { computeStorageKg } from "../fuel/index.js";
import { excludeDeleted } from "../records/index.js";
import { RANGE_FACTOR } from "./projectConsumption.js";

const sumRecordAmounts = (records) => records.reduce((totalKg, { amount }) => totalKg + amount, 0);

function computeStorageBefore(dataset, startDate, startAt) {
  return computeStorageKg({
    settings: dataset.settings,
    deliveries: dataset.deliveries.filter(({ date }) => date < startDate),
    refills: dataset.refills.filter(({ at }) => at < startAt),
    storageCounts: dataset.storageCounts.filter(({ date }) => date < startDate),
  });
}

/** Returns `{ storageKg, deliveredKg, refilledKg }` at the end of each of the consecutive `dates`. */
function listStorageDays(dataset, dates) {
  const startAt = parseCalendarDate(dates[0]).toISOString();
  const recordsByDate = new Map(
    dates.map((date) => [date, { deliveries: [], refills: [], storageCounts: [] }]),
  );
  for (const delivery of excludeDeleted(dataset.deliveries)) {
    recordsByDate.get(delivery.date)?.deliveries.push(delivery);
  }
  for (const count of dataset.storageCounts)
    recordsByDate.get(count.date)?.storageCounts.push(count);
  for (const refill of excludeDeleted(dataset.refills.filter(({ at }) => at >= startAt))) {
    recordsByDate.get(toCalendarDate(new Date(refill.at)))?.refills.push(refill);
  }

  let storageKg = computeStorageBefore(dataset, dates[0], startAt);
  return [...recordsByDate.values()].map((records) => {
    storageKg = computeStorageKg({ settings: { startingInventoryKg: storageKg }, ...records });
    return {
      storageKg,
      deliveredKg: sumRecordAmounts(records.deliveries),
      refilledKg: sumRecordAmounts(records.refills),
    };
  });
}

/**
 * Returns `[{ date, totalKg, deliveredKg, isEstimated }]` at the end of each date of
 * `dailyConsumption`. `finalLevelKg` is the hopper level after its last entry.
 */
function listPastInventory(dataset, dailyConsumption, finalLevelKg) {
  if (dailyConsumption.length === 0) return [];
  const storageDays = listStorageDays(
    dataset,
    dailyConsumption.map(({ date }) => date),
  );
  const points = [];
  let levelKg = finalLevelKg;
  // The hopper level is derived backwards, so that the last point equals the current total.
  for (let index = dailyConsumption.length - 1; index >= 0; index -= 1) {
    const { date, amountKg, isEstimated } = dailyConsumption[index];
    const { storageKg, deliveredKg, refilledKg } = storageDays[index];
    points.push({ date, totalKg: storageKg + levelKg, deliveredKg, isEstimated });
    levelKg = Math.min(
      dataset.settings.hopperCapacity,
      Math.max(0, levelKg + amountKg - refilledKg),
    );
  }
  return points.reverse();
}

/** Returns the inventory at the start of each day, until the season ends or the whole range is 0. */
function listProjectedInventory({
  consumption,
  inventoryKg,
  startDate,
  todayIndex,
  seasonEndIndex,
}) {
  const points = [];
  for (let dayIndex = 0; dayIndex <= seasonEndIndex; dayIndex += 1) {
    const expectedKg = consumption.expectedTotalsKg[dayIndex - 1] ?? 0;
    const modelKg = consumption.modelTotalsKg[dayIndex - 1] ?? 0;
    const totalKg = Math.max(0, inventoryKg - expectedKg);
    const minKg = Math.max(0, inventoryKg - modelKg * RANGE_FACTOR);
    const maxKg = Math.max(0, inventoryKg - modelKg / RANGE_FACTOR);
    points.push({ date: addCalendarDays(startDate, dayIndex), totalKg, minKg, maxKg });
    if (maxKg === 0 && dayIndex > todayIndex) break;
  }
  return points;
}

/** Returns the two series of the outlook chart. Both have a point for `today`. */
export function buildInventorySeries(dataset, dailyConsumption, forecast, today) {
  const season = getSeason(today, dataset.settings.seasonStartMonth);
  const isInSeason = ({ date }) => date >= season.startDate;
  const levelKg = forecast.inventoryKg - computeStorageKg(dataset);
  const recordedPoints = listPastInventory(dataset, dailyConsumption.filter(isInSeason), levelKg);
  const projectedPoints = listProjectedInventory(forecast);
  const pointsSinceLastRecord = projectedPoints
    .slice(1, forecast.todayIndex + 1)
    .filter(isInSeason)
    .map(({ date, totalKg }) => ({ date, totalKg, deliveredKg: 0, isEstimated: true }));
  return {
    pastInventory: [...recordedPoints, ...pointsSinceLastRecord],
    projectedInventory: projectedPoints.slice(forecast.todayIndex),
  };
}
