import { buildReading } from "@hopperwise/core/test/builders.js";
import { expect, onTestFinished, test } from "vitest";
import {
  createTemporaryDatabase,
  runAdminStatement,
} from "@hopperwise/dev/backend/localDatabase.js";
import {
  createOwner,
  formatOutcome,
  postSync,
  pullAllPages,
  syncRecords,
} from "../test/apiClient.js";
import {
  listBlockedProcessIds,
  lockTable,
  startRequest,
  waitForBlockedQueries,
} from "../test/concurrency.js";
import { listIds } from "../test/records.js";
import { setUpTestBackend } from "../test/setUpTestBackend.js";
import { createDatabase, migrateDatabase } from "./database.js";

const TERMINATION_TIMEOUT_MS = 20_000;

const backend = setUpTestBackend();

/** Terminates the connection of a push after it has written its records, before it commits. */
async function interruptPush(owner, changes) {
  const tableLock = await lockTable(backend, "past_revisions");
  const pendingResponse = startRequest(postSync(owner, { changes }));
  await waitForBlockedQueries(backend, 1);
  await backend.database.raw(
    "SELECT pg_terminate_backend(?)",
    await listBlockedProcessIds(backend),
  );
  const response = await pendingResponse;
  await tableLock.commit();
  return response;
}

test("sync recovers after every pooled connection is terminated", async () => {
  const owner = await createOwner(backend);
  await runAdminStatement(
    "SELECT pg_terminate_backend(pid, ?) FROM pg_stat_activity WHERE datname = ?",
    [TERMINATION_TIMEOUT_MS, new URL(backend.databaseUrl).pathname.slice(1)],
  );
  expect(formatOutcome(await postSync(owner, { changes: [buildReading(0, 50)] }))).toBe("200");
});

test("a push that loses its connection returns serviceUnavailable", async () => {
  const response = await interruptPush(await createOwner(backend), [buildReading(0, 50)]);
  expect(formatOutcome(response)).toBe("503 serviceUnavailable");
});

test("a push that loses its connection stores nothing", async () => {
  const owner = await createOwner(backend);
  await interruptPush(owner, [buildReading(0, 50)]);
  expect((await pullAllPages(owner)).records).toEqual([owner.settings]);
});

test("a push that lost its connection succeeds when it is repeated", async () => {
  const owner = await createOwner(backend);
  const changes = [buildReading(0, 50)];
  await interruptPush(owner, changes);
  await syncRecords(owner, { changes });
  expect(listIds((await pullAllPages(owner)).records)).toEqual(["settings", changes[0].id]);
});

test("connections have a timeout for idle transactions", async () => {
  const { rows } = await backend.database.raw("SHOW idle_in_transaction_session_timeout");
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: "30s" }]);
});

test("migrations can be rolled back and applied again", async () => {
  await backend.database.migrate.rollback(undefined, true);
  await backend.database.migrate.latest();
  expect(formatOutcome(await postSync(await createOwner(backend)))).toBe("200");
});

test("instances that start together migrate an empty database", async () => {
  const { url: databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const databases = Array.from({ length: 3 }, () =>
    createDatabase({ databaseUrl, logger: backend.logger }),
  );
  onTestFinished(() => Promise.all(databases.map((database) => database.destroy())));
  await Promise.all(databases.map(migrateDatabase));
  expect(await databases[0].schema.hasTable("records")).toBe(true);
});
