import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

export const ANDROID_CHANNEL_ID = "alerts";

function createAndroidChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Hopperwise",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getAndroidPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") {
    // Creating an existing channel keeps the user's choice, which may be to block it.
    const { importance } = await createAndroidChannel();
    return importance === Notifications.AndroidImportance.NONE ? "denied" : "granted";
  }
  // Android 13 reports "denied" with canAskAgain both before the first prompt and after one
  // refusal. The channel exists only after a prompt or a grant, which distinguishes the two.
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return canAskAgain && !channel ? "undetermined" : "denied";
}

// The top-level status is "undetermined" for a provisional authorization, so read ios.status.
async function getIosPermission() {
  const { ios } = await Notifications.getPermissionsAsync();
  if (ios.status === Notifications.IosAuthorizationStatus.NOT_DETERMINED) return "undetermined";
  return ios.status === Notifications.IosAuthorizationStatus.DENIED ? "denied" : "granted";
}

export function getPermission() {
  return Platform.OS === "android" ? getAndroidPermission() : getIosPermission();
}

export async function requestPermission() {
  // Android shows its prompt only when the app has a channel.
  if (Platform.OS === "android") await createAndroidChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}
