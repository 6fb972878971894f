import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { DateTimeRow } from "./DateTimeRow.jsx";

/** The "When" row of a fuel entry. A null value means the moment of saving. */
export function EntryTimeRow(fieldProps) {
  const { t } = useLocalization();
  return (
    <DateTimeRow
      mode="datetime"
      isPastOnly
      title={t("fields.when")}
      emptyLabel={t("dates.now")}
      {...fieldProps}
    />
  );
}
