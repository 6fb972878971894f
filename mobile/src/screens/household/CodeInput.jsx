import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { AppText, Caption } from "../../components/common/AppText.jsx";
import { FieldError } from "../../components/input/FieldError.jsx";
import { radii, spacing } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";

/**
 * Draws `value` in `length` cells under one invisible text input, so that paste, autofill and
 * screen readers see a single field. Other props go to the input.
 */
export function CodeInput({ label, length, value, onChange, error, hint, ...inputProps }) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, length - 1);

  function getCellStyle(index) {
    const hasCursor = isFocused && index === cursorIndex;
    const borderColor = hasCursor ? colors.primary : colors.outline;
    return {
      backgroundColor: colors.surface,
      borderColor: error ? colors.error : borderColor,
      borderWidth: hasCursor ? 2 : 1,
      marginLeft: index === length / 2 ? spacing.sm : 0,
    };
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View key={index} style={[styles.cell, getCellStyle(index)]}>
              <AppText variant="statistic" maxFontSizeMultiplier={1.2}>
                {value[index]?.toUpperCase()}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          autoCorrect={false}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
      {hint ? <Caption style={styles.hint}>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  cells: { flexDirection: "row", gap: spacing.xs },
  cell: {
    flex: 1,
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less. With the minimal font size, a tap
  // lands after the text and leaves the cursor at its end.
  input: { opacity: 0.02, fontSize: 1 },
  hint: { padding: spacing.xs },
});
