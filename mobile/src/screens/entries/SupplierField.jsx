import { excludeDeleted, findSupplierByName } from "@hopperwise/core";
import { ChoiceChips } from "../../components/input/ChoiceChips.jsx";
import { TextField } from "../../components/input/TextField.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useDataset } from "../../hooks/store/useRecordStore.js";

const MAX_SUGGESTION_COUNT = 8;

/** Edits a supplier name. A chip picks an existing supplier, and any other name creates one. */
export function SupplierField({ value, onChange, error }) {
  const { t } = useLocalization();
  const { suppliers } = useDataset();
  const selectedSupplier = findSupplierByName(suppliers, value);
  const searchText = selectedSupplier ? "" : value.trim().toLowerCase();

  const activeNames = excludeDeleted(suppliers)
    .filter(({ archived }) => !archived)
    .map(({ name }) => name);
  const options = [...new Set(activeNames)]
    .filter((name) => name.toLowerCase().includes(searchText))
    .sort((first, second) => first.localeCompare(second))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((name) => ({ value: name, label: name }));

  return (
    <>
      <TextField
        label={t("delivery.supplier")}
        autoCapitalize="words"
        autoCorrect={false}
        value={value}
        onChange={onChange}
        error={error}
        hint={searchText && t("delivery.newSupplierHint")}
      />
      {options.length > 0 && (
        <ChoiceChips options={options} value={selectedSupplier?.name} onChange={onChange} />
      )}
    </>
  );
}
