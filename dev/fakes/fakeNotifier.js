import { createEmitter } from "./emitter.js";

/**
 * Stands in for the operating system's scheduler. It subscribes to `clock` itself, so it also
 * delivers while the app is unmounted. A notification is `{ osId, key, fireAt, title, body }`.
 */
export function createFakeNotifier({ clock, permission: initialPermission = "granted" }) {
  const tapEmitter = createEmitter();
  const calls = [];
  const deliveredNotifications = [];
  let scheduledNotifications = [];
  let permission = initialPermission;
  let promptResult = "granted";
  let coldStartKey = null;

  clock.subscribe(function deliverDueNotifications() {
    const now = clock.getNow();
    const dueNotifications = scheduledNotifications.filter(({ fireAt }) => fireAt <= now);
    scheduledNotifications = scheduledNotifications.filter(({ fireAt }) => fireAt > now);
    if (permission === "granted") deliveredNotifications.push(...dueNotifications);
  });

  return {
    getPermission: async () => permission,
    async requestPermission() {
      calls.push({ method: "requestPermission" });
      if (permission === "undetermined") permission = promptResult;
      return permission;
    },
    async schedule(key, fireAt, { title, body }) {
      const osId = `notification-${calls.length}`;
      const notification = { osId, key, fireAt: new Date(fireAt), title, body };
      calls.push({ method: "schedule", ...notification });
      scheduledNotifications.push(notification);
      scheduledNotifications.sort((first, second) => first.fireAt - second.fireAt);
      return osId;
    },
    async cancelAll() {
      calls.push({ method: "cancelAll" });
      scheduledNotifications = [];
    },
    subscribeToTaps(listener) {
      if (coldStartKey !== null) listener(coldStartKey);
      coldStartKey = null;
      return tapEmitter.subscribe(listener);
    },

    calls,
    getScheduledNotifications: () => [...scheduledNotifications],
    getDeliveredNotifications: () => [...deliveredNotifications],
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    /** Sets what the user answers when the permission is "undetermined" and the app asks. */
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
    /** Without a subscriber this is a cold start: the first subscriber receives `key`. */
    tapNotification(key) {
      if (tapEmitter.hasListeners()) tapEmitter.emit(key);
      else coldStartKey = key;
    },
  };
}
