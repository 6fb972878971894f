import { computeStorageKg, toCalendarDate } from "@hopperwise/core";
import { useState } from "react";
import { FormActions } from "../../components/button/FormActions.jsx";
import { Caption } from "../../components/common/AppText.jsx";
import { DetailLine, DetailPanel } from "../../components/common/DetailPanel.jsx";
import { EntryTimeRow } from "../../components/input/EntryTimeRow.jsx";
import { QuantityStepper } from "../../components/input/QuantityStepper.jsx";
import { BottomSheet } from "../../components/sheet/BottomSheet.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useFieldRules } from "../../hooks/forms/useFieldRules.js";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { useRecordForm } from "../../hooks/forms/useRecordForm.js";
import { useDataset } from "../../hooks/store/useRecordStore.js";
import { useRouteRecord } from "../../hooks/store/useRouteRecord.js";

export function StorageCountSheet() {
  const { t } = useLocalization();
  const { formatWeightAndBags } = useFuelFormat();
  const { clock } = useServices();
  const { createBagsOrWeight } = useQuantities();
  const { nonNegativeQuantity, pastTime } = useFieldRules();
  const count = useRouteRecord("storageCounts");
  const dataset = useDataset();
  const [calculatedKg] = useState(() => computeStorageKg(dataset));

  function createDrafts({ quantity, at }) {
    const countedAt = at ?? clock.getNow();
    const time = { at: countedAt.toISOString(), date: toCalendarDate(countedAt) };
    return [{ type: "storageCount", id: count?.id, amountKg: quantity.amountKg, ...time }];
  }

  const form = useRecordForm({
    record: count,
    defaultValues: {
      quantity: createBagsOrWeight(count?.amountKg ?? calculatedKg),
      at: count ? new Date(count.at) : null,
    },
    rules: { quantity: nonNegativeQuantity, at: pastTime },
    createDrafts,
    getSavedMessage: () => t("records.storageCount.saved"),
  });

  return (
    <BottomSheet
      title={t(count ? "storageCount.editTitle" : "storageCount.title")}
      footer={<FormActions form={form} saveLabel={t("storageCount.save")} />}
    >
      <QuantityStepper label={t("fields.storage")} {...form.getFieldProps("quantity")} />
      <DetailPanel>
        {!count && (
          <DetailLine
            label={t("storageCount.calculated")}
            value={formatWeightAndBags(calculatedKg)}
          />
        )}
        <Caption>{t("storageCount.hint")}</Caption>
      </DetailPanel>
      <EntryTimeRow {...form.getFieldProps("at")} />
    </BottomSheet>
  );
}
