import { expect, onTestFinished, test } from "vitest";
import { createTemporaryDatabase } from "@hopperwise/dev/backend/localDatabase.js";
import { createAnonymousClient, formatOutcome } from "../../test/apiClient.js";
import {
  startDatabaseProxy,
  startFailingServer,
  startInstance,
  startUnresponsiveServer,
} from "../../test/servers.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { createDatabase } from "../database.js";

const backend = setUpTestBackend();

const getHealth = (instance) => createAnonymousClient(instance).get("/health");

function startInstanceWithDatabaseUrl(databaseUrl) {
  const database = createDatabase({ databaseUrl, logger: backend.logger });
  onTestFinished(() => database.destroy());
  return startInstance(backend, { database });
}

test("returns 200 while the database responds", async () => {
  expect((await getHealth(backend).expect(200)).body).toEqual({ status: "ok" });
});

test.each([
  ["closes the connection", startFailingServer],
  ["does not respond", startUnresponsiveServer],
])("returns 503 if the database %s", async (description, startDatabaseServer) => {
  const databaseUrl = `postgres://user@${await startDatabaseServer()}/hopperwise`;
  const instance = await startInstanceWithDatabaseUrl(databaseUrl);
  expect(formatOutcome(await getHealth(instance))).toBe("503 serviceUnavailable");
});

test("returns 503 if the database has been dropped", async () => {
  const temporaryDatabase = await createTemporaryDatabase();
  await temporaryDatabase.drop();
  const instance = await startInstanceWithDatabaseUrl(temporaryDatabase.url);
  expect(formatOutcome(await getHealth(instance))).toBe("503 serviceUnavailable");
});

test("returns 503 if an open connection stops responding", async () => {
  const proxy = await startDatabaseProxy(backend.databaseUrl);
  const instance = await startInstanceWithDatabaseUrl(proxy.databaseUrl);
  await getHealth(instance).expect(200);
  proxy.discardRequests();
  expect(formatOutcome(await getHealth(instance))).toBe("503 serviceUnavailable");
});
