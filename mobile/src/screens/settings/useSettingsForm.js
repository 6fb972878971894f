import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { useRecordForm } from "../../hooks/forms/useRecordForm.js";
import { useSettings } from "../../hooks/store/useRecordStore.js";

/** A form that stores `getChanges(values)` in the settings record. */
export function useSettingsForm({ defaultValues, rules, getChanges = (values) => values }) {
  const { t } = useLocalization();
  return useRecordForm({
    defaultValues,
    rules,
    createDrafts: (values) => [{ type: "settings", ...getChanges(values) }],
    getSavedMessage: () => t("settings.saved"),
  });
}

/** A form whose one field, "weight", edits the settings field `fieldName`. */
export function useWeightSettingForm(fieldName, rule) {
  const { createQuantity } = useQuantities();
  return useSettingsForm({
    defaultValues: { weight: createQuantity(useSettings()[fieldName]) },
    rules: { weight: rule },
    getChanges: ({ weight }) => ({ [fieldName]: weight.amountKg }),
  });
}
