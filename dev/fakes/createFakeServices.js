import { createFakeApi, createFakeServer } from "./fakeApi/index.js";
import { createFakeAppearance } from "./fakeAppearance.js";
import { fakeAppInfo } from "./fakeAppInfo.js";
import { createFakeAppState } from "./fakeAppState.js";
import { createFakeBackgroundTask } from "./fakeBackgroundTask.js";
import { createFakeBilling } from "./fakeBilling.js";
import { createFakeClipboard } from "./fakeClipboard.js";
import { createFakeClock } from "./fakeClock.js";
import { FakeDateTimePicker } from "./FakeDateTimePicker.js";
import { createFakeDeviceLocale } from "./fakeDeviceLocale.js";
import { createFakeDialogs } from "./fakeDialogs.js";
import { createFakeDocumentPicker } from "./fakeDocumentPicker.js";
import { createFakeHaptics } from "./fakeHaptics.js";
import { createFakeIdGenerator } from "./fakeIdGenerator.js";
import { createFakeKeyValueStorage } from "./fakeKeyValueStorage.js";
import { createFakeLinks } from "./fakeLinks.js";
import { createFakeNetwork } from "./fakeNetwork.js";
import { createFakeNotifier } from "./fakeNotifier.js";
import { createFakeSharing } from "./fakeSharing.js";
import { createFakeSplashScreen } from "./fakeSplashScreen.js";
import { createFakeTokenStore } from "./fakeTokenStore.js";

/**
 * Returns the services of one in-memory device. Each fake lists its service methods first and its
 * test controls after a blank line. `overrides` replaces services by name; two devices that share
 * a household take the same `fakeServer`.
 */
export function createFakeServices(overrides = {}) {
  const {
    clock = createFakeClock(),
    network = createFakeNetwork(),
    tokenStore = createFakeTokenStore(),
    fakeServer = createFakeServer({ clock }),
  } = overrides;

  return {
    api: createFakeApi({ server: fakeServer, tokenStore, network }),
    appearance: createFakeAppearance(),
    appInfo: fakeAppInfo,
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    clock,
    DateTimePicker: FakeDateTimePicker,
    deviceLocale: createFakeDeviceLocale(),
    dialogs: createFakeDialogs(),
    documentPicker: createFakeDocumentPicker(),
    fakeServer,
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    keyValueStorage: createFakeKeyValueStorage(),
    links: createFakeLinks(),
    network,
    notifier: createFakeNotifier({ clock }),
    sharing: createFakeSharing(),
    splashScreen: createFakeSplashScreen(),
    tokenStore,
    ...overrides,
  };
}
