import { createDataset, listRecords, LOCAL_AUTHOR_ID } from "../../records/index.js";
import { parseImportCsv, planImport } from "../index.js";

export const NOW = new Date(2027, 0, 20, 15);
export const US_OPTIONS = { locale: "en-US", unit: "lb", currency: "USD" };

export const DEFAULT_OPTIONS = {
  recordType: "delivery",
  locale: "en-GB",
  unit: "kg",
  bagSizeKg: 15,
  hopperCapacityKg: 150,
  currency: "EUR",
  now: NOW,
};

let idCount = 0;

function createId() {
  idCount += 1;
  return `imported-${idCount}`;
}

export function parseText(text, options) {
  return parseImportCsv(text, { ...DEFAULT_OPTIONS, ...options });
}

/** Returns the value of `field` in each record that `text` holds. */
export function parseField(field, text, options) {
  return parseText(text, options).records.map((record) => record[field]);
}

export function planTextImport(dataset, text, { keepStorage, now = NOW, ...options } = {}) {
  const { records } = parseText(text, { now, ...options });
  return planImport(dataset, records, { now, createId, keepStorage });
}

/** Adds the sync fields, as the record store does. */
export function stampDraft(draft) {
  return {
    id: createId(),
    householdId: null,
    createdBy: LOCAL_AUTHOR_ID,
    createdAt: NOW.toISOString(),
    updatedAt: NOW.toISOString(),
    changeId: createId(),
    deleted: false,
    ...draft,
  };
}

export function applyDrafts(dataset, drafts) {
  return createDataset([...listRecords(dataset), ...drafts.map(stampDraft)]);
}
