import { randomUUID } from "node:crypto";
import { buildSettings } from "@hopperwise/core/test/builders.js";
import supertest from "supertest";
import { createFakeReceipt } from "@hopperwise/dev/fakes/fakeReceipt.js";

export const createEmailAddress = () => `${randomUUID()}@example.com`;

export const createAnonymousClient = (backend) => supertest(backend.url);

export async function requestLoginCode(backend, email) {
  await createAnonymousClient(backend).post("/auth/request").send({ email }).expect(204);
  return backend.waitForLoginCode(email);
}

export function verifyLoginCode(backend, email, code) {
  return createAnonymousClient(backend).post("/auth/verify").send({ email, code });
}

/** Returns the user, with a supertest `client` that sends the session's bearer token. */
export async function signIn(backend, email = createEmailAddress()) {
  const code = await requestLoginCode(backend, email);
  const { body } = await verifyLoginCode(backend, email, code).expect(200);
  const client = supertest.agent(backend.url).auth(body.token, { type: "bearer" });
  return { ...body.user, token: body.token, client };
}

export function buildPurchase(userId) {
  return { store: "appStore", receipt: createFakeReceipt({ userId, purchaseId: randomUUID() }) };
}

/** Returns a new user who owns a household without Pro. */
export async function createOwnerWithoutPro(backend) {
  const user = await signIn(backend);
  const settings = buildSettings();
  const { body } = await user.client
    .post("/households")
    .send({ changes: [settings] })
    .expect(201);
  const householdId = body.household.id;
  return {
    ...user,
    householdId,
    householdPath: `/households/${householdId}`,
    invite: body.invite,
    settings: { ...settings, householdId },
  };
}

export function activatePro(owner, purchase = buildPurchase(owner.id)) {
  return owner.client.post(`${owner.householdPath}/pro`).send(purchase);
}

export async function createOwner(backend) {
  const owner = await createOwnerWithoutPro(backend);
  const purchase = buildPurchase(owner.id);
  await activatePro(owner, purchase).expect(200);
  return { ...owner, purchase };
}

export async function createInvite(owner) {
  const { body } = await owner.client.post(`${owner.householdPath}/invites`).expect(201);
  return body.invite;
}

export function joinHousehold(user, code) {
  return user.client.post("/households/join").send({ code });
}

export async function createMember(backend, owner) {
  const user = await signIn(backend);
  await joinHousehold(user, (await createInvite(owner)).code).expect(200);
  return user;
}

export function removeMember(owner, member) {
  return owner.client.delete(`${owner.householdPath}/members/${member.id}`);
}

export async function getHousehold(user) {
  const { body } = await user.client.get("/me").expect(200);
  return body.household;
}

export function postSync(user, { since = null, changes = [] } = {}) {
  return user.client.post("/sync").send({ since, changes });
}

export async function syncRecords(user, body) {
  return (await postSync(user, body).expect(200)).body;
}

/** Follows `hasMore` from `since` and returns every record with the final cursor. */
export async function pullAllPages(user, since = null) {
  const records = [];
  let page = { cursor: since, hasMore: true };
  while (page.hasMore) {
    page = await syncRecords(user, { since: page.cursor });
    records.push(...page.changes);
  }
  return { records, cursor: page.cursor };
}

export async function findServerRecord(user, recordId) {
  const { records } = await pullAllPages(user);
  return records.find((record) => record.id === recordId);
}

/** Returns, for example, "403 notMember" for an error and "204" for a success. */
export function formatOutcome({ status, body }) {
  return status < 400 ? String(status) : `${status} ${body.code}`;
}
