import { FormActions } from "../../components/button/FormActions.jsx";
import { EntryTimeRow } from "../../components/input/EntryTimeRow.jsx";
import { LevelInput } from "../../components/input/LevelInput.jsx";
import { BottomSheet } from "../../components/sheet/BottomSheet.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useFieldRules } from "../../hooks/forms/useFieldRules.js";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { useFuelStatus } from "../../hooks/store/useFuelStatus.js";
import { useSettings } from "../../hooks/store/useRecordStore.js";
import { useRouteRecord } from "../../hooks/store/useRouteRecord.js";
import { useHopperEntryForm } from "./useHopperEntryForm.js";

export function ReadingSheet() {
  const { t } = useLocalization();
  const reading = useRouteRecord("readings");
  const { hopperCapacity } = useSettings();
  const { hopperLevelKg } = useFuelStatus();
  // A reading from before the capacity was lowered stays editable at its own level.
  const capacityKg = Math.max(hopperCapacity, reading?.level ?? 0);
  const { createQuantity } = useQuantities(capacityKg);
  const { createLevelRule } = useFieldRules();

  const form = useHopperEntryForm({
    type: "reading",
    record: reading,
    defaultValues: { level: createQuantity(reading?.level ?? hopperLevelKg, "percent") },
    rules: { level: createLevelRule(capacityKg) },
    getFields: ({ level }) => ({ level: Math.min(level.amountKg, capacityKg) }),
  });

  return (
    <BottomSheet
      title={t(reading ? "reading.editTitle" : "reading.title")}
      footer={<FormActions form={form} saveLabel={t("reading.save")} />}
    >
      <LevelInput
        title={t("reading.question")}
        capacityKg={capacityKg}
        {...form.getFieldProps("level")}
      />
      <EntryTimeRow {...form.getFieldProps("at")} />
    </BottomSheet>
  );
}
