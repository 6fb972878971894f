import { expect, test } from "vitest";
import {
  buildBoilerPause,
  buildDataset,
  buildReading,
  buildRefill,
  getDayInstant,
} from "../../test/builders.js";
import { computeFuelStatus } from "./fuelStatus.js";

const TWENTY_KG_PER_DAY = [buildReading(-3, 150), buildReading(0, 90)];

function computeUnloggedKg(laterRecords) {
  const dataset = buildDataset([...TWENTY_KG_PER_DAY, ...laterRecords]);
  return computeFuelStatus(dataset, getDayInstant(200)).unloggedKg;
}

test("unloggedKg is the shortfall against the earlier rate after 13 days without a refill", () => {
  expect(computeUnloggedKg([buildReading(13, 80)])).toBe(13 * 20 - 10);
});

test.each([
  ["the refills are logged", [buildRefill(12, 240), buildReading(13, 80)]],
  ["the hopper held enough for the span", [buildReading(4, 85)]],
  ["the hopper is empty", [buildReading(13, 0)]],
  ["the boiler was off", [buildBoilerPause(0.5, 12.5), buildReading(13, 80)]],
  ["the span covers a summer", [buildReading(150, 80)]],
])("unloggedKg is 0 when %s", (_condition, laterRecords) => {
  expect(computeUnloggedKg(laterRecords)).toBe(0);
});
