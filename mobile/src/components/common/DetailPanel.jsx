import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { AppText } from "./AppText.jsx";

/** An inset panel for DetailLines, on a sheet or a card. */
export function DetailPanel({ children }) {
  return (
    <View style={[styles.panel, { backgroundColor: useColors().background }]}>{children}</View>
  );
}

export function DetailLine({ label, value }) {
  return (
    <View accessible style={styles.line}>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    borderRadius: radii.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
