import { useState } from "react";
import { Card } from "../../components/common/Card.jsx";
import { LevelInput } from "../../components/input/LevelInput.jsx";
import { WeightField } from "../../components/input/WeightField.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useFieldRules } from "../../hooks/forms/useFieldRules.js";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { SetupStep } from "./SetupStep.jsx";
import { useStepForm } from "./useStepForm.js";

const DEFAULT_CAPACITY_BAG_COUNT = 10;

export function HopperStep({ wizard }) {
  const { t } = useLocalization();
  const { draft } = wizard;
  // The last valid capacity: the level still needs a scale while the capacity field is empty.
  const [capacityKg, setCapacityKg] = useState(
    draft.capacityKg > 0 ? draft.capacityKg : DEFAULT_CAPACITY_BAG_COUNT * draft.bagSizeKg,
  );
  const { createQuantity } = useQuantities(capacityKg);
  const { positiveQuantity, createLevelRule } = useFieldRules();

  const form = useStepForm(wizard, {
    defaultValues: {
      capacity: createQuantity(capacityKg),
      level: createQuantity(draft.levelKg ?? capacityKg / 2, "percent"),
    },
    rules: { capacity: positiveQuantity, level: createLevelRule(capacityKg) },
    getDraftChanges: ({ level }) => ({ capacityKg, levelKg: level.amountKg }),
  });

  /** A level entered as a percentage keeps that percentage. */
  function changeCapacity(capacity) {
    const { level } = form.values;
    form.setValue("capacity", capacity);
    if (!(capacity.amountKg > 0)) return;
    setCapacityKg(capacity.amountKg);
    if (level.mode === "percent" && level.amountKg !== null) {
      form.setValue("level", {
        ...level,
        amountKg: (level.amountKg / capacityKg) * capacity.amountKg,
      });
    }
  }

  return (
    <SetupStep name="hopper" wizard={wizard} form={form}>
      <WeightField
        label={t("setup.hopper.capacity")}
        showsBags
        {...form.getFieldProps("capacity")}
        onChange={changeCapacity}
      />
      <Card>
        <LevelInput
          title={t("setup.hopper.level")}
          capacityKg={capacityKg}
          {...form.getFieldProps("level")}
        />
      </Card>
    </SetupStep>
  );
}
