import { resolveImportMapping } from "@hopperwise/core";
import { useState } from "react";
import { AppButton } from "../../../components/button/AppButton.jsx";
import { ErrorBanner } from "../../../components/common/ErrorBanner.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { ColumnRow } from "./ColumnRow.jsx";
import { ImportStep } from "./ImportStep.jsx";

export function ColumnsStep({ flow }) {
  const { t } = useLocalization();
  const [openColumnIndex, setOpenColumnIndex] = useState(null);
  const { mapping, mappableFields, missingFields } = resolveImportMapping(
    flow.mapping,
    flow.recordType,
  );
  const [missingField] = missingFields;

  function assignColumn(columnIndex, field) {
    flow.assignColumn(columnIndex, field);
    setOpenColumnIndex(null);
  }

  const footer = (
    <>
      <ErrorBanner
        tone="warning"
        message={missingField && t(`import.columns.missing.${missingField}`)}
      />
      <AppButton
        label={t("common.next")}
        isDisabled={Boolean(missingField)}
        onPress={flow.openPreview}
      />
    </>
  );

  return (
    <ImportStep flow={flow} footer={footer}>
      <ListSection title={flow.file.name}>
        {flow.parseResult.columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            field={mappableFields.find((field) => mapping[field] === column.index) ?? null}
            mappableFields={mappableFields}
            isOpen={column.index === openColumnIndex}
            onOpenChange={(isOpen) => setOpenColumnIndex(isOpen ? column.index : null)}
            onChange={(field) => assignColumn(column.index, field)}
          />
        ))}
      </ListSection>
    </ImportStep>
  );
}
