import { inspect } from "node:util";
import { expect, test } from "vitest";
import { createMemoryLogger } from "@hopperwise/dev/backend/memoryLogger.js";
import { createAnonymousClient } from "../../test/apiClient.js";
import { startInstance } from "../../test/servers.js";

async function sendFailingRequest() {
  const logger = createMemoryLogger();
  function getNow() {
    throw new Error("internal detail");
  }
  const client = createAnonymousClient(await startInstance({ logger, clock: { getNow } }));
  const response = await client.get("/me").auth("secret-token", { type: "bearer" });
  return { response, logEntries: logger.entries };
}

test("an unexpected error returns 500 without its details", async () => {
  const { status, body } = (await sendFailingRequest()).response;
  expect([status, body]).toEqual([
    500,
    { code: "internalError", message: "Internal server error" },
  ]);
});

test("an unexpected error is logged once", async () => {
  const { logEntries } = await sendFailingRequest();
  expect(logEntries.map(({ values }) => values[0].err.message)).toEqual(["internal detail"]);
});

test("the log of a failed request omits its token", async () => {
  const { logEntries } = await sendFailingRequest();
  expect(inspect(logEntries, { depth: null })).not.toContain("secret-token");
});
