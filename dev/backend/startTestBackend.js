import { EventEmitter, once } from "node:events";
import { refreshSubscription } from "@hopperwise/backend/src/services/proService.js";
import { createTemporaryDatabase } from "./localDatabase.js";
import { createMemoryLogger } from "./memoryLogger.js";
import { startLocalBackend } from "./startLocalBackend.js";

const HOST = "127.0.0.1";
const EMAIL_TIMEOUT_MS = 20_000;
const HIGH_RATE_LIMIT = { limit: Number.MAX_SAFE_INTEGER, windowMs: 60_000 };

export const HIGH_RATE_LIMITS = { allRoutes: HIGH_RATE_LIMIT, credentialRoutes: HIGH_RATE_LIMIT };

/** Runs at the system clock's rate, from an offset that tests change. */
function createOffsetClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setNow(date) {
      offsetMs = date.getTime() - Date.now();
    },
  };
}

function createInbox() {
  const unreadByAddress = new Map();
  const deliveries = new EventEmitter();
  return {
    addEmail(email) {
      unreadByAddress.set(email.address, email);
      deliveries.emit(email.address);
    },
    /** Resolves to the newest unread email of `address` and marks it as read. */
    async waitForEmail(address) {
      const key = address.trim().toLowerCase();
      if (!unreadByAddress.has(key)) {
        await once(deliveries, key, { signal: AbortSignal.timeout(EMAIL_TIMEOUT_MS) });
      }
      const email = unreadByAddress.get(key);
      unreadByAddress.delete(key);
      return email;
    },
  };
}

/** Changes the household's purchase in the fake store, then runs the backend's own check of it. */
async function changePurchase(dependencies, householdId, applyChange) {
  const subscription = await dependencies
    .database("households")
    .where({ id: householdId })
    .first({ store: "pro_store", purchaseId: "pro_purchase_id", nextCheckAt: "pro_next_check_at" });
  if (!subscription?.purchaseId) throw new Error(`Household ${householdId} has no purchase`);
  applyChange(subscription.purchaseId);
  await refreshSubscription(dependencies, subscription);
}

/** Starts the real app on loopback with its own database, which `stop()` drops. */
export async function startTestBackend({ port = 0 } = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const inbox = createInbox();
  const backend = await startLocalBackend({
    databaseUrl: temporaryDatabase.url,
    port,
    host: HOST,
    clock: createOffsetClock(),
    logger: createMemoryLogger(),
    rateLimits: HIGH_RATE_LIMITS,
    onEmail: inbox.addEmail,
  }).catch(async (error) => {
    await temporaryDatabase.drop();
    throw error;
  });
  const { dependencies } = backend;
  const { expirePurchase, renewPurchase } = dependencies.receiptVerifier;

  return {
    ...dependencies,
    url: `http://${HOST}:${backend.port}`,
    databaseUrl: temporaryDatabase.url,
    waitForEmail: inbox.waitForEmail,
    waitForLoginCode: async (address) => (await inbox.waitForEmail(address)).code,
    expirePro: (householdId) => changePurchase(dependencies, householdId, expirePurchase),
    renewPro: (householdId) => changePurchase(dependencies, householdId, renewPurchase),
    async stop() {
      await backend.stop();
      await temporaryDatabase.drop();
    },
  };
}
