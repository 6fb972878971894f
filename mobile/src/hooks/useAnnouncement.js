import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Reads `message` with VoiceOver. Live regions, which do this on Android, do not exist on iOS. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
