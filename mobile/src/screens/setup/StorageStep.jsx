import { Banner } from "../../components/common/Banner.jsx";
import { Card } from "../../components/common/Card.jsx";
import { AlertTimeRow } from "../../components/input/AlertTimeRow.jsx";
import { QuantityStepper } from "../../components/input/QuantityStepper.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useFieldRules } from "../../hooks/forms/useFieldRules.js";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { SetupStep } from "./SetupStep.jsx";
import { useStepForm } from "./useStepForm.js";

export function StorageStep({ wizard }) {
  const { t } = useLocalization();
  const { createBagsOrWeight } = useQuantities();
  const { nonNegativeQuantity } = useFieldRules();
  const form = useStepForm(wizard, {
    defaultValues: {
      storage: createBagsOrWeight(wizard.draft.storageKg),
      alertTime: wizard.draft.alertTime,
    },
    rules: { storage: nonNegativeQuantity },
    getDraftChanges: ({ storage, alertTime }) => ({ storageKg: storage.amountKg, alertTime }),
  });

  return (
    <SetupStep name="storage" wizard={wizard} form={form}>
      <Card>
        <QuantityStepper label={t("fields.storage")} {...form.getFieldProps("storage")} />
      </Card>
      <ListSection>
        <AlertTimeRow {...form.getFieldProps("alertTime")} />
      </ListSection>
      <Banner
        icon="bell-ring-outline"
        title={t("setup.storage.alertsTitle")}
        message={t("setup.storage.alertsMessage")}
      />
    </SetupStep>
  );
}
