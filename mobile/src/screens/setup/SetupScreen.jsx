import { FuelFormatProvider } from "../../contexts/FuelFormatContext.jsx";
import { BagSizeStep } from "./BagSizeStep.jsx";
import { HopperStep } from "./HopperStep.jsx";
import { StorageStep } from "./StorageStep.jsx";
import { UnitStep } from "./UnitStep.jsx";
import { useSetupWizard } from "./useSetupWizard.js";

const STEPS = [UnitStep, BagSizeStep, HopperStep, StorageStep];

export function SetupScreen() {
  const wizard = useSetupWizard(STEPS.length);
  const Step = STEPS[wizard.stepIndex];
  return (
    <FuelFormatProvider unit={wizard.draft.unit} bagSize={wizard.draft.bagSizeKg}>
      <Step wizard={wizard} />
    </FuelFormatProvider>
  );
}
