import { startTestBackend } from "@hopperwise/dev/backend/startTestBackend.js";
import { expect, test } from "@playwright/test";
import { openApp, pressButton, selectTab, typeText } from "../support/app.js";
import {
  createHousehold,
  getSyncChip,
  goBack,
  joinFromWelcome,
  logRefill,
} from "../support/household.js";

let backend;
let ownerPage;
let memberPage;

const getHopperCard = (page) => page.getByRole("button", { name: "In the hopper" });
const getStorageFigure = (page) => page.getByRole("button", { name: /^Storage/ });

// The owner starts with 90 of 150 kg in the hopper. Each page has its own browser context.
test.beforeEach(async ({ browser, page }) => {
  backend = await startTestBackend();
  ownerPage = page;
  memberPage = await (await browser.newContext()).newPage();

  await openApp(ownerPage, { api: backend.url, scenario: "firstDay" });
  const inviteCode = await createHousehold(ownerPage, backend);
  await goBack(ownerPage);
  await openApp(memberPage, { api: backend.url });
  await joinFromWelcome(memberPage, inviteCode, backend);
});

test.afterEach(async () => {
  await memberPage.context().close();
  await backend.stop();
});

test("an offline refill shows Pending 1, and Synced after reconnecting", async () => {
  await ownerPage.context().setOffline(true);
  await logRefill(ownerPage);
  await expect(getSyncChip(ownerPage)).toHaveAccessibleName("Pending 1");

  await ownerPage.context().setOffline(false);
  await expect(getSyncChip(ownerPage)).toHaveAccessibleName("Synced");
  await expect(getHopperCard(memberPage)).toContainText("70%");
});

test("a member's reading appears on the owner's device", async () => {
  await pressButton(memberPage, "Record level");
  await typeText(memberPage, "Hopper level", "40");
  await pressButton(memberPage, "Save level");

  await expect(getHopperCard(ownerPage)).toContainText("40%");
  await selectTab(ownerPage, "History");
  await selectTab(ownerPage, "Readings");
  await expect(ownerPage.getByRole("button", { name: /^60\skg/ })).toContainText("upstairs");
});

test("both devices keep their data and show Local after Pro expires", async () => {
  const expectedStorageText = await getStorageFigure(ownerPage).textContent();
  const household = await backend.database("households").first("id");
  await backend.expirePro(household.id);

  for (const page of [ownerPage, memberPage]) {
    await expect(getSyncChip(page)).toHaveAccessibleName("Local");
    await page.reload();
    await expect(getHopperCard(page)).toContainText("60%");
    await expect(getStorageFigure(page)).toHaveText(expectedStorageText);
  }
});
