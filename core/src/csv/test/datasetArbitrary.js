import * as fc from "fast-check";
import {
  buildBoilerPause,
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildServiceReminder,
  buildStorageCount,
  buildSupplier,
} from "../../../test/builders.js";
import { MAX_AMOUNT_KG, MAX_COST_MINOR } from "../../records/index.js";

const SUPPLIERS = ["Müller & Söhne", "=SUM(A1)", "'t Hout", "Total", 'Mill "A"; B, C', "+41"].map(
  (name) => buildSupplier(name),
);

const dayIndex = fc.oneof(
  fc.integer({ min: -3, max: 0 }),
  fc.nat(1e9).map((value) => -value / 1e6),
);
const amountKg = fc.oneof(
  fc.integer({ min: 1, max: 999_999 }).map((grams) => grams / 1000),
  fc.double({ min: 0.001, max: MAX_AMOUNT_KG, noNaN: true }),
);
const note = fc.oneof(
  fc.string({ unit: fc.constantFrom(..."='+-@\",;|\t\r\n aé1🔥") }),
  fc.string({ unit: "grapheme" }),
);
const deleted = fc.nat(4).map((value) => value === 0);

const deliveryFields = fc.record({
  costMinor: fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: MAX_COST_MINOR })),
  currency: fc.constantFrom("EUR", "USD", "CAD", "JPY", "KWD"),
  supplierId: fc.constantFrom(null, ...SUPPLIERS.map(({ id }) => id)),
  note,
  deleted,
});
const refillFields = fc.record({ levelAfterKg: fc.option(amountKg), deleted });

const createRecordArbitrary = (buildRecord, fields = fc.record({ deleted })) =>
  fc.tuple(dayIndex, amountKg, fields).map((values) => buildRecord(...values));

const record = fc.oneof(
  createRecordArbitrary(buildDelivery, deliveryFields),
  createRecordArbitrary(buildRefill, refillFields),
  createRecordArbitrary(buildReading),
  createRecordArbitrary(buildStorageCount),
);

/** Datasets with every record type, in kg or lb, whose text is hard to write as CSV. */
export const datasetArbitrary = fc
  .tuple(fc.array(record, { maxLength: 12 }), fc.constantFrom("kg", "lb"))
  .map(([records, unit]) => {
    const otherRecords = [buildBoilerPause(-9, -5), buildServiceReminder("2027-09-01")];
    return buildDataset([...SUPPLIERS, ...records, ...otherRecords], { unit });
  });
