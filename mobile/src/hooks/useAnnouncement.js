import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Props of a View that TalkBack reads when it changes. A collapsed View has no native node. */
export const LIVE_REGION_PROPS = { "aria-live": "polite", collapsable: false };

/** Reads `message` with VoiceOver. Live regions, which do this on Android, do not exist on iOS. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (!message || Platform.OS !== "ios") return;
    // Without `queue`, each error of a form would interrupt the one before it.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
