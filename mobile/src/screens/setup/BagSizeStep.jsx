import { Banner } from "../../components/common/Banner.jsx";
import { BagSizeField } from "../../components/input/BagSizeField.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useFieldRules } from "../../hooks/forms/useFieldRules.js";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { PelletBag } from "./PelletBag.jsx";
import { SetupStep } from "./SetupStep.jsx";
import { useStepForm } from "./useStepForm.js";

export function BagSizeStep({ wizard }) {
  const { t } = useLocalization();
  const { formatWeight } = useFuelFormat();
  const { createQuantity } = useQuantities();
  const { positiveQuantity } = useFieldRules();
  const form = useStepForm(wizard, {
    defaultValues: { bagSize: createQuantity(wizard.draft.bagSizeKg) },
    rules: { bagSize: positiveQuantity },
    getDraftChanges: ({ bagSize }) => ({ bagSizeKg: bagSize.amountKg }),
  });

  return (
    <SetupStep name="bagSize" wizard={wizard} form={form}>
      <BagSizeField {...form.getFieldProps("bagSize")} />
      <Banner tone="neutral" icon="truck-outline" message={t("setup.bagSize.bulkHint")} />
      <PelletBag label={formatWeight(form.values.bagSize.amountKg ?? 0)} />
    </SetupStep>
  );
}
