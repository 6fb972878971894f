import "../test/mockNotificationModules.js";
import * as Notifications from "expo-notifications";
import { createNotifier } from "./createNotifier.js";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = new Date("2027-01-04T12:00:00Z");
const TEXT = { title: "Refill soon", body: "2 days left" };
const responseListeners = new Set();

/** As the native module does, stores the response and then emits it. */
function emitResponse(key, identifier = "os-1") {
  const response = { notification: { request: { identifier, content: { data: { key } } } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  responseListeners.forEach((listener) => listener(response));
}

function subscribeToTaps() {
  const tappedKeys = [];
  const unsubscribe = createNotifier().subscribeToTaps((key) => tappedKeys.push(key));
  return { tappedKeys, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.resetAllMocks();
  responseListeners.clear();
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });
});

test("schedule passes a date trigger on the alerts channel and the key", async () => {
  const fireAt = new Date("2027-01-05T08:00:00Z");

  await createNotifier().schedule("hopperSoon", fireAt, TEXT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { ...TEXT, sound: true, data: { key: "hopperSoon" } },
    trigger: { type: "date", date: fireAt.getTime(), channelId: "alerts" },
  });
});

test("schedule returns the operating system's identifier", async () => {
  Notifications.scheduleNotificationAsync.mockResolvedValue("os-7");

  expect(await createNotifier().schedule("hopperSoon", NOW, TEXT)).toBe("os-7");
});

test("schedule moves a fireAt that has just passed into the future", async () => {
  await createNotifier().schedule("hopperSoon", NOW, TEXT);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.date - NOW).toBeGreaterThan(1_000);
});

test.each([
  ["Android", { type: "date", value: NOW.getTime() + 60_000 }],
  ["iOS", { type: "timeInterval", seconds: 60 }],
])("cancelAll cancels a future notification with an %s trigger", async (_platform, trigger) => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "os-1", trigger },
  ]);

  await createNotifier().cancelAll();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("os-1");
});

test("cancelAll keeps an overdue notification that Android has not delivered yet", async () => {
  const trigger = { type: "date", value: NOW.getTime() - 60_000 };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "os-1", trigger },
  ]);

  await createNotifier().cancelAll();

  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test("a notification is shown while the app is in the foreground", async () => {
  createNotifier();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe("subscribeToTaps", () => {
  test("reports each tapped notification, also when two have the same key", () => {
    const { tappedKeys } = subscribeToTaps();

    emitResponse("orderNow", "os-1");
    emitResponse("orderNow", "os-2");

    expect(tappedKeys).toEqual(["orderNow", "orderNow"]);
  });

  test("reports the tap that started the app", () => {
    emitResponse("orderNow");

    expect(subscribeToTaps().tappedKeys).toEqual(["orderNow"]);
  });

  test("reports a cold-start tap once when it also arrives as an event", () => {
    emitResponse("orderNow");
    const { tappedKeys } = subscribeToTaps();

    emitResponse("orderNow");

    expect(tappedKeys).toEqual(["orderNow"]);
  });

  test("does not repeat a handled tap for the next subscriber", () => {
    const { unsubscribe } = subscribeToTaps();
    emitResponse("orderNow");
    unsubscribe();

    expect(subscribeToTaps().tappedKeys).toEqual([]);
  });

  test("reports nothing after unsubscribing", () => {
    const { tappedKeys, unsubscribe } = subscribeToTaps();
    unsubscribe();

    emitResponse("orderNow");

    expect(tappedKeys).toEqual([]);
  });
});
