import { defineConfig } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

const PREVIEW_PORT = 8090;
const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    BROWSER_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its executable.");
  return executablePath;
}

export default defineConfig({
  outputDir: "output/results",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-IE",
    timezoneId: "Europe/Vienna",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium(), args: ["--disable-quic"] },
  },
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "screenshots", testDir: "screenshots", use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npx expo start --no-dev --offline --port ${PREVIEW_PORT}`,
    cwd: "../dev",
    port: PREVIEW_PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
