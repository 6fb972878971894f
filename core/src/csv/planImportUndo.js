import { excludeDeleted } from "../records/index.js";

/**
 * Returns the drafts that delete an import's saved `records`. A supplier is kept if another
 * delivery has since used it, or if `canDeleteSuppliers` is false.
 */
export function planImportUndo(dataset, records, { canDeleteSuppliers }) {
  const importedIds = new Set(records.map(({ id }) => id));
  const otherDeliveries = excludeDeleted(dataset.deliveries).filter(
    ({ id }) => !importedIds.has(id),
  );
  const usedSupplierIds = new Set(otherDeliveries.map(({ supplierId }) => supplierId));
  const isDeletable = ({ type, id }) =>
    type !== "supplier" || (canDeleteSuppliers && !usedSupplierIds.has(id));
  return records.filter(isDeletable).map(({ type, id }) => ({ type, id, deleted: true }));
}
