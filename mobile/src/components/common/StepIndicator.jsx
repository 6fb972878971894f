import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useColors } from "../../hooks/useColors.js";
import { Caption } from "./AppText.jsx";

export function StepIndicator({ stepIndex, stepCount }) {
  const { t } = useLocalization();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={styles.track}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.primary : colors.outlineVariant },
            ]}
          />
        ))}
      </View>
      <Caption>{t("common.step", { step: stepIndex + 1, stepCount })}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  track: { flexDirection: "row", gap: spacing.sm },
  segment: { flex: 1, height: 5, borderRadius: radii.round },
});
