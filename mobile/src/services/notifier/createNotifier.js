import * as Notifications from "expo-notifications";
import { ANDROID_CHANNEL_ID, getPermission, requestPermission } from "./permission.js";

// iOS truncates a trigger to whole seconds and rejects one that is not in the future.
const MIN_TRIGGER_DELAY_MS = 2_000;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function schedule(key, fireAt, { title, body }) {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { key } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(new Date(fireAt).getTime(), Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

// Android 12 and later can deliver an alarm an hour after its time. A new plan holds only future
// alerts, so cancelling an overdue notification would lose it. iOS reports no "date" triggers.
function isOverdue({ trigger }) {
  return trigger.type === "date" && trigger.value <= Date.now();
}

/** Cancels every notification whose time has not come. */
async function cancelAll() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  await Promise.all(
    requests
      .filter((request) => !isOverdue(request))
      .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
}

function subscribeToTaps(listener) {
  let handledIdentifier = null;

  // The tap that starts the app can arrive both as the last response and as an event.
  function handleResponse({ notification: { request } }) {
    Notifications.clearLastNotificationResponse();
    if (request.identifier === handledIdentifier) return;
    handledIdentifier = request.identifier;
    listener(request.content.data.key);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const coldStartResponse = Notifications.getLastNotificationResponse();
  if (coldStartResponse) handleResponse(coldStartResponse);
  return () => subscription.remove();
}

/** Schedules local notifications. It never requests a push token. */
export function createNotifier() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission,
    requestPermission,
    schedule,
    cancelAll,
    subscribeToTaps,
  };
}
