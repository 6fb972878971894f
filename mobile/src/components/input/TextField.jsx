import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { radii, spacing } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { Caption } from "../common/AppText.jsx";
import { FieldError } from "./FieldError.jsx";
import { useInputFocus } from "./useInputFocus.js";

/** A labelled text input with `error`, or else `hint`, below it. Other props go to the input. */
export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  suffix,
  selectTextOnFocus,
  ...inputProps
}) {
  const colors = useColors();
  const { viewRef, focusProps } = useInputFocus({ selectTextOnFocus });
  return (
    <View ref={viewRef}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        error={Boolean(error)}
        right={suffix && <TextInput.Affix text={suffix} />}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...focusProps}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !error ? <Caption style={styles.hint}>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
  hint: { padding: spacing.xs },
});
