import { randomUUID } from "node:crypto";
import { MS_PER_DAY } from "@hopperwise/core";
import { afterEach, describe, expect, test, vi } from "vitest";
import {
  activatePro,
  buildPurchase,
  createOwner,
  createOwnerWithoutPro,
  formatOutcome,
  getHousehold,
  signIn,
} from "../../test/apiClient.js";
import {
  countOutcomes,
  lockHouseholdRow,
  startRequest,
  waitForBlockedQueries,
} from "../../test/concurrency.js";
import { startInstance } from "../../test/servers.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { createReceiptVerifier } from "../stores/receiptVerifier.js";
import { addMilliseconds } from "../utils/time.js";

const backend = setUpTestBackend();

afterEach(() => vi.restoreAllMocks());

/** Sends a receipt that the store describes as an active purchase by `owner` with `overrides`. */
function activateWithPurchase(owner, { store = "playStore", ...overrides }) {
  vi.spyOn(backend.receiptVerifier, "verifyReceipt").mockResolvedValueOnce({
    purchaseId: randomUUID(),
    accountId: owner.id,
    isEntitled: true,
    expiresAt: addMilliseconds(backend.clock.getNow(), MS_PER_DAY),
    ...overrides,
  });
  return activatePro(owner, { store, receipt: "receipt" });
}

test("a valid receipt activates Pro until the store's expiry", async () => {
  const proExpiresAt = "2150-01-01T00:00:00.000Z";
  const owner = await createOwnerWithoutPro(backend);
  const { body } = await activateWithPurchase(owner, { expiresAt: new Date(proExpiresAt) });
  expect(body.household).toMatchObject({ id: owner.householdId, proActive: true, proExpiresAt });
});

test("sending the same receipt again succeeds", async () => {
  const owner = await createOwner(backend);
  expect(formatOutcome(await activatePro(owner, owner.purchase))).toBe("200");
});

test.each([
  ["is not entitled", { isEntitled: false }],
  ["has expired", { expiresAt: new Date(0) }],
  ["has no account in the App Store", { store: "appStore", accountId: null }],
  ["has an account that is not a user id", { accountId: "7" }],
])("a purchase that %s is refused", async (description, overrides) => {
  const response = await activateWithPurchase(await createOwnerWithoutPro(backend), overrides);
  expect(formatOutcome(response)).toBe("402 receiptInvalid");
});

test("a resubscription inside Google Play, which has no account, is accepted", async () => {
  const owner = await createOwnerWithoutPro(backend);
  expect(formatOutcome(await activateWithPurchase(owner, { accountId: null }))).toBe("200");
});

test("an unknown receipt does not change an active household", async () => {
  const owner = await createOwner(backend);
  const expectedHousehold = await getHousehold(owner);
  await activatePro(owner, { store: "appStore", receipt: "unknown" }).expect(402);
  expect(await getHousehold(owner)).toEqual(expectedHousehold);
});

test("a purchase of another user is refused", async () => {
  const purchase = buildPurchase((await signIn(backend)).id);
  const response = await activatePro(await createOwnerWithoutPro(backend), purchase);
  expect(formatOutcome(response)).toBe("409 purchaseInUse");
});

test("a purchase of a deleted account is accepted", async () => {
  const { client, purchase } = await createOwner(backend);
  await client.delete("/me").expect(204);
  const response = await activatePro(await createOwnerWithoutPro(backend), purchase);
  expect(formatOutcome(response)).toBe("200");
});

test("concurrent activations attach a purchase to one household", async () => {
  const purchase = buildPurchase(randomUUID());
  const owners = [await createOwnerWithoutPro(backend), await createOwnerWithoutPro(backend)];
  const outcomes = await countOutcomes(owners.map((owner) => activatePro(owner, purchase)));
  expect(outcomes).toEqual({ 200: 1, "409 purchaseInUse": 1 });
});

describe("a purchase that the store has bound to a new account", () => {
  async function resubscribeAsNewOwner() {
    const purchase = { store: "appStore", purchaseId: randomUUID() };
    const formerOwner = await createOwnerWithoutPro(backend);
    const newOwner = await createOwnerWithoutPro(backend);
    await activateWithPurchase(formerOwner, purchase).expect(200);
    await activateWithPurchase(newOwner, purchase);
    return { formerOwner, newOwner };
  }

  test("activates Pro in the new account's household", async () => {
    const { newOwner } = await resubscribeAsNewOwner();
    expect((await getHousehold(newOwner)).proActive).toBe(true);
  });

  test("ends Pro in the former account's household", async () => {
    const { formerOwner } = await resubscribeAsNewOwner();
    expect((await getHousehold(formerOwner)).proActive).toBe(false);
  });

  test("keeps the former household's proExpiresAt, which exempts it from deletion", async () => {
    const { formerOwner } = await resubscribeAsNewOwner();
    expect((await getHousehold(formerOwner)).proExpiresAt).not.toBeNull();
  });
});

test("a replacement purchase ends Pro in the household that has the replaced one", async () => {
  const purchaseId = randomUUID();
  const firstOwner = await createOwnerWithoutPro(backend);
  const secondOwner = await createOwnerWithoutPro(backend);
  await activateWithPurchase(firstOwner, { purchaseId }).expect(200);
  await activateWithPurchase(secondOwner, { replacedPurchaseId: purchaseId }).expect(200);
  expect((await getHousehold(firstOwner)).proActive).toBe(false);
});

test("a replacement purchase keeps Pro in its own household", async () => {
  const purchaseId = randomUUID();
  const owner = await createOwnerWithoutPro(backend);
  await activateWithPurchase(owner, { purchaseId }).expect(200);
  const { body } = await activateWithPurchase(owner, { replacedPurchaseId: purchaseId });
  expect(body.household.proActive).toBe(true);
});

test("an activation does not deadlock with the deletion of the owner's account", async () => {
  const purchaseId = randomUUID();
  const owner = await createOwnerWithoutPro(backend);
  await activateWithPurchase(owner, { purchaseId }).expect(200);
  const rowLock = await lockHouseholdRow(backend, owner.householdId);
  const activation = startRequest(activateWithPurchase(owner, { replacedPurchaseId: purchaseId }));
  await waitForBlockedQueries(backend, 1);
  const deletion = startRequest(owner.client.delete("/me"));
  await waitForBlockedQueries(backend, 2);
  await rowLock.commit();
  expect(await countOutcomes([activation, deletion])).toEqual({ 200: 1, 204: 1 });
});

describe("a backend without store credentials", () => {
  async function createOwnerWithoutStores() {
    const receiptVerifier = createReceiptVerifier({ appStore: null, playStore: null });
    return createOwnerWithoutPro(await startInstance(backend, { receiptVerifier }));
  }

  test("names the missing credentials", async () => {
    const { body } = await activatePro(await createOwnerWithoutStores());
    expect(body).toEqual({
      code: "storeUnavailable",
      message: "appStore credentials are not configured",
    });
  });

  test("does not activate Pro", async () => {
    const owner = await createOwnerWithoutStores();
    await activatePro(owner).expect(503);
    expect((await getHousehold(owner)).proActive).toBe(false);
  });
});
