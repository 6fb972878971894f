import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { radii, spacing } from "../../constants/theme/index.js";
import { useSnackbarHeight } from "../../contexts/SnackbarContext.jsx";
import { useColors } from "../../hooks/useColors.js";

/** Bottom padding that lets the last row of a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 88;

/** The floating add button of a tab. It moves above the snackbar. */
export function AddButton({ label, onPress }) {
  const colors = useColors();
  const snackbarHeight = useSnackbarHeight();
  const bottom = spacing.lg + (snackbarHeight > 0 ? snackbarHeight + spacing.md : 0);
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      color={colors.onPrimary}
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: spacing.lg, borderRadius: radii.card },
});
