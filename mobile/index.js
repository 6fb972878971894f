import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { App } from "./src/App.jsx";
import { runBackgroundRefresh } from "./src/runtime/backgroundRefresh.js";
import { defineBackgroundTask } from "./src/services/backgroundTask.js";
import { createBilling } from "./src/services/billing/createBilling.js";
import { finishOutstandingPurchases } from "./src/services/billing/finishOutstandingPurchases.js";
import { createNativeServices } from "./src/services/createNativeServices.js";

const { version, extra } = Constants.expoConfig;
const services = createNativeServices({
  apiUrl: extra.apiUrl,
  appInfo: { version, termsUrl: extra.termsUrl, privacyUrl: extra.privacyUrl },
  billing: createBilling(),
});

defineBackgroundTask(() =>
  Promise.all([runBackgroundRefresh(services), finishOutstandingPurchases(services)]),
);

finishOutstandingPurchases(services);
services.appState.subscribe((isActive) => {
  if (isActive) finishOutstandingPurchases(services);
});

function Root() {
  return createElement(App, { services });
}

registerRootComponent(Root);
