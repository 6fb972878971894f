import {
  buildBoilerPause,
  buildDataset,
  buildReading,
  buildRefill,
  buildServiceReminder,
  getDayDate,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { createStoredValues, openApp, pressButton } from "../support/app.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";
import { MIDWINTER } from "../support/states.js";

const now = getDayInstant(0).toISOString();

const openRecords = (page, records, settings) =>
  openApp(page, { dataset: buildDataset(records, settings), now });

defineScreenshot("dashboard", (page) => openApp(page, MIDWINTER), DENSE);

defineScreenshot(
  "dashboard-collecting-data",
  (page) => openApp(page, { ...MIDWINTER, scenario: "firstDay" }),
  DENSE,
);

defineScreenshot(
  "dashboard-refill-now-order-soon",
  (page) => openApp(page, { ...MIDWINTER, scenario: "lowFuel" }),
  DENSE,
);

defineScreenshot("dashboard-refill-soon-order-now", (page) =>
  openRecords(page, [buildReading(-6, 130), buildReading(-1, 55)], { startingInventoryKg: 45 }),
);

defineScreenshot("dashboard-service-due", (page) =>
  openRecords(page, [
    buildReading(-6, 150),
    buildReading(-1, 120),
    buildServiceReminder(getDayDate(3)),
  ]),
);

defineScreenshot("dashboard-notifications-denied", (page) =>
  openApp(page, { ...MIDWINTER, permission: "denied" }),
);

defineScreenshot("dashboard-level-stale", (page) =>
  openRecords(page, [buildReading(-14, 150), buildReading(-9, 120)]),
);

defineScreenshot("dashboard-rate-from-refills", (page) => {
  const refills = [-16, -13, -10, -7, -4, -1].map((dayIndex) => buildRefill(dayIndex, 30));
  return openRecords(page, [buildReading(-24, 150), buildReading(-19, 110), ...refills]);
});

defineScreenshot("dashboard-refill-missing", (page) =>
  openRecords(page, [buildReading(-6, 100), buildReading(-2, 60), buildReading(0, 120)]),
);

defineScreenshot("dashboard-refills-unlogged", (page) =>
  openRecords(page, [buildReading(-16, 150), buildReading(-13, 90), buildReading(0, 70)]),
);

defineScreenshot("dashboard-not-burning", (page) =>
  openRecords(page, [buildReading(-6, 150), buildReading(-1, 150)]),
);

defineScreenshot("dashboard-boiler-off", (page) =>
  openRecords(page, [buildReading(-9, 130), buildReading(-4, 80), buildBoilerPause(-4, null)]),
);

defineScreenshot("dashboard-unreadable-record", async (page) => {
  const damagedRefill = buildRefill(-2, 15);
  const storedValues = await createStoredValues(
    buildDataset([buildReading(-1, 90), damagedRefill]),
  );
  storedValues[Object.keys(storedValues).find((key) => key.endsWith(damagedRefill.id))] = "{";
  await openApp(page, { storedValues, now });
});

for (const [figure, label] of [
  ["hopper", /^In the hopper/],
  ["storage", /^Storage/],
  ["total", /^Total/],
  ["burn-rate", /^Burn rate/],
]) {
  defineScreenshot(
    `dashboard-explanation-${figure}`,
    async (page) => {
      await openApp(page, MIDWINTER);
      await pressButton(page, label);
    },
    { isDense: figure === "total" },
  );
}
