import { StyleSheet, View } from "react-native";
import { AppText, Caption } from "../../components/common/AppText.jsx";
import { ErrorBanner } from "../../components/common/ErrorBanner.jsx";
import { radii, spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useColors } from "../../hooks/useColors.js";

function TaskProgress({ label, fraction }) {
  const { formatPercent } = useLocalization();
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <Caption variant="body">{formatPercent(percent)}</Caption>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
        <View style={[styles.bar, { backgroundColor: colors.primary, width: `${percent}%` }]} />
      </View>
    </View>
  );
}

/** The buttons in `children` below `task`'s error. Progress replaces them while it is reported. */
export function TaskFooter({ task, children }) {
  if (task.progress) return <TaskProgress {...task.progress} />;
  return (
    <>
      <ErrorBanner message={task.errorMessage} />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  // The height equals a button's, so a short task does not move the content.
  progress: {
    minHeight: 52,
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  labels: { flexDirection: "row", gap: spacing.md },
  label: { flex: 1 },
  bar: { height: 8, borderRadius: radii.round },
});
