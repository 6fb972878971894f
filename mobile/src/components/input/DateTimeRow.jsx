import { MIN_RECORD_YEAR, toCalendarDate } from "@hopperwise/core";
import { useState } from "react";
import { Keyboard, View } from "react-native";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useNow } from "../../hooks/store/useNow.js";
import { ScrollIntoView } from "../layout/ScrollContent.jsx";
import { ListRow } from "../list/ListRow.jsx";
import { FieldError } from "./FieldError.jsx";

const MINIMUM_DATE = new Date(MIN_RECORD_YEAR + 1, 0, 1);

/**
 * A row that opens the platform's picker. `mode` is "date", "time" or "datetime".
 * `value` is a Date, or null to show `emptyLabel`. `isPastOnly` disables future dates.
 */
export function DateTimeRow({
  title,
  icon,
  mode,
  value,
  emptyLabel,
  isPastOnly,
  isInitiallyOpen = false,
  onChange,
  error,
}) {
  const { DateTimePicker } = useServices();
  const { dateLocale, is24Hour, formatRelativeDate, formatTime, formatDateTime } =
    useLocalization();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  function formatValue() {
    const today = toCalendarDate(now);
    if (value === null) return emptyLabel;
    if (mode === "time") return formatTime(value);
    if (mode === "date") return formatRelativeDate(toCalendarDate(value), today);
    return formatDateTime(value, today);
  }

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <ListRow
        icon={icon ?? (mode === "date" ? "calendar-outline" : "clock-outline")}
        title={title}
        value={formatValue()}
        aria-expanded={isOpen}
        onPress={togglePicker}
      />
      <FieldError message={error} />
      {isOpen && (
        <ScrollIntoView>
          <DateTimePicker
            mode={mode}
            value={value ?? now}
            minimumDate={MINIMUM_DATE}
            maximumDate={isPastOnly ? now : undefined}
            locale={dateLocale}
            is24Hour={is24Hour}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        </ScrollIntoView>
      )}
    </View>
  );
}
