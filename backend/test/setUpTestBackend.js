import { afterAll, beforeAll } from "vitest";
import { startTestBackend } from "@hopperwise/dev/backend/startTestBackend.js";

/** Returns an object that holds a running test backend during the calling file's tests. */
export function setUpTestBackend() {
  const backend = {};
  beforeAll(async () => {
    Object.assign(backend, await startTestBackend());
  });
  afterAll(() => backend.stop?.());
  return backend;
}
