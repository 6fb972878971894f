import * as fc from "fast-check";
import {
  buildBoilerPause,
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildStorageCount,
  getDayInstant,
} from "./builders.js";

const createRecordArbitrary = (valueArbitrary, buildRecord) =>
  valueArbitrary.map((value) => (dayIndex) => buildRecord(dayIndex, value));

const refillKg = fc.integer({ min: 1, max: 150 });
const storageKg = fc.integer({ min: 1, max: 1000 });

const recordBuilder = fc.oneof(
  { weight: 6, arbitrary: createRecordArbitrary(fc.nat(150), buildReading) },
  { weight: 6, arbitrary: createRecordArbitrary(refillKg, buildRefill) },
  createRecordArbitrary(refillKg, (dayIndex, amount) =>
    buildRefill(dayIndex, amount, { levelAfterKg: 150 }),
  ),
  createRecordArbitrary(storageKg, buildDelivery),
  createRecordArbitrary(storageKg, buildStorageCount),
  createRecordArbitrary(fc.constantFrom(null, 0, 1, 5, 30), (dayIndex, dayCount) =>
    buildBoilerPause(dayIndex - (dayCount ?? 0), dayCount === null ? null : dayIndex),
  ),
);

const step = fc.record({
  gapDays: fc.constantFrom(0, 0.001, 0.25, 1, 2, 3.5, 7, 20),
  buildRecord: recordBuilder,
  deleted: fc.nat(9).map((value) => value === 9),
});

const settings = fc.record({
  hopperCapacity: fc.constantFrom(150, 39, 400),
  startingInventoryKg: fc.nat(2000),
  preferredAlertHour: fc.nat(23),
});

/** `{ dataset, now }`: any mix of records, including simultaneous and contradictory ones. */
export const historyArbitrary = fc
  .tuple(fc.array(step, { maxLength: 40, size: "max" }), settings, fc.nat(10 * 24))
  .map(([steps, settingsOverrides, elapsedHours]) => {
    let dayIndex = 0;
    const records = steps.map(({ gapDays, buildRecord, deleted }) => {
      dayIndex += gapDays;
      return { ...buildRecord(dayIndex), deleted };
    });
    const now = getDayInstant(dayIndex + elapsedHours / 24);
    return { dataset: buildDataset(records, settingsOverrides), now };
  });
