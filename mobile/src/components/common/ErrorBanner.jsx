import { View } from "react-native";
import { LIVE_REGION_PROPS, useAnnouncement } from "../../hooks/useAnnouncement.js";
import { Banner } from "./Banner.jsx";

/** Shows and announces a failed action. Renders nothing without a `message`. */
export function ErrorBanner({ message, ...props }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View {...LIVE_REGION_PROPS}>
      <Banner tone="error" message={message} {...props} />
    </View>
  );
}
