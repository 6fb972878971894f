import {
  buildBoilerPause,
  buildDataset,
  buildDelivery,
  buildSupplier,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { buildSteadyHistory } from "@hopperwise/core/test/fuelHistories.js";
import { openApp, pressButton } from "../support/app.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";
import { MIDWINTER } from "../support/states.js";

/** A home that had one delivery, and has burned 15 kg on each of the `dayCount` days since. */
function createAppOptions({ dayCount, deliveredKg, records = [] }) {
  const supplier = buildSupplier("Valley Pellets", { phone: "01632 960123" });
  const delivery = buildDelivery(1 - dayCount, deliveredKg, {
    costMinor: 39 * deliveredKg,
    supplierId: supplier.id,
  });
  const refills = buildSteadyHistory({ endDay: 0, dayCount, kgPerDay: 15 });
  return {
    dataset: buildDataset([supplier, delivery, ...refills, ...records], { startingInventoryKg: 0 }),
    now: getDayInstant(0.2).toISOString(),
  };
}

const APP_OPTIONS_BY_STATE = {
  "runs-out": MIDWINTER,
  "order-soon": { ...MIDWINTER, scenario: "lowFuel" },
  "order-now": {
    ...createAppOptions({ dayCount: 40, deliveredKg: 600 }),
    now: getDayInstant(4).toISOString(),
  },
  "lasts-season": createAppOptions({ dayCount: 80, deliveredKg: 4000 }),
  "boiler-off": createAppOptions({
    dayCount: 60,
    deliveredKg: 1950,
    records: [buildBoilerPause(0.1, null)],
  }),
  "too-little-data": createAppOptions({ dayCount: 9, deliveredKg: 225 }),
};

/** Scrolls again when the viewport changes to the small phone's. */
function scrollToCenter(locator) {
  return locator.evaluate((element) => {
    const centerElement = () => element.scrollIntoView({ block: "center" });
    new ResizeObserver(centerElement).observe(element.parentElement);
  });
}

async function openOutlook(page, appOptions) {
  await openApp(page, appOptions);
  await pressButton(page, /^Season outlook/);
}

for (const [state, appOptions] of Object.entries(APP_OPTIONS_BY_STATE)) {
  const screenshotOptions = { isDense: state === "runs-out" };
  defineScreenshot(`outlook-${state}`, (page) => openOutlook(page, appOptions), screenshotOptions);
  defineScreenshot(
    `outlook-card-${state}`,
    async (page) => {
      await openApp(page, appOptions);
      await scrollToCenter(page.getByRole("button", { name: /^Season outlook/ }));
    },
    screenshotOptions,
  );
}

defineScreenshot(
  "outlook-order-plan",
  async (page) => {
    await openOutlook(page, MIDWINTER);
    await page
      .getByRole("slider", { name: /^Pellets left/ })
      .click({ position: { x: 255, y: 60 } });
    await scrollToCenter(page.getByText("Likely cost"));
  },
  DENSE,
);
