import { createDateRange } from "@hopperwise/mobile/src/services/dateTimePicker/dateRange.js";
import { clamp } from "date-fns/clamp";
import { StyleSheet, View } from "react-native";
import { Calendar } from "./Calendar.jsx";
import { Spinner } from "./Spinner.jsx";

/** Resembles the iOS picker: a calendar for a date, and a spinner when a time is needed. */
export function PreviewDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  locale,
  is24Hour,
  onChange,
}) {
  const range = createDateRange({ minimumDate, maximumDate });
  const sharedProps = { value, locale, onChange: (date) => onChange(clamp(date, range)) };
  return (
    <View testID="dateTimePicker" style={styles.picker}>
      {mode === "date" ? (
        <Calendar {...sharedProps} range={range} />
      ) : (
        <Spinner {...sharedProps} hasDayColumn={mode === "datetime"} is24Hour={is24Hour} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingVertical: 8 },
});
