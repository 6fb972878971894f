import { StyleSheet } from "react-native";
import { spacing } from "../../constants/theme/index.js";
import { LIVE_REGION_PROPS, useAnnouncement } from "../../hooks/useAnnouncement.js";
import { Caption } from "../common/AppText.jsx";
import { Icon } from "../common/Icon.jsx";
import { ScrollIntoView } from "../layout/ScrollContent.jsx";

export function FieldError({ message, style }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <ScrollIntoView {...LIVE_REGION_PROPS} style={[styles.row, style]}>
      <Icon name="alert-circle" size={18} color="error" />
      <Caption variant="captionStrong" color="error" style={styles.message}>
        {message}
      </Caption>
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs, padding: spacing.xs },
  message: { flexShrink: 1 },
});
