import { createAlertScheduler } from "../alerts/alertScheduler.js";
import { createRecordStore } from "../storage/recordStore.js";
import { createHouseholdActions } from "../sync/householdActions.js";
import { createSyncEngine } from "../sync/syncEngine.js";
import { createTimeStore } from "./timeStore.js";

const runtimeByServices = new WeakMap();

function createRuntime(services) {
  const recordStore = createRecordStore(services);
  const timeStore = createTimeStore({ recordStore, services });
  const alertScheduler = createAlertScheduler({ recordStore, services });
  const syncEngine = createSyncEngine({ recordStore, services });
  const householdActions = createHouseholdActions({ recordStore, syncEngine, services });

  /** Loads the data and runs the subscribers of the open app until the returned function is called. */
  function startRuntime() {
    const stopTimeUpdates = timeStore.getState().startUpdates();
    const stopScheduling = alertScheduler.startScheduling();
    syncEngine.start();
    recordStore.getState().load();
    services.backgroundTask.register();

    return function stopRuntime() {
      stopTimeUpdates();
      stopScheduling();
      syncEngine.stop();
    };
  }

  return {
    services,
    recordStore,
    timeStore,
    alertScheduler,
    syncEngine,
    householdActions,
    startRuntime,
  };
}

/**
 * Returns the stores and background loops for `services`. The background task can run in the same
 * process as the screens, and both must use one record store, so each `services` has one runtime.
 */
export function getRuntime(services) {
  if (!runtimeByServices.has(services)) runtimeByServices.set(services, createRuntime(services));
  return runtimeByServices.get(services);
}
