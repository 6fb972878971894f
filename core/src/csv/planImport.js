import { toCalendarDate } from "../dates/index.js";
import { computeStorageKg } from "../fuel/index.js";
import {
  createDataset,
  excludeDeleted,
  listRecords,
  MAX_AMOUNT_KG,
  MAX_RECORD_COUNT,
  normalizeSupplierName,
} from "../records/index.js";
import { memoizeByText } from "./cells/text.js";
import { excludeDuplicates } from "./excludeDuplicates.js";
import { summarizeHistory } from "./summarizeHistory.js";

/** Returns drafts of `records`, and of the suppliers that they name and `suppliers` lacks. */
function buildDrafts(records, suppliers, createId) {
  const supplierDrafts = [];
  const idByKey = new Map(suppliers.map(({ id, name }) => [normalizeSupplierName(name), id]));
  const resolveSupplierId = memoizeByText((name) => {
    const key = normalizeSupplierName(name);
    if (!idByKey.has(key)) {
      const id = createId();
      idByKey.set(key, id);
      supplierDrafts.push({ type: "supplier", id, name, phone: "", note: "", archived: false });
    }
    return idByKey.get(key);
  });
  const entryDrafts = records.map((record) => {
    if (record.type !== "delivery") return record;
    const { supplierName, ...fields } = record;
    return { ...fields, supplierId: supplierName ? resolveSupplierId(supplierName) : null };
  });
  return { supplierDrafts, entryDrafts };
}

/**
 * Refills and readings with the same `at` apply in `createdAt` order, and one save gives all its
 * records the same `createdAt`. This sets it from the row order, in either sort direction.
 */
function orderSimultaneousRecords(records, now) {
  const instants = records.map(({ at }) => at).filter(Boolean);
  const countByInstant = new Map();
  for (const at of instants) countByInstant.set(at, (countByInstant.get(at) ?? 0) + 1);
  const isNewestFirst = instants[0] > instants[instants.length - 1];
  return records.map((record, index) => {
    if (record.type === "delivery" || countByInstant.get(record.at) === 1) return record;
    const ageMs = isNewestFirst ? index : records.length - index;
    return { ...record, createdAt: new Date(now.getTime() - ageMs).toISOString() };
  });
}

/**
 * True if `additions` enter the storage formula. Comparing storage before and after is not enough:
 * it is clamped at 0, and a hidden deficit would be subtracted from the next delivery.
 */
function affectsStorage(dataset, additions) {
  const { lastDate } = summarizeHistory({ ...additions, readings: [] });
  if (lastDate === null) return false;
  return !excludeDeleted(dataset.storageCounts).some((count) => count.date > lastDate);
}

function computeStorageAfterKg(dataset, drafts, now) {
  const createdAt = now.toISOString();
  const additions = createDataset(drafts);
  const mergeCollection = (name) => [
    ...dataset[name],
    ...additions[name].map((draft) => ({ createdAt, ...draft })),
  ];
  return computeStorageKg({
    ...dataset,
    deliveries: mergeCollection("deliveries"),
    refills: mergeCollection("refills"),
    storageCounts: mergeCollection("storageCounts"),
  });
}

function findLimitError(dataset, drafts) {
  if (drafts.length > 0 && listRecords(dataset).length + drafts.length > MAX_RECORD_COUNT) {
    return { code: "recordLimit" };
  }
  const isOversizedCount = ({ type, amountKg }) =>
    type === "storageCount" && amountKg > MAX_AMOUNT_KG;
  return drafts.some(isOversizedCount) ? { code: "storageTooLarge" } : null;
}

/**
 * Plans the import of `parseImportCsv`'s records. Returns the `drafts` for the record store and
 * the figures for the preview. With an `error`, `drafts` is empty.
 */
export function planImport(dataset, records, { now, createId, keepStorage = true }) {
  const newRecords = orderSimultaneousRecords(excludeDuplicates(dataset, records), now);
  const additions = createDataset(newRecords);
  const suppliers = excludeDeleted(dataset.suppliers);
  const { supplierDrafts, entryDrafts } = buildDrafts(newRecords, suppliers, createId);
  const storageBeforeKg = computeStorageKg(dataset);
  const canChangeStorage = affectsStorage(dataset, additions);

  const drafts = [...supplierDrafts, ...entryDrafts];
  if (keepStorage && canChangeStorage) {
    const date = toCalendarDate(now);
    drafts.push({ type: "storageCount", at: now.toISOString(), date, amountKg: storageBeforeKg });
  }
  const error = findLimitError(dataset, drafts);
  return {
    drafts: error ? [] : drafts,
    newRecords,
    newCount: newRecords.length,
    duplicateCount: records.length - newRecords.length,
    newSupplierCount: supplierDrafts.length,
    summary: summarizeHistory(additions),
    canChangeStorage,
    storageBeforeKg,
    storageAfterKg: computeStorageAfterKg(dataset, drafts, now),
    error,
  };
}
