import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { typography } from "../constants/theme/index.js";
import { useLocalization } from "../contexts/LocalizationContext.jsx";
import { useColors } from "../hooks/useColors.js";
import { ROUTES } from "./routes/index.js";

const Stack = createNativeStackNavigator();

const SHEET_OPTIONS = { presentation: "transparentModal", animation: "fade", headerShown: false };

/** Shows the routes of `phase`: "recovery", "setup" or "main". */
export function RootStack({ phase }) {
  const { t } = useLocalization();
  const colors = useColors();
  const { fontSize, fontWeight } = typography.cardTitle;
  const routes = ROUTES.filter(({ phases = ["main"] }) => phases.includes(phase));

  function getRouteOptions({ isSheet, titleKey }) {
    if (isSheet) return SHEET_OPTIONS;
    return titleKey ? { title: t(titleKey) } : { headerShown: false };
  }

  // navigationKey also closes the routes that the previous and the next phase share.
  return (
    <Stack.Navigator
      screenOptions={{
        // By default, iOS 26 goes back on any drag to the right, also on a chart or a slider.
        fullScreenGestureEnabled: false,
        headerShadowVisible: false,
        headerTitleAlign: "center",
        headerBackButtonDisplayMode: "minimal",
        headerTintColor: colors.primary,
        headerTitleStyle: { color: colors.onSurface, fontSize, fontWeight },
      }}
    >
      <Stack.Group navigationKey={phase}>
        {routes.map((route) => (
          <Stack.Screen
            key={route.name}
            name={route.name}
            component={route.component}
            options={getRouteOptions(route)}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
