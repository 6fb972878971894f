import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { AppText } from "../common/AppText.jsx";
import { Icon } from "../common/Icon.jsx";
import { Touchable } from "../common/Touchable.jsx";

function Chip({ label, isSelected, isGrid, onPress }) {
  const colors = useColors();
  const foreground = isSelected ? "primary" : "onSurface";
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isGrid && styles.gridChip, colorStyle]}
    >
      {isSelected && <Icon name="check" size={18} color={foreground} />}
      <AppText variant="rowTitle" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Single-choice chips for `{ value, label }` options. `isGrid` gives them equal widths. */
export function ChoiceChips({ options, value, onChange, isGrid }) {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isGrid={isGrid}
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
  gridChip: {
    flexGrow: 1,
    flexBasis: "30%",
    minWidth: 110,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
