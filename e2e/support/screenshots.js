import { expect, test } from "@playwright/test";
import path from "node:path";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../output/screenshots");
const ANIMATION_DURATION_MS = 350;

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** Options for defineScreenshot that add the small-phone variants. */
export const DENSE = { isDense: true };

async function emulateDevice(page, session, { viewport, insets }) {
  await page.setViewportSize(viewport);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

async function saveScreenshot(page, fileName, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => document.getSelection().removeAllRanges());
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
  await expect(page.locator("#root")).not.toContainText(/\[missing|%\{|undefined|NaN/, {
    timeout: 1000,
  });
}

function setDeviceLanguage(page, languageCode, regionCode) {
  return page.evaluate(
    (locale) => {
      globalThis.hopperwise.deviceLocale.setLocale(locale);
      globalThis.hopperwise.appState.setActive(true);
    },
    { languageCode, regionCode, languageTag: `${languageCode}-${regionCode}` },
  );
}

/**
 * Declares the screenshots of one state, which `openState(page)` navigates to: light and dark at
 * 390 × 844, and for a dense screen also English, German and French at 320 × 568.
 */
export function defineScreenshot(name, openState, { isDense = false } = {}) {
  test(name, async ({ page }) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack));
    const session = await page.context().newCDPSession(page);

    await emulateDevice(page, session, PHONE);
    await openState(page).finally(() => expect(pageErrors).toEqual([]));
    await saveScreenshot(page, `${name}.light`, "light");
    await saveScreenshot(page, `${name}.dark`, "dark");
    if (!isDense) return;

    await emulateDevice(page, session, SMALL_PHONE);
    await saveScreenshot(page, `${name}.small-en`, "light");
    await setDeviceLanguage(page, "de", "DE");
    await saveScreenshot(page, `${name}.small-de`, "dark");
    await setDeviceLanguage(page, "fr", "FR");
    await saveScreenshot(page, `${name}.small-fr`, "light");
  });
}
