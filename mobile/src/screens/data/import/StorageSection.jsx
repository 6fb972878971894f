import { ListRow } from "../../../components/list/ListRow.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { SwitchRow } from "../../../components/list/SwitchRow.jsx";
import { useFuelFormat } from "../../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";

function StorageRow({ title, amountKg }) {
  const { formatWeight, formatBags } = useFuelFormat();
  return (
    <ListRow
      accessible
      title={title}
      value={formatWeight(amountKg)}
      valueCaption={formatBags(amountKg)}
    />
  );
}

/** Storage before and after `plan`. `onChange` receives the new `keepStorage`. */
export function StorageSection({ plan, keepStorage, onChange }) {
  const { t } = useLocalization();
  return (
    <ListSection
      title={t("import.storage.section")}
      footnote={!plan.canChangeStorage && t("import.storage.unaffected")}
    >
      <StorageRow title={t("import.storage.before")} amountKg={plan.storageBeforeKg} />
      <StorageRow title={t("import.storage.after")} amountKg={plan.storageAfterKg} />
      {plan.canChangeStorage && (
        <SwitchRow
          title={t("import.storage.change")}
          subtitle={t("import.storage.changeHint")}
          value={!keepStorage}
          onChange={(isChangeAllowed) => onChange(!isChangeAllowed)}
        />
      )}
    </ListSection>
  );
}
