import { StyleSheet, View } from "react-native";
import { radii, spacing, TONES } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { AppText } from "./AppText.jsx";
import { Icon } from "./Icon.jsx";

export function Badge({ label, icon, tone = "primary" }) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    borderRadius: radii.round,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
  },
  label: { flexShrink: 1 },
});
