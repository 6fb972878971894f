import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,backend,e2e}/**/*.test.js"],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
