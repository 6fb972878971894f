import { parseCalendarDate } from "../dates/index.js";
import { findNewest, MAX_AMOUNT_KG } from "../records/index.js";
import { AMOUNT_TOLERANCE_KG } from "../units/index.js";

/** `timeField` is "at" or "date". A record without `createdAt` is unsaved, and so the newest. */
function isAfterCount(record, count, timeField) {
  if (!count) return true;
  if (record[timeField] !== count[timeField]) return record[timeField] > count[timeField];
  return !record.createdAt || record.createdAt > count.createdAt;
}

/** Returns the fuel in storage in kg, never below 0. The hopper's content is not included. */
export function computeStorageKg({ settings, deliveries, refills, storageCounts }) {
  const count = findNewest(storageCounts, "at");
  let storageKg = count ? count.amountKg : settings.startingInventoryKg;
  for (const delivery of deliveries) {
    if (!delivery.deleted && isAfterCount(delivery, count, "date")) storageKg += delivery.amount;
  }
  for (const refill of refills) {
    if (!refill.deleted && isAfterCount(refill, count, "at")) storageKg -= refill.amount;
  }
  return storageKg < AMOUNT_TOLERANCE_KG ? 0 : storageKg;
}

/**
 * @param {object} dataset
 * @param {{ id?: string, at: string | Date }} refill `id` is absent for a new refill.
 * @returns {number} The largest accepted amount in kg. It includes AMOUNT_TOLERANCE_KG, and is
 *   MAX_AMOUNT_KG for a refill before the latest storage count.
 */
export function computeRefillLimitKg(dataset, { id, at }) {
  const savedRefill = dataset.refills.find((refill) => refill.id === id && !refill.deleted);
  const draft = { at: new Date(at).toISOString(), createdAt: savedRefill?.createdAt };
  if (!isAfterCount(draft, findNewest(dataset.storageCounts, "at"), "at")) return MAX_AMOUNT_KG;

  const refills = dataset.refills.filter((refill) => refill !== savedRefill);
  const availableKg = computeStorageKg({ ...dataset, refills });
  return Math.max(availableKg, savedRefill?.amount ?? 0) + AMOUNT_TOLERANCE_KG;
}

/** Returns the time of the latest storage count or delivery, or 0 without either. */
export function findLastStorageEventMs({ deliveries, storageCounts }) {
  const count = findNewest(storageCounts, "at");
  const delivery = findNewest(deliveries, "date");
  return Math.max(
    count ? Date.parse(count.at) : 0,
    delivery ? parseCalendarDate(delivery.date).getTime() : 0,
  );
}
