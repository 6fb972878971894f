import { excludeDeleted } from "@hopperwise/core";
import { Banner } from "../../components/common/Banner.jsx";
import { AlertTimeRow } from "../../components/input/AlertTimeRow.jsx";
import { BagSizeField } from "../../components/input/BagSizeField.jsx";
import { ChoiceChips } from "../../components/input/ChoiceChips.jsx";
import { QuantityStepper } from "../../components/input/QuantityStepper.jsx";
import { UnitOptions } from "../../components/input/UnitOptions.jsx";
import { WeightField } from "../../components/input/WeightField.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useFieldRules } from "../../hooks/forms/useFieldRules.js";
import { useDataset, useSettings } from "../../hooks/store/useRecordStore.js";
import { SettingsSheet } from "./SettingsSheet.jsx";
import { useSettingsForm, useWeightSettingForm } from "./useSettingsForm.js";

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function UnitsSheet() {
  const form = useSettingsForm({ defaultValues: { unit: useSettings().unit } });
  return (
    <SettingsSheet form={form}>
      <UnitOptions {...form.getFieldProps("unit")} />
    </SettingsSheet>
  );
}

export function BagSizeSheet() {
  const form = useWeightSettingForm("bagSize", useFieldRules().positiveQuantity);
  return (
    <SettingsSheet form={form}>
      <BagSizeField {...form.getFieldProps("weight")} />
    </SettingsSheet>
  );
}

export function CapacitySheet() {
  const { t } = useLocalization();
  const form = useWeightSettingForm("hopperCapacity", useFieldRules().positiveQuantity);
  return (
    <SettingsSheet form={form}>
      <WeightField label={t("setup.hopper.capacity")} showsBags {...form.getFieldProps("weight")} />
    </SettingsSheet>
  );
}

export function StartingInventorySheet() {
  const { t } = useLocalization();
  const hasStorageCount = excludeDeleted(useDataset().storageCounts).length > 0;
  const form = useWeightSettingForm("startingInventoryKg", useFieldRules().nonNegativeQuantity);
  return (
    <SettingsSheet form={form}>
      <QuantityStepper label={t("fields.storage")} {...form.getFieldProps("weight")} />
      {hasStorageCount && <Banner message={t("settings.StartingInventory.supersededByCount")} />}
    </SettingsSheet>
  );
}

export function SeasonStartSheet() {
  const { formatMonth } = useLocalization();
  const form = useSettingsForm({
    defaultValues: { seasonStartMonth: useSettings().seasonStartMonth },
  });
  return (
    <SettingsSheet form={form}>
      <ChoiceChips
        isGrid
        options={MONTHS.map((month) => ({ value: month, label: formatMonth(month) }))}
        {...form.getFieldProps("seasonStartMonth")}
      />
    </SettingsSheet>
  );
}

export function AlertTimeSheet() {
  const { preferredAlertHour, preferredAlertMinute } = useSettings();
  const form = useSettingsForm({
    defaultValues: { alertTime: { preferredAlertHour, preferredAlertMinute } },
    getChanges: ({ alertTime }) => alertTime,
  });
  return (
    <SettingsSheet form={form}>
      <AlertTimeRow isInitiallyOpen {...form.getFieldProps("alertTime")} />
    </SettingsSheet>
  );
}
