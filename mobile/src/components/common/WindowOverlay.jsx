import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/** Shows `children` above sheets, which iOS presents outside the app's root view. */
export function WindowOverlay({ children }) {
  if (Platform.OS !== "ios") return children;
  // By default, the overlay hides the rest of the app from VoiceOver.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
