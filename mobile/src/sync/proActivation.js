import { listRecords, MS_PER_DAY, SMALL_BATCH_SIZE } from "@hopperwise/core";
import { fetchAccount } from "./account.js";
import { applyAccount, buildHouseholdLink } from "./householdLink.js";
import { markAllPending } from "./mergeSyncResponse.js";

// A payment that awaits approval or settlement can complete days after the purchase sheet closes.
const PURCHASE_INTENT_LIFETIME_MS = 7 * MS_PER_DAY;

// Sending the same receipt again cannot succeed after these.
const REFUSAL_CODES = ["receiptInvalid", "purchaseInUse", "ownerOnly", "invalidRequest"];

/** A purchase intent `{ userId, startedAt, householdId? }` marks an unfinished purchase. */
export function savePurchaseIntent(recordStore, purchaseIntent) {
  return recordStore.getState().runTransaction(() => ({ purchaseIntent }));
}

// Such a household has never synced, so it holds only a copy of one device's first batch.
const hasNeverHadPro = (household) => household.proExpiresAt === null;

async function findOrCreateHousehold({ recordStore, services: { api } }, existingHousehold) {
  if (existingHousehold && !hasNeverHadPro(existingHousehold)) return existingHousehold;
  if (existingHousehold) await api.deleteHousehold(existingHousehold.id);
  const { dataset, purchaseIntent } = recordStore.getState();
  // Sync uploads the rest, so a slow connection cannot keep a paid purchase from activating.
  const changes = listRecords(dataset).slice(0, SMALL_BATCH_SIZE);
  const { household } = await api.createHousehold({ changes });
  await savePurchaseIntent(recordStore, { ...purchaseIntent, householdId: household.id });
  return household;
}

async function sendReceipt({ recordStore, services: { api } }, household, purchase) {
  try {
    return (await api.activatePro(household.id, purchase)).household;
  } catch (error) {
    if (REFUSAL_CODES.includes(error.code)) {
      if (hasNeverHadPro(household)) await api.deleteHousehold(household.id);
      await savePurchaseIntent(recordStore, null);
    }
    throw error;
  }
}

function linkActivatedHousehold({ recordStore, services }, account) {
  const { purchaseIntent, runTransaction } = recordStore.getState();
  const linkId = services.idGenerator.createId();
  return runTransaction(({ entriesById, householdLink }) => {
    const changes = { purchaseIntent: null };
    if (householdLink?.householdId === account.household.id) {
      changes.householdLink = { ...applyAccount(householdLink, account), linkId };
    } else if (purchaseIntent?.householdId === account.household.id) {
      changes.householdLink = buildHouseholdLink(account, linkId);
      changes.entries = markAllPending(entriesById);
    }
    return changes;
  });
}

/**
 * Activates Pro for the account's household, which it first creates from the device's data if there
 * is none. Every step can be repeated after an interruption. A household that was created on
 * another device is renewed but not linked, because linking would merge two sets of data.
 */
export async function activateHousehold(context, purchase) {
  const { user, household: existingHousehold } = await context.services.api.getAccount();
  const household = await findOrCreateHousehold(context, existingHousehold);
  const account = { user, household: await sendReceipt(context, household, purchase) };
  await linkActivatedHousehold(context, account);
  return account;
}

/** Completes an interrupted purchase. Without a purchase intent it calls no service. */
export async function resumePurchase(context) {
  const { recordStore, services } = context;
  const { purchaseIntent } = recordStore.getState();
  if (!purchaseIntent || !(await services.tokenStore.getToken())) return;

  const { purchase } = await services.billing.getStatus();
  if (purchase) {
    const account = await fetchAccount(services);
    if (account?.user.id === purchaseIntent.userId) await activateHousehold(context, purchase);
    return;
  }
  const intentAgeMs = services.clock.getNow() - new Date(purchaseIntent.startedAt);
  if (intentAgeMs > PURCHASE_INTENT_LIFETIME_MS) await savePurchaseIntent(recordStore, null);
}
