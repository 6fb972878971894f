import { expect, onTestFinished, vi } from "vitest";
import { lockHouseholdState } from "../src/repositories/householdRepository.js";
import { formatOutcome } from "./apiClient.js";

/** Sends `requests` at once and returns how many ended in each outcome. */
export async function countOutcomes(requests) {
  const countByOutcome = {};
  for (const response of await Promise.all(requests)) {
    const outcome = formatOutcome(response);
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }
  return countByOutcome;
}

/** Sends a supertest request, which is otherwise sent only when it is awaited. */
export const startRequest = (request) => Promise.resolve(request);

async function startTransaction(backend) {
  const transaction = await backend.database.transaction();
  onTestFinished(() => transaction.isCompleted() || transaction.rollback());
  return transaction;
}

/** Returns a transaction that blocks every query on `tableName` until it commits. */
export async function lockTable(backend, tableName) {
  const transaction = await startTransaction(backend);
  await transaction.raw("LOCK TABLE ??", [tableName]);
  return transaction;
}

/** Returns a transaction that blocks the household's writers until it commits. */
export async function lockHouseholdRow(backend, householdId) {
  const transaction = await startTransaction(backend);
  await lockHouseholdState(transaction, householdId);
  return transaction;
}

export function listBlockedProcessIds(backend) {
  return backend
    .database("pg_stat_activity")
    .whereRaw("datname = current_database() AND wait_event_type = 'Lock'")
    .pluck("pid");
}

export function waitForBlockedQueries(backend, queryCount) {
  return vi.waitFor(
    async () => expect(await listBlockedProcessIds(backend)).toHaveLength(queryCount),
    { timeout: 20_000 },
  );
}

/** Like countOutcomes, but holds the requests at `tableName` until all of them overlap. */
export async function countOverlappingOutcomes(backend, tableName, requests) {
  const tableLock = await lockTable(backend, tableName);
  const outcomes = countOutcomes(requests);
  await waitForBlockedQueries(backend, requests.length);
  await tableLock.commit();
  return outcomes;
}
