import { excludeDeleted, isOwnerOnlyChange, SYNC_BATCH_SIZE } from "@hopperwise/core";
import { canEditSharedData } from "@hopperwise/mobile/src/sync/syncState.js";
import { createHouseholdBackup } from "./householdBackup.js";
import { throwUnreachable } from "./simulatedDevice.js";

// Edits go to a few records, so that devices often edit the same one.
const CONTENDED_RECORD_COUNT = 4;

export const buildRefillDraft = (amount) => ({
  type: "refill",
  at: "2027-01-04T12:00:00.000Z",
  amount,
  levelAfterKg: null,
});

function pickRecord(records, value) {
  const sortedRecords = [...records].sort((first, second) => first.id.localeCompare(second.id));
  return sortedRecords[value % Math.min(records.length, CONTENDED_RECORD_COUNT)];
}

/** Saves `drafts`, and logs the versions that the household must not lose. */
async function saveDrafts({ simulation, device }, drafts) {
  const { saveRecords, householdLink } = device.getState();
  const { records } = await saveRecords(drafts);
  const isPermitted = ({ type }) => householdLink.role === "owner" || !isOwnerOnlyChange(type);
  simulation.permittedVersions.push(...records.filter(isPermitted));
}

async function saveSharedDraft(step, draft) {
  if (canEditSharedData(step.device.getState())) await saveDrafts(step, [draft]);
}

function editRefill(step) {
  const { id } = pickRecord(step.device.getState().dataset.refills, step.value);
  const deleted = step.value % 5 === 0;
  return saveDrafts(step, [{ type: "refill", id, amount: step.value, deleted }]);
}

function logRefill(step) {
  return saveDrafts(step, [buildRefillDraft(step.value)]);
}

function importRefills(step) {
  return saveDrafts(step, Array(SYNC_BATCH_SIZE + 1).fill(buildRefillDraft(step.value)));
}

function editSettings(step) {
  return saveSharedDraft(step, { type: "settings", bagSize: step.value });
}

function saveReminder(step) {
  const reminders = excludeDeleted(step.device.getState().dataset.serviceReminders);
  return saveSharedDraft(step, {
    type: "serviceReminder",
    id: step.value % 2 === 0 ? pickRecord(reminders, step.value)?.id : undefined,
    title: `Service ${step.value}`,
    dueDate: "2027-09-01",
    repeatMonths: null,
    lastDoneAt: null,
  });
}

const syncDevice = ({ device }) => device.syncNow();

const syncAllConcurrently = ({ simulation }) =>
  Promise.all(simulation.devices.map((device) => device.syncNow()));

function syncWithLostResponse({ device }) {
  device.interceptNextResponse("syncRecords", throwUnreachable);
  return device.syncNow();
}

function syncWithConcurrentEdit(step) {
  step.device.interceptNextResponse("syncRecords", () => editRefill(step));
  return step.device.syncNow();
}

async function syncFirstPageOnly({ device }) {
  device.interceptNextResponse("syncRecords", () => device.network.setOnline(false));
  await device.syncNow();
  device.network.setOnline(true);
}

async function crashDuringSync({ device, value }) {
  device.keyValueStorage.failAfterWrites(value % 6);
  await device.syncNow();
  device.keyValueStorage.stopFailing();
  await device.restartApp();
}

const restartApp = ({ device }) => device.restartApp();

const changeNetwork = ({ device, value }) => device.network.setOnline(value % 3 !== 0);

const advanceClock = ({ device, value }) => device.clock.advance(value * 1000);

function changePro({ simulation: { backend, householdId }, value }) {
  return value % 3 === 0 ? backend.expirePro(householdId) : backend.renewPro(householdId);
}

async function backUpDatabase({ simulation }) {
  const { backend, householdId } = simulation;
  simulation.restoreBackup = await createHouseholdBackup(backend.database, householdId);
}

const restoreDatabase = ({ simulation }) => simulation.restoreBackup();

/** Each step takes `{ simulation, device, value }`. The number is its relative frequency. */
export const WEIGHTED_STEPS = [
  [logRefill, 60],
  [editRefill, 80],
  [importRefills, 1],
  [editSettings, 30],
  [saveReminder, 40],
  [syncDevice, 80],
  [syncAllConcurrently, 30],
  [syncWithLostResponse, 25],
  [syncWithConcurrentEdit, 25],
  [syncFirstPageOnly, 15],
  [crashDuringSync, 20],
  [restartApp, 15],
  [changeNetwork, 30],
  [advanceClock, 15],
  [changePro, 30],
  [backUpDatabase, 10],
  [restoreDatabase, 15],
];
