import { MS_PER_DAY } from "@hopperwise/core";
import { beforeEach, expect, test, vi } from "vitest";
import { activatePro, createOwner, getHousehold } from "../../test/apiClient.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";
import { addMilliseconds, MS_PER_HOUR, MS_PER_MINUTE } from "../utils/time.js";
import { refreshDueSubscriptions } from "./refreshDueSubscriptions.js";

const backend = setUpTestBackend();
const fetchPurchase = vi.fn();
let owner;

beforeEach(async () => {
  fetchPurchase.mockReset();
  await backend.database("households").delete();
  owner = await createOwner(backend);
});

function setStorePurchase({ remainingMs = 30 * MS_PER_DAY, ...overrides } = {}) {
  const expiresAt = addMilliseconds(backend.clock.getNow(), remainingMs);
  fetchPurchase.mockResolvedValue({ isEntitled: true, expiresAt, ...overrides });
  return expiresAt;
}

function runTaskAfter(delayMs, signal) {
  backend.clock.advance(delayMs);
  return refreshDueSubscriptions({ ...backend, receiptVerifier: { fetchPurchase } }, signal);
}

const isProActive = async () => (await getHousehold(owner)).proActive;

test("does not query the store within a day of the last check", async () => {
  await runTaskAfter(23 * MS_PER_HOUR);
  expect(fetchPurchase).not.toHaveBeenCalled();
});

test("stores the expiry of a renewal", async () => {
  const proExpiresAt = setStorePurchase().toISOString();
  await runTaskAfter(MS_PER_DAY);
  expect(await getHousehold(owner)).toMatchObject({ proActive: true, proExpiresAt });
});

test("ends Pro within a day of a refund", async () => {
  setStorePurchase({ isEntitled: false });
  await runTaskAfter(MS_PER_DAY);
  expect(await isProActive()).toBe(false);
});

test("ends Pro when the store returns no purchase", async () => {
  fetchPurchase.mockResolvedValue(null);
  await runTaskAfter(MS_PER_DAY);
  expect(await isProActive()).toBe(false);
});

test("keeps the expiry when the store returns no purchase", async () => {
  const { proExpiresAt } = await getHousehold(owner);
  fetchPurchase.mockResolvedValue(null);
  await runTaskAfter(MS_PER_DAY);
  expect(await getHousehold(owner)).toMatchObject({ proExpiresAt });
});

test("ends Pro at an expiry that precedes the next daily check", async () => {
  setStorePurchase({ remainingMs: MS_PER_DAY + MS_PER_HOUR });
  await runTaskAfter(MS_PER_DAY);
  expect(await isProActive()).toBe(true);
  await runTaskAfter(MS_PER_HOUR);
  expect(await isProActive()).toBe(false);
});

test("keeps Pro at its expiry while the store has not yet processed the renewal", async () => {
  setStorePurchase({ isRenewable: true, remainingMs: MS_PER_DAY });
  await runTaskAfter(MS_PER_DAY);
  expect(await isProActive()).toBe(true);
});

test("ends Pro when the renewal is a day overdue", async () => {
  setStorePurchase({ isRenewable: true, remainingMs: MS_PER_DAY });
  await runTaskAfter(2 * MS_PER_DAY);
  expect(await isProActive()).toBe(false);
});

test("does not overwrite a renewal that the owner sends during the check", async () => {
  fetchPurchase.mockImplementation(async () => {
    const expiredPurchase = { isEntitled: false, expiresAt: backend.clock.getNow() };
    backend.receiptVerifier.renewPurchase(owner.purchase.receipt);
    await activatePro(owner, owner.purchase).expect(200);
    return expiredPurchase;
  });
  await backend.expirePro(owner.householdId);
  await runTaskAfter(MS_PER_DAY);
  expect(await isProActive()).toBe(true);
});

test.each([
  ["an hour of a late renewal", MS_PER_DAY, MS_PER_HOUR],
  ["a day of a renewal after a long lapse", 20 * MS_PER_DAY, MS_PER_DAY],
])("restores Pro within %s", async (description, lapseCheckDelayMs, renewalCheckDelayMs) => {
  setStorePurchase({ remainingMs: MS_PER_DAY });
  await runTaskAfter(lapseCheckDelayMs);
  expect(await isProActive()).toBe(false);
  setStorePurchase();
  await runTaskAfter(renewalCheckDelayMs);
  expect(await isProActive()).toBe(true);
});

test("keeps Pro past its expiry during a store outage", async () => {
  fetchPurchase.mockRejectedValue(new Error("Store outage"));
  await runTaskAfter(400 * MS_PER_DAY);
  expect(await backend.database("households").pluck("pro_active")).toEqual([true]);
});

test("repeats a failed check after 15 minutes", async () => {
  fetchPurchase.mockRejectedValue(new Error("Store outage"));
  await runTaskAfter(MS_PER_DAY);
  await runTaskAfter(15 * MS_PER_MINUTE);
  expect(fetchPurchase).toHaveBeenCalledTimes(2);
});

test("continues with other households after a failed check", async () => {
  await createOwner(backend);
  fetchPurchase.mockRejectedValue(new Error("Store outage"));
  await runTaskAfter(MS_PER_DAY);
  expect(fetchPurchase).toHaveBeenCalledTimes(2);
});

test("concurrent instances check a subscription once", async () => {
  setStorePurchase();
  await Promise.all([runTaskAfter(MS_PER_DAY), runTaskAfter(0), runTaskAfter(0)]);
  expect(fetchPurchase).toHaveBeenCalledOnce();
});

test("checks nothing once its signal is aborted", async () => {
  await runTaskAfter(MS_PER_DAY, AbortSignal.abort());
  expect(fetchPurchase).not.toHaveBeenCalled();
});
