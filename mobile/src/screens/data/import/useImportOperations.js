import { findNewest, parseImportCsvInBatches, planImport, planImportUndo } from "@hopperwise/core";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useRuntime } from "../../../contexts/RuntimeContext.jsx";
import { getDefaultCurrency } from "../../../localization/regionalDefaults.js";
import { canEditSharedData } from "../../../sync/syncState.js";

/** Binds core's import functions to the dataset and the time at the moment of each call. */
export function useImportOperations() {
  const { locale } = useLocalization();
  const { recordStore, services } = useRuntime();
  const { clock, deviceLocale, idGenerator } = services;

  function parseText(text, options) {
    const { settings, deliveries } = recordStore.getState().dataset;
    const lastCurrency = findNewest(deliveries, "date")?.currency;
    return parseImportCsvInBatches(text, {
      locale,
      unit: settings.unit,
      bagSizeKg: settings.bagSize,
      hopperCapacityKg: settings.hopperCapacity,
      currency: lastCurrency ?? getDefaultCurrency(deviceLocale.getLocale()),
      now: clock.getNow(),
      ...options,
    });
  }

  function planRecords(records, keepStorage) {
    return planImport(recordStore.getState().dataset, records, {
      now: clock.getNow(),
      createId: () => idGenerator.createId(),
      keepStorage,
    });
  }

  // The server would restore a supplier that a member deletes, and an import made before that
  // sync would create it a second time.
  function planUndo(savedRecords) {
    const state = recordStore.getState();
    return planImportUndo(state.dataset, savedRecords, {
      canDeleteSuppliers: canEditSharedData(state),
    });
  }

  return { parseText, planRecords, planUndo };
}
