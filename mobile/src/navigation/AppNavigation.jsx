import { NavigationContainer } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useTheme } from "react-native-paper";
import { createNavigationTheme } from "../constants/theme/index.js";
import { FuelFormatProvider } from "../contexts/FuelFormatContext.jsx";
import { useServices } from "../contexts/RuntimeContext.jsx";
import { useRecordStore, useSettings } from "../hooks/store/useRecordStore.js";
import { RootStack } from "./RootStack.jsx";

function getAppPhase(status, settings) {
  if (status === "failed") return "recovery";
  return settings ? "main" : "setup";
}

/** Keeps the splash screen visible until the stored data has been read. */
export function AppNavigation() {
  const { splashScreen } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const status = useRecordStore((state) => state.status);
  const settings = useSettings();
  const isLoading = status === "loading";

  useEffect(() => {
    if (!isLoading) splashScreen.hide();
  }, [isLoading, splashScreen]);

  if (isLoading) return null;
  return (
    <FuelFormatProvider unit={settings?.unit} bagSize={settings?.bagSize}>
      <NavigationContainer theme={navigationTheme}>
        <RootStack phase={getAppPhase(status, settings)} />
      </NavigationContainer>
    </FuelFormatProvider>
  );
}
