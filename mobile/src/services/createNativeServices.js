import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { createApi } from "../api/createApi.js";
import { appearance } from "./appearance.js";
import { appState } from "./appState.js";
import { backgroundTask } from "./backgroundTask.js";
import { clipboard } from "./clipboard.js";
import { clock } from "./clock.js";
import { AndroidDateTimePicker } from "./dateTimePicker/AndroidDateTimePicker.js";
import { IosDateTimePicker } from "./dateTimePicker/IosDateTimePicker.jsx";
import { deviceLocale } from "./deviceLocale.js";
import { dialogs } from "./dialogs.js";
import { documentPicker } from "./documentPicker.js";
import { haptics } from "./haptics.js";
import { idGenerator } from "./idGenerator.js";
import { links } from "./links.js";
import { network } from "./network.js";
import { createNotifier } from "./notifier/createNotifier.js";
import { sharing } from "./sharing.js";
import { createSplashScreen } from "./splashScreen.js";
import { tokenStore } from "./tokenStore.js";

/** Returns the phone's services. The entry passes in those that depend on how the app was built. */
export function createNativeServices({ apiUrl, appInfo, billing }) {
  return {
    api: createApi({ baseUrl: apiUrl, tokenStore }),
    appearance,
    appInfo,
    appState,
    backgroundTask,
    billing,
    clipboard,
    clock,
    DateTimePicker: Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker }),
    deviceLocale,
    dialogs,
    documentPicker,
    haptics,
    idGenerator,
    keyValueStorage: AsyncStorage,
    links,
    network,
    notifier: createNotifier(),
    sharing,
    splashScreen: createSplashScreen(),
    tokenStore,
  };
}
