import { MS_PER_DAY } from "@hopperwise/core";
import { beforeEach, expect, test } from "vitest";
import { createOwner, createOwnerWithoutPro } from "../../test/apiClient.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { MS_PER_HOUR } from "../utils/time.js";
import { deleteExpiredRows } from "./deleteExpiredRows.js";

const backend = setUpTestBackend();

beforeEach(async () => {
  await backend.database("users").delete();
  await backend.database("login_codes").delete();
});

async function countRowsAfter(delayMs, tableName) {
  backend.clock.advance(delayMs);
  await deleteExpiredRows(backend);
  return (await backend.database(tableName)).length;
}

test.each([
  ["login_codes", 1],
  ["invites", 2],
  ["sessions", 365],
])("deletes %s after %i days and not before", async (tableName, dayCount) => {
  await createOwner(backend);
  expect(await countRowsAfter(dayCount * MS_PER_DAY - MS_PER_HOUR, tableName)).toBe(1);
  expect(await countRowsAfter(MS_PER_HOUR, tableName)).toBe(0);
});

test("deletes a household that never had Pro after 48 hours and not before", async () => {
  await createOwnerWithoutPro(backend);
  expect(await countRowsAfter(47 * MS_PER_HOUR, "households")).toBe(1);
  expect(await countRowsAfter(MS_PER_HOUR, "households")).toBe(0);
});

test("keeps a household whose Pro has lapsed", async () => {
  await backend.expirePro((await createOwner(backend)).householdId);
  expect(await countRowsAfter(400 * MS_PER_DAY, "households")).toBe(1);
});
