import { createApi } from "@hopperwise/mobile/src/api/createApi.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createFakeServices } from "../fakes/createFakeServices.js";
import { createFakeClock } from "../fakes/fakeClock.js";
import { applyScenario } from "../scenarios/index.js";
import { PreviewDateTimePicker } from "./components/PreviewDateTimePicker.jsx";
import { createPreviewAppearance } from "./previewAppearance.js";
import { createPreviewAppState } from "./previewAppState.js";
import { createPreviewBilling } from "./previewBilling.js";
import { createPreviewClipboard } from "./previewClipboard.js";
import { createPreviewClock } from "./previewClock.js";
import { createPreviewDeviceLocale } from "./previewDeviceLocale.js";
import { createPreviewDialogs } from "./previewDialogs.jsx";
import { previewDocumentPicker } from "./previewDocumentPicker.js";
import { createPreviewNetwork } from "./previewNetwork.js";
import { createPreviewSharing } from "./previewSharing.js";
import { previewTokenStore } from "./previewTokenStore.js";
import { parseUrlParameters, removeUrlParameter } from "./urlParameters.js";

/** Returns the services of the browser preview: the fakes, with browser versions where one helps. */
export async function createDevServices() {
  const { scenario, now, api, permission } = parseUrlParameters(window.location.search);
  const appearance = createPreviewAppearance();
  const services = createFakeServices({
    appearance,
    appState: createPreviewAppState(),
    billing: createPreviewBilling(),
    clipboard: createPreviewClipboard(),
    clock: now ? createFakeClock(now) : createPreviewClock(),
    DateTimePicker: PreviewDateTimePicker,
    deviceLocale: createPreviewDeviceLocale(),
    dialogs: createPreviewDialogs({ appearance }),
    documentPicker: previewDocumentPicker,
    idGenerator: { createId: () => crypto.randomUUID() },
    keyValueStorage: AsyncStorage,
    network: createPreviewNetwork(),
    sharing: createPreviewSharing(),
    tokenStore: previewTokenStore,
  });
  if (api !== "fake") services.api = createApi({ baseUrl: api, tokenStore: previewTokenStore });
  services.notifier.setPermission(permission);

  if (scenario) {
    await services.tokenStore.deleteToken();
    services.billing.revokePurchase();
    await applyScenario(scenario, services);
    // Otherwise a reload would apply the scenario again and discard every change.
    removeUrlParameter("scenario");
  }

  // Playwright and the browser console drive the fakes through this global.
  globalThis.hopperwise = services;
  return services;
}
