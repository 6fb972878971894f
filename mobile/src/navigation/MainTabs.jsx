import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/common/Icon.jsx";
import { TAB_BAR_HEIGHT, typography } from "../constants/theme/index.js";
import { useLocalization } from "../contexts/LocalizationContext.jsx";
import { useServices } from "../contexts/RuntimeContext.jsx";
import { useColors } from "../hooks/useColors.js";
import { useTextLayout } from "../hooks/useTextLayout.js";
import { DashboardScreen } from "../screens/dashboard/DashboardScreen.jsx";
import { HistoryScreen } from "../screens/history/HistoryScreen.jsx";
import { ServiceScreen } from "../screens/service/ServiceScreen.jsx";
import { SettingsScreen } from "../screens/settings/SettingsScreen.jsx";
import { TrendsScreen } from "../screens/trends/TrendsScreen.jsx";
import { useNotificationTaps } from "./useNotificationTaps.js";

const Tabs = createBottomTabNavigator();

const TABS = [
  {
    name: "Dashboard",
    component: DashboardScreen,
    icon: "home-variant-outline",
    focusedIcon: "home-variant",
  },
  { name: "History", component: HistoryScreen, icon: "history" },
  { name: "Trends", component: TrendsScreen, icon: "chart-bar" },
  { name: "Service", component: ServiceScreen, icon: "wrench-outline", focusedIcon: "wrench" },
  { name: "Settings", component: SettingsScreen, icon: "cog-outline", focusedIcon: "cog" },
];

export function MainTabs() {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isNarrow } = useTextLayout();
  useNotificationTaps();

  function getTabOptions({ name, icon, focusedIcon = icon }) {
    return {
      title: t(`tabs.${name}`),
      // The default label on iOS appends English text in every language.
      tabBarAccessibilityLabel: t(`tabs.${name}`),
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? focusedIcon : icon}
          size={24}
          color={focused ? "primary" : undefined}
        />
      ),
    };
  }

  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: () => haptics.playSelection() }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: [styles.label, isNarrow && styles.narrowLabel],
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={getTabOptions(tab)}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the label the tab's own padding, which long translations need.
  label: { ...typography.small, fontWeight: "600", marginHorizontal: -5, maxWidth: "130%" },
  narrowLabel: { fontSize: 10, letterSpacing: -0.3 },
});
