import { excludeDeleted } from "./dataset.js";

/** Orders by `timeField` descending. `createdAt` and then `id` break ties. */
function compareNewestFirst(first, second, timeField) {
  if (first[timeField] !== second[timeField]) return first[timeField] > second[timeField] ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  return first.id > second.id ? -1 : 1;
}

export function sortNewestFirst(records, timeField) {
  return [...records].sort((first, second) => compareNewestFirst(first, second, timeField));
}

/** Returns the non-deleted record with the latest `timeField`, or null. */
export function findNewest(records, timeField) {
  let newestRecord = null;
  for (const record of excludeDeleted(records)) {
    if (!newestRecord || compareNewestFirst(record, newestRecord, timeField) < 0) {
      newestRecord = record;
    }
  }
  return newestRecord;
}

export function sumAmountsKg(records) {
  return records.reduce((totalKg, record) => totalKg + record.amount, 0);
}

/** Names that differ only in letter case, white space or Unicode form belong to one supplier. */
export function normalizeSupplierName(name) {
  return name.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();
}

export function findSupplierByName(suppliers, name) {
  const normalizedName = normalizeSupplierName(name);
  return (
    excludeDeleted(suppliers).find(
      (supplier) => normalizeSupplierName(supplier.name) === normalizedName,
    ) ?? null
  );
}

/** Returns the most recently used supplier that is neither archived nor deleted, or null. */
export function findLastSupplier({ deliveries, suppliers }) {
  const activeSuppliers = excludeDeleted(suppliers).filter((supplier) => !supplier.archived);
  const suppliersById = new Map(activeSuppliers.map((supplier) => [supplier.id, supplier]));
  const suppliedDeliveries = deliveries.filter(({ supplierId }) => suppliersById.has(supplierId));
  return suppliersById.get(findNewest(suppliedDeliveries, "date")?.supplierId) ?? null;
}
