import {
  buildDataset,
  buildDelivery,
  buildSupplier,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { openApp, pressButton, selectTab, typeText } from "../support/app.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";
import { MIDWINTER } from "../support/states.js";

async function openSettings(page, rowNames = [], options = MIDWINTER) {
  await openApp(page, options);
  await selectTab(page, "Settings");
  for (const rowName of rowNames) await pressButton(page, rowName);
}

defineScreenshot("settings", (page) => openSettings(page), DENSE);

for (const [name, rowName, options] of [
  ["units", "Units"],
  ["bag-size", "Bag size"],
  ["capacity", "Hopper capacity"],
  ["starting-stock", "Starting stock"],
  ["season-start", "Season start", DENSE],
  ["alert-time", "Alert time"],
  ["appearance", "Appearance"],
  ["language", "Language"],
  ["privacy", "Privacy and about", DENSE],
]) {
  defineScreenshot(`settings-${name}`, (page) => openSettings(page, [rowName]), options);
}

defineScreenshot(
  "settings-thresholds",
  async (page) => {
    await openSettings(page, ["When to warn me"]);
    await typeText(page, "Order now", "30");
    await pressButton(page, "Save");
  },
  DENSE,
);

for (const permission of ["granted", "undetermined", "denied"]) {
  defineScreenshot(`settings-notifications-${permission}`, (page) =>
    openSettings(page, [/^Notifications/], { ...MIDWINTER, permission }),
  );
}

defineScreenshot("suppliers-empty", (page) =>
  openSettings(page, ["Suppliers"], { ...MIDWINTER, scenario: "firstDay" }),
);

defineScreenshot(
  "suppliers",
  (page) => {
    const suppliers = [
      buildSupplier("Valley Pellets"),
      buildSupplier("Northwood Fuel"),
      buildSupplier("Hillside Energy", { archived: true }),
    ];
    const deliveries = suppliers.map(({ id }, index) =>
      buildDelivery(-30 - 120 * index, 975, { supplierId: id, costMinor: 38000 + 1700 * index }),
    );
    const dataset = buildDataset([...suppliers, ...deliveries, buildSupplier("Farm shop")]);
    return openSettings(page, ["Suppliers"], { dataset, now: getDayInstant(0).toISOString() });
  },
  DENSE,
);

defineScreenshot(
  "suppliers-form",
  (page) => openSettings(page, ["Suppliers", "Valley Pellets"]),
  DENSE,
);

defineScreenshot("suppliers-delete-refused", (page) =>
  openSettings(page, ["Suppliers", "Valley Pellets", "Delete"]),
);
