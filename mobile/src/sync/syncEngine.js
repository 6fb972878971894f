import { SMALL_BATCH_SIZE, SYNC_BATCH_SIZE } from "@hopperwise/core";
import { createStore } from "zustand/vanilla";
import { createTaskQueue } from "../storage/taskQueue.js";
import { computeRetryDelayMs } from "./backoff.js";
import { exchangeRecords } from "./exchangeRecords.js";
import { markRejectedPending } from "./mergeSyncResponse.js";
import { resumePurchase } from "./proActivation.js";

export const POLL_INTERVAL_MS = 15_000;

/** Decides when to sync. It makes no request while the device has no household or purchase. */
export function createSyncEngine({ recordStore, services }) {
  const { api, appState, clock, network } = services;
  const store = createStore(() => ({ hasLastSyncFailed: false, lastSyncedAt: null }));
  const enqueueSync = createTaskQueue();
  const enqueuePurchaseTask = createTaskQueue();
  let queuedSync = null;
  let purchaseTaskCount = 0;
  let unsubscribeFunctions = [];
  let timer = null;
  let failureCount = 0;
  let isRateLimited = false;

  const isStarted = () => unsubscribeFunctions.length > 0;
  const isLinkActive = () => recordStore.getState().householdLink?.status === "active";
  const hasPurchaseIntent = () => recordStore.getState().purchaseIntent !== null;
  // A pending payment can settle while the app is open.
  const shouldPoll = () => appState.isActive() && (isLinkActive() || hasPurchaseIntent());

  function scheduleSync(delayMs) {
    if (isStarted()) timer = setTimeout(syncNow, delayMs);
  }

  /** Runs purchase tasks one at a time, so that a purchase in progress is not also resumed. */
  async function runPurchaseTask(task) {
    purchaseTaskCount += 1;
    try {
      return await enqueuePurchaseTask(task);
    } finally {
      purchaseTaskCount -= 1;
    }
  }

  async function runSync() {
    queuedSync = null;
    isRateLimited = false;
    clearTimeout(timer);
    // On a slow connection, a full batch would time out on every retry.
    const batchSize = failureCount > 0 ? SMALL_BATCH_SIZE : SYNC_BATCH_SIZE;
    try {
      const isSynced = await exchangeRecords({ recordStore, api, batchSize });
      if (isSynced) store.setState({ lastSyncedAt: clock.getNow() });
      if (purchaseTaskCount === 0) {
        await runPurchaseTask(() => resumePurchase({ recordStore, services }));
      }
      failureCount = 0;
      if (shouldPoll()) scheduleSync(POLL_INTERVAL_MS);
    } catch (error) {
      failureCount += 1;
      isRateLimited = error.status === 429;
      scheduleSync(Math.max(computeRetryDelayMs(failureCount), error.retryAfterMs ?? 0));
    }
    store.setState({ hasLastSyncFailed: failureCount > 0 });
  }

  /**
   * Resolves when a sync that began after this call has ended. It never rejects: the outcome is in
   * `store`. The record store must be loaded; `start` is not required.
   */
  function syncNow() {
    queuedSync ??= enqueueSync(runSync);
    return queuedSync;
  }

  /** The sync that the user asks for. It also sends the rejected records again. */
  async function retrySync() {
    const { rejectedCount, runTransaction } = recordStore.getState();
    if (rejectedCount > 0) {
      await runTransaction(({ entriesById }) => ({ entries: markRejectedPending(entriesById) }));
    }
    await syncNow();
  }

  function requestSync() {
    if (!isRateLimited) syncNow();
  }

  function handleRecordStoreChange(state, previousState) {
    const hasLoaded = state.status !== previousState.status;
    const hasNewLink = state.householdLink?.linkId !== previousState.householdLink?.linkId;
    const hasNewChanges = isLinkActive() && state.pendingCount > previousState.pendingCount;
    if (hasLoaded || hasNewLink || hasNewChanges) requestSync();
  }

  function start() {
    if (isStarted()) return;
    unsubscribeFunctions = [
      recordStore.subscribe(handleRecordStoreChange),
      network.subscribe((isOnline) => isOnline && requestSync()),
      appState.subscribe((isActive) => isActive && requestSync()),
    ];
    syncNow();
  }

  function stop() {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    unsubscribeFunctions = [];
    clearTimeout(timer);
  }

  return { store, start, stop, syncNow, retrySync, runPurchaseTask };
}
