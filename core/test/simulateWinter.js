import { computeFuelStatus, parseCalendarDate, planAlerts } from "../src/index.js";
import { buildDataset, buildReading, buildRefill } from "./builders.js";
import { generateConsumption } from "./syntheticWinter.js";

const START_DATE = "2026-09-01";
const CAPACITY_KG = 150;
const BAG_KG = 15;
const HOURS_PER_DAY = 24;
const VISIT_HOUR = 18;
/** A level is judged by eye, to 5% of the capacity. */
const READING_STEP_KG = 7.5;

/**
 * The first three owners refill only after a hopper alert, or on finding the hopper empty. The
 * last one has no burn rate and so no hopper alert, and refills below `refillBelowKg`.
 */
export const OWNERS = {
  dailyReadings: { readingIntervalDays: 1 },
  weeklyReadings: { readingIntervalDays: 7 },
  filledToTopOnly: { fillsToTop: true },
  bagsOnly: { refillBelowKg: 45 },
};

function receiveAlert(home, kind, date) {
  if (kind === "orderSoon") home.orderSoonAt ??= date;
  if (kind.startsWith("hopper") && home.levelKg > 0) home.hasHopperAlert = true;
}

/** Saves a record as the app does: it shows the banners and reschedules the notifications. */
function saveRecord(home, collectionName, record, now) {
  home.dataset[collectionName].push({ ...record, at: now.toISOString() });
  const { hopperAlert, inventoryAlert } = computeFuelStatus(home.dataset, now);
  if (hopperAlert !== "ok") receiveAlert(home, "hopperBanner", now);
  if (inventoryAlert === "soon") receiveAlert(home, "orderSoon", now);
  home.scheduledAlerts = planAlerts(home.dataset, now);
}

function deliverNotifications(home, now) {
  while (home.scheduledAlerts[0]?.fireAt <= now) {
    receiveAlert(home, home.scheduledAlerts.shift().kind, now);
  }
}

function recordLevel(home, now) {
  const levelKg = Math.round(home.levelKg / READING_STEP_KG) * READING_STEP_KG;
  saveRecord(home, "readings", buildReading(0, levelKg), now);
}

function refillHopper(home, { fillsToTop }, now) {
  const spaceKg = CAPACITY_KG - home.levelKg;
  const fittingKg = fillsToTop ? spaceKg : Math.floor(spaceKg / BAG_KG) * BAG_KG;
  const amountKg = Math.min(fittingKg, home.storageKg);
  if (amountKg === 0) return;
  home.refillCycles.push({ hasHopperAlert: home.hasHopperAlert });
  home.hasHopperAlert = false;
  home.levelKg += amountKg;
  home.storageKg -= amountKg;
  const levelAfterKg = fillsToTop && amountKg === spaceKg ? CAPACITY_KG : null;
  saveRecord(home, "refills", buildRefill(0, amountKg, { levelAfterKg }), now);
}

function visitBoiler(home, owner, date, dayIndex) {
  const { readingIntervalDays, refillBelowKg = 0 } = owner;
  if (readingIntervalDays && (dayIndex + 1) % readingIntervalDays === 0) {
    recordLevel(home, parseCalendarDate(date, VISIT_HOUR));
  }
  if (home.hasHopperAlert || home.levelKg <= refillBelowKg) {
    refillHopper(home, owner, parseCalendarDate(date, VISIT_HOUR, 1));
  }
}

function createHome(storageKg) {
  const settings = { hopperCapacity: CAPACITY_KG, bagSize: BAG_KG, startingInventoryKg: storageKg };
  const home = {
    dataset: buildDataset([], settings),
    levelKg: CAPACITY_KG,
    storageKg,
    scheduledAlerts: [],
    hasHopperAlert: false,
    refillCycles: [],
    orderSoonAt: null,
  };
  recordLevel(home, parseCalendarDate(START_DATE));
  return home;
}

/**
 * Simulates a year from setup, hour by hour, or until the fuel runs out. The owner opens the app
 * only to save a record, ignores level checks and never orders.
 * Returns `{ refillCycles, orderSoonAt, runOutAt }`; an instant that is not reached is null.
 */
export function simulateWinter({ owner, seed, storageKg }) {
  const home = createHome(storageKg);
  const days = generateConsumption({ seed, startDate: START_DATE });
  for (const [dayIndex, { date, amountKg }] of days.entries()) {
    for (let hour = 0; hour < HOURS_PER_DAY; hour += 1) {
      const now = parseCalendarDate(date, hour);
      deliverNotifications(home, now);
      if (hour === VISIT_HOUR) visitBoiler(home, owner, date, dayIndex);
      home.levelKg = Math.max(0, home.levelKg - amountKg / HOURS_PER_DAY);
      if (home.levelKg + home.storageKg === 0) return { ...home, runOutAt: now };
    }
  }
  return { ...home, runOutAt: null };
}
