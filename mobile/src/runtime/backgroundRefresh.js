import { getRuntime } from "./runtime.js";

/** Body of the periodic background task: receives household changes and extends the alert horizon. */
export async function runBackgroundRefresh(services) {
  const { recordStore, syncEngine, alertScheduler } = getRuntime(services);
  await recordStore.getState().load();
  await syncEngine.syncNow();
  await alertScheduler.rescheduleAlerts();
}
