import { defineConfig } from "@playwright/test";
import { findChromium } from "./support/findChromium.js";

// A preview that already listens on this port is reused.
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8091);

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
