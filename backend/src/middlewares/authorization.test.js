import { buildSettings } from "@hopperwise/core/test/builders.js";
import { beforeAll, describe, expect, test } from "vitest";
import {
  buildPurchase,
  createAnonymousClient,
  createInvite,
  createMember,
  createOwner,
  formatOutcome,
  removeMember,
} from "../../test/apiClient.js";
import { lockTable, startRequest, waitForBlockedQueries } from "../../test/concurrency.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";

const OWNER_ROUTES = [
  "POST /households/:id/invites",
  "POST /households/:id/pro",
  "DELETE /households/:id/members/:userId",
  "DELETE /households/:id",
];
const HOUSEHOLD_ROUTES = [
  ...OWNER_ROUTES,
  "GET /households/:id",
  "POST /households/:id/leave",
  "POST /sync",
];
const ACCOUNT_ROUTES = [
  "GET /me",
  "PATCH /me",
  "DELETE /me",
  "POST /auth/logout",
  "POST /households",
  "POST /households/join",
];
const AUTHENTICATED_ROUTES = [...ACCOUNT_ROUTES, ...HOUSEHOLD_ROUTES];

const backend = setUpTestBackend();
let owner;
let member;

beforeAll(async () => {
  owner = await createOwner(backend);
  member = await createMember(backend, owner);
});

/** Sends a well-formed request that names the household of `owner` wherever the route can. */
function sendRequest(client, route, inviteCode = owner.invite.code) {
  const bodyByRoute = {
    "PATCH /me": { displayName: "Upstairs" },
    "POST /households": { changes: [buildSettings({ householdId: owner.householdId })] },
    "POST /households/join": { code: inviteCode },
    "POST /households/:id/pro": buildPurchase(owner.id),
    "POST /sync": { since: null, changes: [owner.settings] },
  };
  const [method, pathPattern] = route.split(" ");
  const path = pathPattern.replace(":id", owner.householdId).replace(":userId", member.id);
  return client[method.toLowerCase()](path).send(bodyByRoute[route]);
}

async function createOtherHouseholdMember() {
  return createMember(backend, await createOwner(backend));
}

async function createRemovedMember() {
  const removedMember = await createMember(backend, owner);
  await removeMember(owner, removedMember).expect(204);
  return removedMember;
}

test.each(AUTHENTICATED_ROUTES)("%s returns 401 without a token", async (route) => {
  const response = await sendRequest(createAnonymousClient(backend), route);
  expect(formatOutcome(response)).toBe("401 unauthorized");
});

test.each(AUTHENTICATED_ROUTES)("%s returns 401 for an unknown token", async (route) => {
  const request = sendRequest(createAnonymousClient(backend), route);
  expect(formatOutcome(await request.auth("unknown", { type: "bearer" }))).toBe("401 unauthorized");
});

test.each(OWNER_ROUTES)("%s returns ownerOnly to a member", async (route) => {
  expect(formatOutcome(await sendRequest(member.client, route))).toBe("403 ownerOnly");
});

describe.each([
  ["another household's member", createOtherHouseholdMember],
  ["a removed member", createRemovedMember],
])("%s", (description, createNonMember) => {
  test.each(HOUSEHOLD_ROUTES)("gets notMember from %s", async (route) => {
    const { client } = await createNonMember();
    expect(formatOutcome(await sendRequest(client, route))).toBe("403 notMember");
  });

  test.each(ACCOUNT_ROUTES)("neither reads nor changes the household through %s", async (route) => {
    const invite = await createInvite(owner);
    const { client } = await createNonMember();
    const { body: expectedBody } = await owner.client.get(owner.householdPath).expect(200);
    const response = await sendRequest(client, route, invite.code);
    expect(response.status).toBeLessThan(500);
    expect(response.text).not.toContain(owner.householdId);
    expect((await owner.client.get(owner.householdPath)).body).toEqual(expectedBody);
  });
});

test("a push is refused if its sender is removed while it awaits the household lock", async () => {
  const removedMember = await createMember(backend, owner);
  const tableLock = await lockTable(backend, "invites");
  const removal = startRequest(removeMember(owner, removedMember).expect(204));
  await waitForBlockedQueries(backend, 1);
  const push = startRequest(sendRequest(removedMember.client, "POST /sync"));
  await waitForBlockedQueries(backend, 2);
  await Promise.all([tableLock.commit(), removal]);
  expect(formatOutcome(await push)).toBe("403 notMember");
});
