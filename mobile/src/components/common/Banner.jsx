import { StyleSheet, View } from "react-native";
import { radii, spacing, TONES } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { useTextLayout } from "../../hooks/useTextLayout.js";
import { AppText } from "./AppText.jsx";
import { Icon } from "./Icon.jsx";
import { Touchable } from "./Touchable.jsx";

const ICON_BY_TONE = { error: "alert-octagon", warning: "alert" };

/** A tinted notice. With `actionLabel` and `onPress`, the whole banner is a button. */
export function Banner({ tone = "primary", icon, title, message, actionLabel, onPress }) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  const { isNarrow } = useTextLayout();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? ICON_BY_TONE[tone] ?? "information"} size={24} color={foreground} />
      <View style={[styles.content, !isNarrow && styles.contentRow]}>
        <View style={!isNarrow && styles.text}>
          {title && (
            <AppText variant="bodyStrong" color={foreground}>
              {title}
            </AppText>
          )}
          {message && <AppText variant="caption">{message}</AppText>}
        </View>
        {actionLabel && (
          <AppText variant="bodyStrong" color={foreground}>
            {actionLabel}
          </AppText>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, rowGap: spacing.xs, columnGap: spacing.md },
  contentRow: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
