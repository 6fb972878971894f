import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { useAnnouncement } from "./useAnnouncement.js";

test("useAnnouncement queues the message on iOS only", () => {
  renderHook(() => useAnnouncement("Refill saved"));

  const expectedCalls = Platform.select({ ios: [["Refill saved", { queue: true }]], android: [] });
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(expectedCalls);
});
