import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { AppText } from "../common/AppText.jsx";
import { Icon } from "../common/Icon.jsx";
import { Touchable } from "../common/Touchable.jsx";

function Chip({ label, icon, isSelected, onPress }) {
  const colors = useColors();
  const foreground = isSelected ? "primary" : "onSurface";
  const iconName = isSelected ? "check" : icon;
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, colorStyle]}
    >
      {iconName && <Icon name={iconName} size={18} color={foreground} />}
      <AppText variant="rowTitle" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A wrapping row of single-choice chips. Each of `options` is `{ value, label, icon? }`. */
export function ChoiceChips({ options, value, onChange }) {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
