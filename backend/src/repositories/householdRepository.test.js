import { expect, test } from "vitest";
import { createMember, createOwner } from "../../test/apiClient.js";
import { lockTable, waitForBlockedQueries } from "../../test/concurrency.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { findHouseholdOfUser } from "./householdRepository.js";
import { deleteMember } from "./memberRepository.js";

const backend = setUpTestBackend();

test("findHouseholdOfUser returns null if the user is removed before members are read", async () => {
  const owner = await createOwner(backend);
  const member = await createMember(backend, owner);
  const transaction = await lockTable(backend, "users");
  const pendingHousehold = findHouseholdOfUser(backend.database, member.id);
  await waitForBlockedQueries(backend, 1);
  await deleteMember(transaction, owner.householdId, member.id);
  await transaction.commit();
  expect(await pendingHousehold).toBeNull();
});
