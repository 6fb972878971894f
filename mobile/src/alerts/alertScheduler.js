import { planAlerts } from "@hopperwise/core";
import { createStore } from "zustand/vanilla";
import { createLocalization } from "../localization/localization.js";
import { createTaskQueue } from "../storage/taskQueue.js";
import { createAlertFormatter } from "./alertText.js";

export const SCHEDULED_ALERTS_KEY = "hopperwise:scheduledAlerts";

/** Keeps the operating system's pending notifications equal to the alert plan. */
export function createAlertScheduler({ recordStore, services }) {
  const { appState, clock, deviceLocale, keyValueStorage, notifier } = services;
  const enqueueTask = createTaskQueue();
  let queuedRun = null;

  const store = createStore(() => ({
    /** "granted", "denied" or "undetermined"; null until the first run. */
    permission: null,
    /** `{ key, kind, fireAt, osId, title }` of each pending notification, earliest first. */
    scheduledAlerts: [],
    /** True if the latest run failed. The next change or foreground event runs it again. */
    hasFailed: false,
  }));

  function buildNotifications({ dataset, preferences }) {
    const localization = createLocalization(preferences.language, deviceLocale.getLocale());
    const formatAlert = createAlertFormatter(localization, dataset.settings);
    return planAlerts(dataset, clock.getNow()).map((alert) => ({
      ...alert,
      text: formatAlert(alert),
    }));
  }

  async function replaceNotifications() {
    const state = recordStore.getState();
    // While the data is unreadable, the notifications that are already pending stay in place.
    if (!state.dataset.settings) return;

    const permission = await notifier.getPermission();
    const notifications = permission === "granted" ? buildNotifications(state) : [];
    const scheduledAlerts = [];
    await notifier.cancelAll();
    for (const { key, kind, fireAt, text } of notifications) {
      const osId = await notifier.schedule(key, fireAt, text);
      scheduledAlerts.push({ key, kind, fireAt: fireAt.toISOString(), osId, title: text.title });
    }
    store.setState({ permission, scheduledAlerts, hasFailed: false });
    await keyValueStorage.setItem(SCHEDULED_ALERTS_KEY, JSON.stringify(scheduledAlerts));
  }

  /** Runs never interleave, and requests that arrive during a run share one further run. */
  function rescheduleAlerts() {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return replaceNotifications().catch(() => store.setState({ hasFailed: true }));
    });
    return queuedRun;
  }

  /** Reschedules now, after every change and on foreground, until the returned function is called. */
  function startScheduling() {
    const subscriptions = [
      recordStore.subscribe(({ dataset, preferences }, previous) => {
        if (dataset !== previous.dataset || preferences !== previous.preferences) {
          rescheduleAlerts();
        }
      }),
      appState.subscribe((isActive) => {
        if (isActive) rescheduleAlerts();
      }),
    ];
    rescheduleAlerts();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  async function requestPermission() {
    await notifier.requestPermission();
    await rescheduleAlerts();
  }

  return { store, startScheduling, rescheduleAlerts, requestPermission };
}
