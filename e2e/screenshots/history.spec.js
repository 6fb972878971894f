import {
  buildBoilerPause,
  buildDataset,
  buildReading,
  buildStorageCount,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { openApp, pressButton, selectTab } from "../support/app.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";
import { MIDWINTER } from "../support/states.js";

const now = getDayInstant(0).toISOString();
const EMPTY = { dataset: buildDataset(), now };
const MIXED_READINGS = {
  dataset: buildDataset([
    buildReading(-20, 140),
    buildReading(-16, 96),
    buildBoilerPause(-14, -6),
    buildStorageCount(-2, 630),
    buildReading(-1, 45),
  ]),
  now,
};

async function openHistory(page, tabName, options = MIDWINTER) {
  await openApp(page, options);
  await selectTab(page, "History");
  await selectTab(page, tabName);
}

const getFirstRow = (page) => page.getByRole("button", { name: /bags/ }).first();

defineScreenshot("history-deliveries", (page) => openHistory(page, "Deliveries"), DENSE);

defineScreenshot("history-refills", (page) => openHistory(page, "Refills"));

defineScreenshot(
  "history-readings",
  (page) => openHistory(page, "Readings", MIXED_READINGS),
  DENSE,
);

for (const tabName of ["Deliveries", "Refills", "Readings"]) {
  defineScreenshot(`history-empty-${tabName.toLowerCase()}`, (page) =>
    openHistory(page, tabName, EMPTY),
  );
}

defineScreenshot("history-swipe", async (page) => {
  await openHistory(page, "Deliveries");
  await getFirstRow(page).hover();
  const { y, height } = await getFirstRow(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 10 });
});

defineScreenshot(
  "history-edit-delivery",
  async (page) => {
    await openHistory(page, "Deliveries");
    await getFirstRow(page).click();
  },
  DENSE,
);

defineScreenshot("history-confirm-delete", async (page) => {
  await openHistory(page, "Deliveries");
  await getFirstRow(page).click();
  await pressButton(page, "Delete");
});

defineScreenshot("history-saved", async (page) => {
  await openHistory(page, "Deliveries");
  await getFirstRow(page).click();
  await pressButton(page, "Save delivery");
});

for (const [name, rowName] of [
  ["reading", /^45/],
  ["count", /^Storage counted/],
  ["pause", /^Boiler off/],
]) {
  defineScreenshot(`history-edit-${name}`, async (page) => {
    await openHistory(page, "Readings", MIXED_READINGS);
    await pressButton(page, rowName);
  });
}
