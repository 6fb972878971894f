import { NotificationsScreen } from "../../screens/settings/NotificationsScreen.jsx";
import { AppearanceScreen, LanguageScreen } from "../../screens/settings/PreferenceScreens.jsx";
import { PrivacyScreen } from "../../screens/settings/PrivacyScreen.jsx";
import {
  AlertTimeSheet,
  BagSizeSheet,
  CapacitySheet,
  SeasonStartSheet,
  StartingInventorySheet,
  UnitsSheet,
} from "../../screens/settings/SettingEditors.jsx";
import { ThresholdsScreen } from "../../screens/settings/ThresholdsScreen.jsx";
import { SupplierSheet } from "../../screens/suppliers/SupplierSheet.jsx";
import { SuppliersScreen } from "../../screens/suppliers/SuppliersScreen.jsx";

export const SETTINGS_ROUTES = [
  { name: "Units", component: UnitsSheet, isSheet: true },
  { name: "BagSize", component: BagSizeSheet, isSheet: true },
  { name: "Capacity", component: CapacitySheet, isSheet: true },
  { name: "StartingInventory", component: StartingInventorySheet, isSheet: true },
  { name: "SeasonStart", component: SeasonStartSheet, isSheet: true },
  { name: "AlertTime", component: AlertTimeSheet, isSheet: true },
  { name: "Thresholds", component: ThresholdsScreen, titleKey: "settings.Thresholds.title" },
  {
    name: "Notifications",
    component: NotificationsScreen,
    titleKey: "settings.Notifications.title",
  },
  { name: "Appearance", component: AppearanceScreen, titleKey: "settings.Appearance.title" },
  { name: "Language", component: LanguageScreen, titleKey: "settings.Language.title" },
  { name: "Privacy", component: PrivacyScreen, titleKey: "settings.Privacy.title" },
  { name: "Suppliers", component: SuppliersScreen, titleKey: "settings.Suppliers.title" },
  { name: "Supplier", component: SupplierSheet, isSheet: true },
];
