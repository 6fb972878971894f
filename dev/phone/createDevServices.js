import { runBackgroundRefresh } from "@hopperwise/mobile/src/runtime/backgroundRefresh.js";
import { defineBackgroundTask } from "@hopperwise/mobile/src/services/backgroundTask.js";
import { createNativeServices } from "@hopperwise/mobile/src/services/createNativeServices.js";
import Constants from "expo-constants";
import { fakeAppInfo } from "../fakes/fakeAppInfo.js";
import { createFakeBilling } from "../fakes/fakeBilling.js";
import { applyScenario } from "../scenarios/index.js";

const BACKEND_PORT = 4000;

/** Returns the phone's real services, with fake billing and the backend that runs beside Metro. */
export async function createDevServices() {
  const metroHostname = new URL(`http://${Constants.expoConfig.hostUri}`).hostname;
  const services = createNativeServices({
    apiUrl: `http://${metroHostname}:${BACKEND_PORT}`,
    appInfo: fakeAppInfo,
    billing: createFakeBilling(),
  });
  defineBackgroundTask(() => runBackgroundRefresh(services));

  const scenario = process.env.EXPO_PUBLIC_SCENARIO;
  if (scenario) await applyScenario(scenario, services);
  return services;
}
