import { StyleSheet, View } from "react-native";
import { Caption } from "../../components/common/AppText.jsx";
import { radii, spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useColors } from "../../hooks/useColors.js";

/** How many of the days that a forecast needs are recorded. */
export function LearningProgress({ outlook: { recordedDayCount, requiredDayCount } }) {
  const { t } = useLocalization();
  const colors = useColors();
  const width = `${(100 * recordedDayCount) / requiredDayCount}%`;
  return (
    <View style={styles.container}>
      <View style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
        <View style={[styles.bar, { width, backgroundColor: colors.primary }]} />
      </View>
      <Caption>{t("outlook.learningProgress", { recordedDayCount, requiredDayCount })}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.sm },
  bar: { height: 6, borderRadius: radii.round },
});
