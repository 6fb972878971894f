import { StyleSheet, TextInput } from "react-native";
import { MIN_TOUCH_SIZE, typography } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { useInputFocus } from "./useInputFocus.js";

// Width of a bold digit in the system fonts, as a fraction of the font size.
const DIGIT_WIDTH_RATIO = 0.68;

/** A large typed number. It is as wide as its text, and shrinks its font to fit `maxWidth`. */
export function FigureInput({ label, text, onChangeText, hasError, maxWidth }) {
  const colors = useColors();
  const { viewRef, isFocused, focusProps } = useInputFocus({ selectTextOnFocus: true });
  const textWidthRatio = Math.max(text.length, 1) * DIGIT_WIDTH_RATIO;
  const fontSize = Math.min(typography.figure.fontSize, maxWidth / textWidthRatio);

  return (
    <TextInput
      ref={viewRef}
      aria-label={label}
      inputMode="decimal"
      allowFontScaling={false}
      maxLength={10}
      placeholder="0"
      placeholderTextColor={colors.outline}
      selectionColor={colors.primary}
      value={text}
      onChangeText={onChangeText}
      {...focusProps}
      style={[
        styles.input,
        {
          fontSize,
          width: Math.max(fontSize * textWidthRatio, MIN_TOUCH_SIZE),
          color: hasError ? colors.error : colors.onSurface,
          borderColor: isFocused ? colors.primary : colors.outlineVariant,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    height: 64,
    padding: 0,
    borderBottomWidth: 2,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontWeight: typography.figure.fontWeight,
    includeFontPadding: false,
    textAlign: "center",
  },
});
