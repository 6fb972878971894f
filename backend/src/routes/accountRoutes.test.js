import { buildReading, buildSettings } from "@hopperwise/core/test/builders.js";
import { describe, expect, test } from "vitest";
import {
  createMember,
  createOwner,
  findServerRecord,
  formatOutcome,
  getHousehold,
  signIn,
  syncRecords,
} from "../../test/apiClient.js";
import { lockTable, startRequest, waitForBlockedQueries } from "../../test/concurrency.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { deleteAccount } from "../services/accountService.js";

const backend = setUpTestBackend();

test("GET /me returns the user and no household for a new account", async () => {
  const { id, email, displayName, client } = await signIn(backend);
  const { body } = await client.get("/me");
  expect(body).toEqual({ user: { id, email, displayName }, household: null });
});

describe("PATCH /me", () => {
  test("shows the trimmed name to other members", async () => {
    const owner = await createOwner(backend);
    const member = await createMember(backend, owner);
    await member.client.patch("/me").send({ displayName: " Upstairs " }).expect(200);
    expect((await getHousehold(owner)).members[1].displayName).toBe("Upstairs");
  });

  test("stores SQL syntax and emoji as text", async () => {
    const { client } = await signIn(backend);
    const displayName = "'); DROP TABLE users; -- ? :id 🔥";
    const { body } = await client.patch("/me").send({ displayName });
    expect(body.user.displayName).toBe(displayName);
  });
});

describe("DELETE /me", () => {
  test("revokes every session of the user", async () => {
    const firstSession = await signIn(backend);
    const secondSession = await signIn(backend, firstSession.email);
    await firstSession.client.delete("/me").expect(204);
    expect(formatOutcome(await secondSession.client.get("/me"))).toBe("401 unauthorized");
  });

  test("frees the address for a new account", async () => {
    const user = await signIn(backend);
    await user.client.delete("/me").expect(204);
    expect((await signIn(backend, user.email)).id).not.toBe(user.id);
  });

  test.each(["users", "login_codes"])("leaves no email address in %s", async (tableName) => {
    const { client, email } = await signIn(backend);
    await client.delete("/me").expect(204);
    expect(JSON.stringify(await backend.database(tableName))).not.toContain(email);
  });

  test("deletes an owner's household", async () => {
    const owner = await createOwner(backend);
    const member = await createMember(backend, owner);
    await owner.client.delete("/me").expect(204);
    expect(await getHousehold(member)).toBeNull();
  });

  test("deletes the records of an owner's household", async () => {
    const { client, householdId } = await createOwner(backend);
    await client.delete("/me").expect(204);
    expect(await backend.database("records").where({ household_id: householdId })).toEqual([]);
  });

  test("makes a request that overlaps the deletion return 401", async () => {
    const { id, client } = await signIn(backend);
    const transaction = await lockTable(backend, "users");
    const creation = startRequest(client.post("/households").send({ changes: [buildSettings()] }));
    await waitForBlockedQueries(backend, 1);
    await deleteAccount({ database: transaction }, id);
    await transaction.commit();
    expect(formatOutcome(await creation)).toBe("401 unauthorized");
  });

  test("keeps the records that a member logged", async () => {
    const owner = await createOwner(backend);
    const member = await createMember(backend, owner);
    const reading = buildReading(0, 50, { createdBy: member.id });
    await syncRecords(member, { changes: [reading] });
    await member.client.delete("/me").expect(204);
    expect(await findServerRecord(owner, reading.id)).toMatchObject({ level: 50 });
  });
});
