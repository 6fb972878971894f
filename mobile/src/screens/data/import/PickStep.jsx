import { AppButton } from "../../../components/button/AppButton.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { OptionRow } from "../../../components/list/OptionRow.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { ENTRY_TYPES } from "../../history/entryTypes.js";
import { ExampleTable } from "./ExampleTable.jsx";
import { ImportStep } from "./ImportStep.jsx";

const RECORD_TYPES = ["delivery", "refill", "reading"];

export function PickStep({ flow }) {
  const { t } = useLocalization();
  const footer = (
    <AppButton icon="folder-open-outline" label={t("data.chooseFile")} onPress={flow.pickFile} />
  );

  return (
    <ImportStep flow={flow} footer={footer}>
      <ListSection>
        {RECORD_TYPES.map((type) => (
          <OptionRow
            key={type}
            icon={ENTRY_TYPES[type].icon}
            tone={ENTRY_TYPES[type].tone}
            title={t(`history.${type}.tab`)}
            subtitle={t(`import.types.${type}`)}
            isSelected={type === flow.recordType}
            onPress={() => flow.selectRecordType(type)}
          />
        ))}
      </ListSection>
      <ExampleTable recordType={flow.recordType} />
    </ImportStep>
  );
}
