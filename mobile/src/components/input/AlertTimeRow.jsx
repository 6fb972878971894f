import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { DateTimeRow } from "./DateTimeRow.jsx";

/** The preferred alert time on a date that has no daylight-saving change in any zone. */
export function createAlertTimeDate({ preferredAlertHour, preferredAlertMinute }) {
  return new Date(2025, 0, 15, preferredAlertHour, preferredAlertMinute);
}

/** `value` is `{ preferredAlertHour, preferredAlertMinute }`. */
export function AlertTimeRow({ value, onChange, isInitiallyOpen }) {
  const { t } = useLocalization();
  return (
    <DateTimeRow
      mode="time"
      isInitiallyOpen={isInitiallyOpen}
      title={t("fields.alertTime")}
      value={createAlertTimeDate(value)}
      onChange={(date) =>
        onChange({ preferredAlertHour: date.getHours(), preferredAlertMinute: date.getMinutes() })
      }
    />
  );
}
