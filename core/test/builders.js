import { MS_PER_DAY, toCalendarDate } from "../src/dates/index.js";
import {
  createDataset,
  DEFAULT_SETTINGS,
  LOCAL_AUTHOR_ID,
  SETTINGS_ID,
} from "../src/records/index.js";

const DAY_ZERO = new Date(2027, 0, 4, 12);

let recordCount = 0;

/** Returns the instant `dayIndex` × 24 hours after local noon on Monday, 4 January 2027. */
export function getDayInstant(dayIndex) {
  return new Date(DAY_ZERO.getTime() + dayIndex * MS_PER_DAY);
}

const getDayTimestamp = (dayIndex) => getDayInstant(dayIndex).toISOString();

export const getDayDate = (dayIndex) => toCalendarDate(getDayInstant(dayIndex));

function buildRecord(type, dayIndex, fields) {
  recordCount += 1;
  return {
    type,
    id: `${type}-${recordCount}`,
    householdId: null,
    createdBy: LOCAL_AUTHOR_ID,
    createdAt: getDayTimestamp(dayIndex),
    updatedAt: getDayTimestamp(dayIndex),
    changeId: `change-${recordCount}`,
    deleted: false,
    ...fields,
  };
}

export function buildSettings(overrides) {
  return buildRecord("settings", 0, {
    ...DEFAULT_SETTINGS,
    id: SETTINGS_ID,
    unit: "kg",
    bagSize: 15,
    hopperCapacity: 150,
    startingInventoryKg: 1000,
    ...overrides,
  });
}

export function buildReading(dayIndex, level, overrides) {
  return buildRecord("reading", dayIndex, { at: getDayTimestamp(dayIndex), level, ...overrides });
}

export function buildRefill(dayIndex, amount, overrides) {
  const at = getDayTimestamp(dayIndex);
  return buildRecord("refill", dayIndex, { at, amount, levelAfterKg: null, ...overrides });
}

export function buildDelivery(dayIndex, amount, overrides) {
  return buildRecord("delivery", dayIndex, {
    date: getDayDate(dayIndex),
    amount,
    costMinor: 0,
    currency: "EUR",
    supplierId: null,
    note: "",
    ...overrides,
  });
}

export function buildStorageCount(dayIndex, amountKg, overrides) {
  const fields = { at: getDayTimestamp(dayIndex), date: getDayDate(dayIndex), amountKg };
  return buildRecord("storageCount", dayIndex, { ...fields, ...overrides });
}

/** `endDayIndex` is null for a pause that has not ended. */
export function buildBoilerPause(startDayIndex, endDayIndex, overrides) {
  return buildRecord("boilerPause", startDayIndex, {
    startedAt: getDayTimestamp(startDayIndex),
    endedAt: endDayIndex === null ? null : getDayTimestamp(endDayIndex),
    ...overrides,
  });
}

export function buildSupplier(name, overrides) {
  return buildRecord("supplier", 0, { name, phone: "", note: "", archived: false, ...overrides });
}

export function buildServiceReminder(dueDate, overrides) {
  const fields = { title: "Annual service", dueDate, repeatMonths: null, lastDoneAt: null };
  return buildRecord("serviceReminder", 0, { ...fields, ...overrides });
}

export function buildDataset(records = [], settingsOverrides = {}) {
  return createDataset([buildSettings(settingsOverrides), ...records]);
}
