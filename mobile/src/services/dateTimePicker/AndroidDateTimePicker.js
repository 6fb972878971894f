import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { clamp } from "date-fns/clamp";
import { useEffect, useEffectEvent } from "react";
import { createDateRange } from "./dateRange.js";

/** Resolves to the chosen date, or to null when the dialog is dismissed or cannot open. */
function openDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

// Android has no "datetime" dialog, so ask for the date and then the time.
async function pickDate(options) {
  if (options.mode !== "datetime") return openDialog(options);
  const date = await openDialog({ ...options, mode: "date" });
  return date && openDialog({ ...options, mode: "time", value: date });
}

/** Opens the system dialogs once, on mount, and renders nothing. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  is24Hour,
  onChange,
  onClose,
}) {
  const openPicker = useEffectEvent(() =>
    pickDate({ mode, value, minimumDate, maximumDate, is24Hour }),
  );
  const handleResult = useEffectEvent((date) => {
    // The time dialog ignores minimumDate and maximumDate.
    if (date) onChange(clamp(date, createDateRange({ minimumDate, maximumDate })));
    onClose();
  });

  useEffect(() => {
    let isMounted = true;
    openPicker().then((date) => {
      if (isMounted) handleResult(date);
    });
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss("date");
      DateTimePickerAndroid.dismiss("time");
    };
  }, []);

  return null;
}
