import { RecoveryScreen } from "../../screens/start/RecoveryScreen.jsx";
import { WelcomeScreen } from "../../screens/start/WelcomeScreen.jsx";
import { SetupScreen } from "../../screens/setup/SetupScreen.jsx";
import { MainTabs } from "../MainTabs.jsx";
import { DATA_ROUTES } from "./dataRoutes.js";
import { FUEL_ROUTES } from "./fuelRoutes.js";
import { HOUSEHOLD_ROUTES } from "./householdRoutes.js";
import { OUTLOOK_ROUTES } from "./outlookRoutes.js";
import { SERVICE_ROUTES } from "./serviceRoutes.js";
import { SETTINGS_ROUTES } from "./settingsRoutes.js";

/**
 * A route is `{ name, component, titleKey?, isSheet?, phases? }`. With `titleKey` it has a native
 * header. `phases` defaults to ["main"], and the first route of a phase is its initial route.
 */
export const ROUTES = [
  { name: "Recovery", component: RecoveryScreen, phases: ["recovery"] },
  { name: "Welcome", component: WelcomeScreen, phases: ["setup"] },
  { name: "Setup", component: SetupScreen, phases: ["setup"] },
  { name: "Tabs", component: MainTabs },
  ...FUEL_ROUTES,
  ...OUTLOOK_ROUTES,
  ...SERVICE_ROUTES,
  ...SETTINGS_ROUTES,
  ...DATA_ROUTES,
  ...HOUSEHOLD_ROUTES,
];
