import "../test/mockNotificationModules.js";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { getPermission, requestPermission } from "./permission.js";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

// The responses follow ExpoNotificationsPermissionsRequester.swift in expo-notifications.
describe("on iOS", () => {
  function mockAuthorization(authorization, status) {
    const ios = { status: Notifications.IosAuthorizationStatus[authorization] };
    Notifications.getPermissionsAsync.mockResolvedValue({ status, ios });
  }

  beforeEach(() => jest.replaceProperty(Platform, "OS", "ios"));

  test.each([
    ["NOT_DETERMINED", "undetermined", "undetermined"],
    ["DENIED", "denied", "denied"],
    ["AUTHORIZED", "granted", "granted"],
    ["PROVISIONAL", "undetermined", "granted"],
  ])("getPermission maps %s with status %s to %s", async (authorization, status, expected) => {
    mockAuthorization(authorization, status);

    expect(await getPermission()).toBe(expected);
  });

  test("requestPermission asks for alerts and sound, and not for badges", async () => {
    mockAuthorization("AUTHORIZED", "granted");

    await requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

// The responses follow NotificationPermissionsModule.kt in expo-notifications.
describe("on Android", () => {
  let channel;

  function mockPermission(status, { canAskAgain = true } = {}) {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    channel = null;
    Notifications.getNotificationChannelAsync.mockImplementation(async () => channel);
    Notifications.setNotificationChannelAsync.mockImplementation(async (id, options) => {
      channel ??= { id, ...options };
      return channel;
    });
  });

  test("getPermission returns undetermined before the first prompt", async () => {
    mockPermission("denied");

    expect(await getPermission()).toBe("undetermined");
  });

  test("getPermission returns denied after one refusal", async () => {
    mockPermission("denied");
    await requestPermission();

    expect(await getPermission()).toBe("denied");
  });

  test("getPermission returns denied when the system shows no prompt", async () => {
    mockPermission("denied", { canAskAgain: false });

    expect(await getPermission()).toBe("denied");
  });

  test("getPermission returns denied when the user blocked the channel", async () => {
    mockPermission("granted");
    channel = { id: "alerts", importance: Notifications.AndroidImportance.NONE };

    expect(await getPermission()).toBe("denied");
  });

  test("getPermission creates the channel when permission was granted without a prompt", async () => {
    mockPermission("granted");

    await getPermission();

    expect(channel).toMatchObject({
      id: "alerts",
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  test("requestPermission creates the channel before it prompts", async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      mockPermission(channel ? "granted" : "denied");
    });

    expect(await requestPermission()).toBe("granted");
  });
});
