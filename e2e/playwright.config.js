import { defineConfig } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

// A preview that already listens on this port is reused.
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8091);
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
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-IE",
    timezoneId: "Europe/Vienna",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium(), args: ["--disable-quic"] },
  },
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "screenshots", testDir: "screenshots" },
  ],
  webServer: {
    command: `npx expo export --platform web && npx expo serve --port ${PREVIEW_PORT}`,
    env: { EXPO_OFFLINE: "1" },
    cwd: "../dev",
    port: PREVIEW_PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
  },
});
