import { DEFAULT_SETTINGS } from "@hopperwise/core";
import { useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";
import { useRecordStore } from "../../hooks/store/useRecordStore.js";
import {
  getDefaultBagSizeKg,
  getDefaultSeasonStartMonth,
  getDefaultUnit,
} from "../../localization/regionalDefaults.js";

function createInitialDraft(deviceLocale) {
  const unit = getDefaultUnit(deviceLocale);
  const bagSizeKg = getDefaultBagSizeKg(deviceLocale, unit);
  const { preferredAlertHour, preferredAlertMinute } = DEFAULT_SETTINGS;
  const alertTime = { preferredAlertHour, preferredAlertMinute };
  return {
    unit,
    bagSizeKg,
    capacityKg: null,
    levelKg: null,
    storageKg: 0,
    alertTime,
    seasonStartMonth: getDefaultSeasonStartMonth(deviceLocale),
  };
}

function createRecordDrafts(draft, now) {
  const settings = {
    type: "settings",
    ...DEFAULT_SETTINGS,
    ...draft.alertTime,
    unit: draft.unit,
    bagSize: draft.bagSizeKg,
    hopperCapacity: draft.capacityKg,
    startingInventoryKg: draft.storageKg,
    seasonStartMonth: draft.seasonStartMonth,
  };
  const level = Math.min(draft.levelKg, draft.capacityKg);
  return [settings, { type: "reading", at: now.toISOString(), level }];
}

/** Holds the answers of all steps in `draft`, and stores them after the last step. */
export function useSetupWizard(stepCount) {
  const { services, alertScheduler } = useRuntime();
  const saveRecords = useRecordStore((state) => state.saveRecords);
  const [draft, setDraft] = useState(() => createInitialDraft(services.deviceLocale.getLocale()));
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === stepCount - 1;

  function openStep(nextStepIndex, changes) {
    setDraft({ ...draft, ...changes });
    setStepIndex(nextStepIndex);
  }

  async function finishSetup(changes) {
    await saveRecords(createRecordDrafts({ ...draft, ...changes }, services.clock.getNow()));
    services.haptics.playSuccess();
    await alertScheduler.requestPermission();
  }

  return {
    draft,
    stepIndex,
    stepCount,
    isLastStep,
    openPreviousStep: (changes) => openStep(stepIndex - 1, changes),
    completeStep: (changes) =>
      isLastStep ? finishSetup(changes) : openStep(stepIndex + 1, changes),
  };
}
