import { buildDataset, buildReading, getDayInstant } from "@hopperwise/core/test/builders.js";
import { failWrites, openApp, pressButton, selectTab, typeText } from "../support/app.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";
import { MIDWINTER } from "../support/states.js";

async function openSheet(page, buttonName, options = MIDWINTER) {
  await openApp(page, options);
  await pressButton(page, buttonName);
}

defineScreenshot("refill", (page) => openSheet(page, "Refill hopper"), DENSE);

defineScreenshot("refill-overflow", async (page) => {
  await openSheet(page, "Refill hopper");
  await typeText(page, "Amount", "8");
});

defineScreenshot(
  "refill-blocked",
  (page) => {
    const dataset = buildDataset([buildReading(0, 60)], { startingInventoryKg: 10 });
    return openSheet(page, "Refill hopper", { dataset, now: getDayInstant(0).toISOString() });
  },
  DENSE,
);

defineScreenshot("refill-date-picker", async (page) => {
  await openSheet(page, "Refill hopper");
  await pressButton(page, /^When/);
});

defineScreenshot("refill-future-date", async (page) => {
  await openApp(page, MIDWINTER);
  await selectTab(page, "History");
  await selectTab(page, "Refills");
  await page.getByRole("button", { name: /bags/ }).first().click();
  await page.evaluate(() => globalThis.hopperwise.clock.setNow("2027-01-01T09:00"));
  await pressButton(page, "Save refill");
});

defineScreenshot("refill-save-failed", async (page) => {
  await openSheet(page, "Refill hopper");
  await failWrites(page);
  await pressButton(page, "Save refill");
});

defineScreenshot("refill-discard", async (page) => {
  await openSheet(page, "Refill hopper");
  await typeText(page, "Amount", "1.5");
  await pressButton(page, "Close");
});

defineScreenshot("refill-saved", async (page) => {
  await openSheet(page, "Refill hopper");
  await pressButton(page, "Save refill");
});

defineScreenshot("reading", (page) => openSheet(page, "Record level"), DENSE);

defineScreenshot("reading-above-capacity", async (page) => {
  await openSheet(page, "Record level");
  await selectTab(page, "kg");
  await typeText(page, "Hopper level", "180");
  await pressButton(page, "Save level");
});

defineScreenshot("storage-count", (page) => openSheet(page, "Count storage"), DENSE);

defineScreenshot("delivery-first", (page) =>
  openSheet(page, "Log delivery", { ...MIDWINTER, scenario: "firstDay" }),
);

defineScreenshot(
  "delivery",
  async (page) => {
    await openSheet(page, "Log delivery");
    await typeText(page, "Total cost", "380");
  },
  DENSE,
);

defineScreenshot("delivery-new-supplier", async (page) => {
  await openSheet(page, "Log delivery");
  await typeText(page, "Supplier", "Hillside Energy");
});

defineScreenshot("delivery-currency", async (page) => {
  await openSheet(page, "Log delivery");
  await pressButton(page, /^Currency/);
});
