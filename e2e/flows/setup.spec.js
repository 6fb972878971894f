import { expect, test } from "@playwright/test";
import { openApp, pressButton, selectOption, typeText } from "../support/app.js";

test("a refill logged after setup survives a reload", async ({ page }) => {
  await openApp(page);
  await pressButton(page, "Get started");
  await selectOption(page, "Kilograms");
  await pressButton(page, "Next");
  await selectOption(page, "15 kg");
  await pressButton(page, "Next");
  await typeText(page, "It holds", "150");
  await typeText(page, "Hopper level", "60");
  await pressButton(page, "Next");
  await typeText(page, "Pellets in storage", "20");
  await pressButton(page, "Finish");

  await pressButton(page, "Refill hopper");
  await pressButton(page, "More");
  await pressButton(page, "Save refill");
  await expect(page.getByText("Refill saved")).toBeVisible();
  await page.reload();

  await expect(page.getByText("120 of 150 kg")).toBeVisible();
  await expect(page.getByText("18 bags")).toBeVisible();
});
