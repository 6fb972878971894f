import { UnitOptions } from "../../components/input/UnitOptions.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { getDefaultBagSizeKg } from "../../localization/regionalDefaults.js";
import { PelletBag } from "./PelletBag.jsx";
import { SetupStep } from "./SetupStep.jsx";
import { useStepForm } from "./useStepForm.js";

export function UnitStep({ wizard }) {
  const { deviceLocale } = useServices();

  function getDraftChanges({ unit }) {
    if (unit === wizard.draft.unit) return {};
    return { unit, bagSizeKg: getDefaultBagSizeKg(deviceLocale.getLocale(), unit) };
  }

  const form = useStepForm(wizard, { defaultValues: { unit: wizard.draft.unit }, getDraftChanges });

  return (
    <SetupStep name="unit" wizard={wizard} form={form}>
      <ListSection>
        <UnitOptions {...form.getFieldProps("unit")} />
      </ListSection>
      <PelletBag label={form.values.unit} />
    </SetupStep>
  );
}
