import { expect, test } from "vitest";
import { buildDataset, buildDelivery, buildSupplier } from "../../test/builders.js";
import { planImportUndo } from "./index.js";

const supplier = buildSupplier("Mill");
const delivery = buildDelivery(-10, 900, { supplierId: supplier.id });
const importedRecords = [supplier, delivery];

function listDeletedIds(otherRecords, canDeleteSuppliers) {
  const dataset = buildDataset([...importedRecords, ...otherRecords]);
  return planImportUndo(dataset, importedRecords, { canDeleteSuppliers }).map(({ id }) => id);
}

test("planImportUndo deletes every imported record", () => {
  expect(listDeletedIds([], true)).toEqual([supplier.id, delivery.id]);
});

test("planImportUndo keeps a supplier that another delivery uses", () => {
  const otherDelivery = buildDelivery(0, 150, { supplierId: supplier.id });
  expect(listDeletedIds([otherDelivery], true)).toEqual([delivery.id]);
});

test("planImportUndo keeps suppliers when canDeleteSuppliers is false", () => {
  expect(listDeletedIds([], false)).toEqual([delivery.id]);
});
