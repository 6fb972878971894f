import { randomUUID } from "node:crypto";
import { buildReading, buildSettings } from "@hopperwise/core/test/builders.js";
import { describe, expect, test } from "vitest";
import {
  activatePro,
  createInvite,
  createMember,
  createOwner,
  formatOutcome,
  getHousehold,
  postSync,
  pullAllPages,
  removeMember,
  signIn,
} from "../../test/apiClient.js";
import {
  countOverlappingOutcomes,
  lockTable,
  startRequest,
  waitForBlockedQueries,
} from "../../test/concurrency.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";

const backend = setUpTestBackend();

const postHousehold = (user, changes) => user.client.post("/households").send({ changes });

async function listMemberIds(user) {
  return (await getHousehold(user)).members.map((member) => member.userId);
}

describe("POST /households", () => {
  test("creates a household without Pro, with its owner and an invite", async () => {
    const user = await signIn(backend);
    const { body } = await postHousehold(user, [buildSettings()]).expect(201);
    const timestamp = expect.stringMatching(/^\d{4}-.+Z$/);
    expect(body).toEqual({
      household: {
        id: expect.any(String),
        ownerUserId: user.id,
        proActive: false,
        proExpiresAt: null,
        createdAt: timestamp,
        members: [
          { userId: user.id, displayName: user.displayName, role: "owner", joinedAt: timestamp },
        ],
      },
      invite: { code: expect.any(String), expiresAt: timestamp },
      rejectedChanges: [],
    });
  });

  test("overwrites the householdId of each record", async () => {
    const user = await signIn(backend);
    const changes = [buildSettings(), buildReading(0, 50, { householdId: randomUUID() })];
    const { id: householdId } = (await postHousehold(user, changes)).body.household;
    await activatePro({ ...user, householdPath: `/households/${householdId}` }).expect(200);
    const { records } = await pullAllPages(user);
    expect(records).toEqual(changes.map((record) => ({ ...record, householdId })));
  });

  test("lists an invalid record in rejectedChanges", async () => {
    const reading = buildReading(0, -1);
    const { body } = await postHousehold(await signIn(backend), [buildSettings(), reading]);
    expect(body.rejectedChanges).toMatchObject([{ id: reading.id, code: "invalidRecord" }]);
  });

  test.each([
    ["no record", []],
    ["a reading first", [buildReading(0, 50), buildSettings()]],
    ["invalid settings", [buildSettings({ bagSize: 0 })]],
  ])("refuses changes with %s", async (description, changes) => {
    const response = await postHousehold(await signIn(backend), changes);
    expect(formatOutcome(response)).toBe("400 invalidRequest");
  });

  test("refuses a member of a household", async () => {
    const member = await createMember(backend, await createOwner(backend));
    const response = await postHousehold(member, [buildSettings()]);
    expect(formatOutcome(response)).toBe("409 alreadyInHousehold");
  });

  test("creates one household from concurrent requests", async () => {
    const user = await signIn(backend);
    const requests = Array.from({ length: 3 }, () => postHousehold(user, [buildSettings()]));
    const outcomes = await countOverlappingOutcomes(backend, "records", requests);
    expect(outcomes).toEqual({ 201: 1, "409 alreadyInHousehold": 2 });
  });
});

describe("GET /households/:id", () => {
  test("lists the owner, then members in joining order", async () => {
    const owner = await createOwner(backend);
    const firstMember = await createMember(backend, owner);
    const secondMember = await createMember(backend, owner);
    const { body } = await firstMember.client.get(owner.householdPath);
    expect(body.household.members).toMatchObject([
      { userId: owner.id, role: "owner" },
      { userId: firstMember.id, role: "member" },
      { userId: secondMember.id, role: "member" },
    ]);
  });

  test("gives the owner the newest unused invite", async () => {
    const owner = await createOwner(backend);
    const invite = await createInvite(owner);
    await createMember(backend, owner);
    expect((await owner.client.get(owner.householdPath)).body.invite).toEqual(invite);
  });

  test("gives a member no invite", async () => {
    const owner = await createOwner(backend);
    const member = await createMember(backend, owner);
    expect((await member.client.get(owner.householdPath)).body.invite).toBeNull();
  });
});

describe("POST /households/:id/leave", () => {
  test("removes the member", async () => {
    const owner = await createOwner(backend);
    const member = await createMember(backend, owner);
    await member.client.post(`${owner.householdPath}/leave`).expect(204);
    expect(await listMemberIds(owner)).toEqual([owner.id]);
  });

  test("refuses the owner", async () => {
    const { client, householdPath } = await createOwner(backend);
    expect(formatOutcome(await client.post(`${householdPath}/leave`))).toBe("409 ownerCannotLeave");
  });
});

describe("DELETE /households/:id/members/:userId", () => {
  test("removes only that member", async () => {
    const owner = await createOwner(backend);
    const removedMember = await createMember(backend, owner);
    const otherMember = await createMember(backend, owner);
    await removeMember(owner, removedMember).expect(204);
    expect(await listMemberIds(owner)).toEqual([owner.id, otherMember.id]);
  });

  test("refuses to remove the owner", async () => {
    const owner = await createOwner(backend);
    expect(formatOutcome(await removeMember(owner, owner))).toBe("409 ownerCannotLeave");
  });

  test("does not find a member of another household", async () => {
    const otherMember = await createMember(backend, await createOwner(backend));
    const response = await removeMember(await createOwner(backend), otherMember);
    expect(formatOutcome(response)).toBe("404 notFound");
  });
});

describe("DELETE /households/:id", () => {
  test.each(["members", "invites", "past_revisions", "records"])(
    "deletes the household's %s",
    async (tableName) => {
      const { client, householdPath, householdId } = await createOwner(backend);
      await client.delete(householdPath).expect(204);
      expect(await backend.database(tableName).where({ household_id: householdId })).toEqual([]);
    },
  );

  test("deletes the records of a push that was still running", async () => {
    const owner = await createOwner(backend);
    const tableLock = await lockTable(backend, "past_revisions");
    const push = startRequest(postSync(owner, { changes: [buildReading(0, 50)] }).expect(200));
    await waitForBlockedQueries(backend, 1);
    const deletion = startRequest(owner.client.delete(owner.householdPath).expect(204));
    await waitForBlockedQueries(backend, 2);
    await Promise.all([tableLock.commit(), push, deletion]);
    expect(await backend.database("records").where({ household_id: owner.householdId })).toEqual(
      [],
    );
  });

  test("keeps the records of other households", async () => {
    const owner = await createOwner(backend);
    const otherOwner = await createOwner(backend);
    await owner.client.delete(owner.householdPath).expect(204);
    expect((await pullAllPages(otherOwner)).records).toEqual([otherOwner.settings]);
  });
});
