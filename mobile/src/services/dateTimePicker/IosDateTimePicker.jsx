import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

export function IosDateTimePicker({ mode, value, minimumDate, maximumDate, locale, onChange }) {
  const theme = useTheme();
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      accentColor={theme.colors.primary}
      themeVariant={theme.dark ? "dark" : "light"}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
