import { addCalendarDays, DEFAULT_SETTINGS, toCalendarDate } from "@hopperwise/core";
import { createRecordStore } from "@hopperwise/mobile/src/storage/recordStore.js";
import { subDays } from "date-fns/subDays";
import {
  BAG_SIZE_KG,
  CAPACITY_KG,
  simulateHistory,
  STARTING_INVENTORY_KG,
} from "./simulateHistory.js";

const TWO_SEASONS_DAYS = 500;

const SETTINGS_DRAFT = {
  type: "settings",
  ...DEFAULT_SETTINGS,
  unit: "kg",
  bagSize: BAG_SIZE_KG,
  hopperCapacity: CAPACITY_KG,
  startingInventoryKg: STARTING_INVENTORY_KG,
};

function createReminders(now) {
  const createReminder = (title, daysUntilDue, repeatMonths) => ({
    type: "serviceReminder",
    title,
    dueDate: addCalendarDays(toCalendarDate(now), daysUntilDue),
    repeatMonths,
    lastDoneAt: null,
  });
  return [createReminder("Empty the ash", 12, 1), createReminder("Annual service", 230, 12)];
}

/** Each scenario is a function from the current time to record drafts. */
const SCENARIOS = {
  fresh: () => [],

  firstDay: (now) => [SETTINGS_DRAFT, { type: "reading", at: now.toISOString(), level: 90 }],

  midwinter: (now) => [
    SETTINGS_DRAFT,
    ...simulateHistory(subDays(now, 1), TWO_SEASONS_DAYS),
    ...createReminders(now),
  ],

  lowFuel: (now) => [
    SETTINGS_DRAFT,
    ...simulateHistory(subDays(now, 5), TWO_SEASONS_DAYS),
    { type: "reading", at: now.toISOString(), level: 12 },
    { type: "storageCount", at: now.toISOString(), date: toCalendarDate(now), amountKg: 300 },
  ],

  tenWinters: (now) => [SETTINGS_DRAFT, ...simulateHistory(now, 3650), ...createReminders(now)],
};

/** Replaces everything in `services.keyValueStorage` with the scenario's records. */
export async function applyScenario(name, services) {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(", ")}, received "${name}"`,
    );
  }
  await services.keyValueStorage.clear();
  const { load, saveRecords } = createRecordStore(services).getState();
  await load();
  await saveRecords(SCENARIOS[name](services.clock.getNow()));
}
