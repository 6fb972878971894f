// Renders source/NAME.svg to images/NAME.png. Usage: node renderImages.js CHROMIUM_PATH
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";

const IMAGE_NAMES = [
  "adaptive-foreground",
  "adaptive-monochrome",
  "icon",
  "icon-dark",
  "icon-tinted",
  "notification-icon",
  "splash-dark",
  "splash-light",
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const name of IMAGE_NAMES) {
  await page.goto(new URL(`source/${name}.svg`, import.meta.url).href);
  await page.locator("svg").screenshot({
    path: fileURLToPath(new URL(`images/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
