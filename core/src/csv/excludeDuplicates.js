import { toCalendarDate } from "../dates/index.js";
import { excludeDeleted, normalizeSupplierName } from "../records/index.js";
import { AMOUNT_TOLERANCE_KG } from "../units/index.js";
import { memoizeByText } from "./cells/text.js";
import { isDefaultInstant } from "./cells/times.js";

const MINUTE_PREFIX_LENGTH = "YYYY-MM-DDTHH:mm".length;

// A rule pairs an imported record with a stored record of the same key and weight. Rules run from
// the strictest, so that a loose match never takes the stored record of an exact one.
const HOPPER_RULES = [
  { getKey: ({ at }) => at.slice(0, MINUTE_PREFIX_LENGTH) },
  {
    getKey: ({ at }) => toCalendarDate(new Date(at)),
    acceptsImportedRecord: ({ at }) => isDefaultInstant(new Date(at)),
  },
];

function createDeliveryRules(suppliers) {
  const nameById = new Map(suppliers.map(({ id, name }) => [id, name]));
  const getNameKey = memoizeByText(normalizeSupplierName);
  const getName = ({ supplierName, supplierId }) => supplierName ?? nameById.get(supplierId) ?? "";
  const getCostKey = ({ date, costMinor }) => `${date} ${costMinor}`;
  const getExactKey = (delivery) =>
    `${getCostKey(delivery)} ${delivery.currency} ${getNameKey(getName(delivery))}`;
  const getDateKey = ({ date }) => date;
  const hasNoCost = ({ costMinor }) => costMinor === 0;
  return [
    { getKey: getExactKey },
    // The supplier's name or the default currency may have changed since the first import.
    { getKey: getCostKey },
    { getKey: getDateKey, acceptsImportedRecord: hasNoCost },
    { getKey: getDateKey, acceptsStoredRecord: hasNoCost },
  ];
}

const getWeightBucket = (record) =>
  Math.round((record.amount ?? record.level) / AMOUNT_TOLERANCE_KG);

function indexRecords(records, getKey) {
  const recordsByKey = new Map();
  for (const record of records) {
    const key = `${getKey(record)} ${getWeightBucket(record)}`;
    if (!recordsByKey.has(key)) recordsByKey.set(key, []);
    recordsByKey.get(key).push(record);
  }
  return recordsByKey;
}

/** Adds both records of each pair that `rule` finds to `pairedRecords`. */
function pairRecords(importedRecords, storedRecords, rule, pairedRecords) {
  const { getKey, acceptsImportedRecord = () => true, acceptsStoredRecord = () => true } = rule;
  const isUnpaired = (record) => !pairedRecords.has(record);
  const candidates = importedRecords.filter(isUnpaired).filter(acceptsImportedRecord);
  if (candidates.length === 0) return;

  const storedByKey = indexRecords(
    storedRecords.filter(isUnpaired).filter(acceptsStoredRecord),
    getKey,
  );
  for (const record of candidates) {
    const key = getKey(record);
    const bucket = getWeightBucket(record);
    const takeRecord = (offset) => storedByKey.get(`${key} ${bucket + offset}`)?.pop();
    // Unit conversion can move a weight into an adjacent bucket.
    const storedRecord = takeRecord(0) ?? takeRecord(-1) ?? takeRecord(1);
    if (storedRecord) pairedRecords.add(record).add(storedRecord);
  }
}

/** Returns the imported `records` that `dataset` lacks. A stored record matches at most one. */
export function excludeDuplicates(dataset, records) {
  const pairedRecords = new Set();
  const groups = [
    ["delivery", dataset.deliveries, createDeliveryRules(dataset.suppliers)],
    ["refill", dataset.refills, HOPPER_RULES],
    ["reading", dataset.readings, HOPPER_RULES],
  ];
  for (const [type, collection, rules] of groups) {
    const importedRecords = records.filter((record) => record.type === type);
    const storedRecords = excludeDeleted(collection);
    for (const rule of rules) pairRecords(importedRecords, storedRecords, rule, pairedRecords);
  }
  return records.filter((record) => !pairedRecords.has(record));
}
