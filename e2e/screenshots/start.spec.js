import { openApp, pressButton, selectOption, typeText } from "../support/app.js";
import { defineScreenshot, DENSE } from "../support/screenshots.js";

async function openSetupStep(page, stepNumber) {
  await openApp(page);
  await pressButton(page, "Get started");
  for (let step = 1; step < stepNumber; step += 1) {
    await page.getByText(`Step ${step} of 4`).waitFor();
    await pressButton(page, "Next");
  }
}

defineScreenshot(
  "start-unreadable",
  (page) => openApp(page, { storedValues: { "hopperwise:pointer": "{" } }),
  DENSE,
);

defineScreenshot("start-welcome", (page) => openApp(page), DENSE);

defineScreenshot("setup-units", (page) => openSetupStep(page, 1));

defineScreenshot("setup-bags", (page) => openSetupStep(page, 2), DENSE);

defineScreenshot("setup-bags-invalid", async (page) => {
  await openSetupStep(page, 1);
  await selectOption(page, "Pounds");
  await pressButton(page, "Next");
  await typeText(page, "One bag weighs", "0");
  await pressButton(page, "Next");
});

defineScreenshot("setup-hopper", (page) => openSetupStep(page, 3), DENSE);

defineScreenshot(
  "setup-storage",
  async (page) => {
    await openSetupStep(page, 4);
    await typeText(page, "Pellets in storage", "65");
  },
  DENSE,
);
