import { ActivityIndicator, StyleSheet } from "react-native";
import { radii, spacing, TONES } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { useTextLayout } from "../../hooks/useTextLayout.js";
import { AppText } from "../common/AppText.jsx";
import { Icon } from "../common/Icon.jsx";
import { Touchable } from "../common/Touchable.jsx";

const TOKENS_BY_VARIANT = {
  filled: { foreground: "onPrimary", background: "primary" },
  tonal: TONES.primary,
  destructive: TONES.error,
  text: { foreground: "primary" },
};

export function AppButton({
  label,
  icon,
  variant = "filled",
  isLoading,
  isDisabled,
  style,
  ...props
}) {
  const colors = useColors();
  const { isNarrow } = useTextLayout();
  const { foreground, background } = isDisabled ? TONES.neutral : TOKENS_BY_VARIANT[variant];
  return (
    <Touchable
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isNarrow && styles.narrowButton,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <AppText
        variant={variant === "filled" ? "button" : "bodyStrong"}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 52,
    borderRadius: radii.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  narrowButton: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
