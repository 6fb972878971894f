import {
  buildDataset,
  buildDelivery,
  buildReading,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { expect } from "@playwright/test";
import { openApp, selectTab } from "../support/app.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";
import { MIDWINTER } from "../support/states.js";

async function openTrends(page, appOptions, rangeLabel) {
  await openApp(page, appOptions);
  await selectTab(page, "Trends");
  if (rangeLabel) await selectTab(page, rangeLabel);
}

function createAppOptions(records, settings) {
  return { dataset: buildDataset(records, settings), now: getDayInstant(0).toISOString() };
}

defineScreenshot("trends", (page) => openTrends(page, MIDWINTER), DENSE);

defineScreenshot("trends-90-days", (page) => openTrends(page, MIDWINTER, "90 days"));

defineScreenshot("trends-season", (page) =>
  openTrends(page, { ...MIDWINTER, now: "2027-08-31T18:00" }, "Season"),
);

defineScreenshot(
  "trends-past-seasons",
  async (page) => {
    await openTrends(page, { ...MIDWINTER, scenario: "tenWinters" }, "Season");
    await page.getByText("Season 2023/24").scrollIntoViewIfNeeded();
  },
  DENSE,
);

defineScreenshot("trends-value-on-touch", async (page) => {
  await openTrends(page, MIDWINTER);
  await page.getByRole("slider", { name: /^Daily use/ }).click();
  await page.getByRole("slider", { name: /^Price/ }).click();
  const burnRateChart = page.getByRole("slider", { name: /^Burn rate/ });
  await burnRateChart.dragTo(burnRateChart, { targetPosition: { x: 240, y: 55 }, steps: 5 });
  await expect(burnRateChart).toHaveAttribute("aria-valuetext", /Jan/);
});

defineScreenshot("trends-several-currencies", (page) => {
  const records = [
    buildDelivery(-100, 907, { costMinor: 28_900, currency: "USD" }),
    buildDelivery(-55, 907, { costMinor: 40_000, currency: "CAD" }),
    buildDelivery(-12, 907, { costMinor: 31_450, currency: "USD" }),
  ];
  return openTrends(page, createAppOptions(records, { unit: "lb" }));
});

defineScreenshot("trends-not-burning", (page) =>
  openTrends(page, createAppOptions([buildReading(-12, 90), buildReading(0, 90)])),
);

defineScreenshot("trends-too-little-data", (page) =>
  openTrends(page, { ...MIDWINTER, scenario: "firstDay" }),
);
