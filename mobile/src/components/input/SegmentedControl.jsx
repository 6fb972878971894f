import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../constants/theme/index.js";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useColors } from "../../hooks/useColors.js";
import { AppText } from "../common/AppText.jsx";
import { Touchable } from "../common/Touchable.jsx";

const SEGMENT_INSET = 3;

/** Each of `options` is `{ value, label }`. */
export function SegmentedControl({ options, value, onChange, style }) {
  const colors = useColors();
  const { haptics } = useServices();
  const selectedStyle = {
    backgroundColor: colors.selectedSurface,
    boxShadow: `0 1px 3px 1px ${colors.shadow}`,
  };

  function selectOption(option) {
    if (option.value === value) return;
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="segment"
                color={isSelected ? "onSurface" : "onSurfaceVariant"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radii.control },
  touchArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radii.control - SEGMENT_INSET,
  },
});
