/** Name of the dataset array that holds each record type. Settings is a single record. */
export const COLLECTION_BY_RECORD_TYPE = {
  reading: "readings",
  refill: "refills",
  delivery: "deliveries",
  supplier: "suppliers",
  serviceReminder: "serviceReminders",
  storageCount: "storageCounts",
  boilerPause: "boilerPauses",
};

export const SETTINGS_ID = "settings";

/** `createdBy` of records that were logged outside a household. */
export const LOCAL_AUTHOR_ID = "local";

const COLLECTION_NAMES = Object.values(COLLECTION_BY_RECORD_TYPE);

/** Groups records by type. `settings` is null when `records` has no settings record. */
export function createDataset(records) {
  const dataset = { settings: null };
  for (const collectionName of COLLECTION_NAMES) dataset[collectionName] = [];
  for (const record of records) {
    if (record.type === "settings") dataset.settings = record;
    else dataset[COLLECTION_BY_RECORD_TYPE[record.type]].push(record);
  }
  return dataset;
}

/** Returns every record of `dataset`, settings first, including soft-deleted records. */
export function listRecords(dataset) {
  const records = COLLECTION_NAMES.flatMap((collectionName) => dataset[collectionName]);
  return dataset.settings ? [dataset.settings, ...records] : records;
}

export function excludeDeleted(records) {
  return records.filter((record) => !record.deleted);
}
