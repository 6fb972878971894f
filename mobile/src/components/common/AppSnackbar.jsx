import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { radii, spacing, TAB_BAR_HEIGHT, typography } from "../../constants/theme/index.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { AppText } from "./AppText.jsx";

const DURATION_MS = 6000;

export function AppSnackbar({ isVisible, message, action, onDismiss, onHeightChange }) {
  useAnnouncement(message);
  return (
    <Snackbar
      visible={isVisible}
      duration={DURATION_MS}
      action={action && { ...action, labelStyle: styles.actionLabel }}
      onDismiss={onDismiss}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      elevation={0}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <AppText color="inverseOnSurface">{message}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT + spacing.sm },
  snackbar: { borderRadius: radii.control, marginHorizontal: spacing.lg },
  actionLabel: { ...typography.bodyStrong, marginVertical: spacing.md },
});
