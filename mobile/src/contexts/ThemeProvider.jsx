import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { darkTheme, lightTheme } from "../constants/theme/index.js";
import { useRecordStore } from "../hooks/store/useRecordStore.js";
import { useServices } from "./RuntimeContext.jsx";

export function ThemeProvider({ children }) {
  const { appearance } = useServices();
  const preference = useRecordStore((state) => state.preferences.appearance);
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = scheme === "dark" ? darkTheme : lightTheme;

  // Native dialogs, pickers and the keyboard follow the native color scheme, not Paper's theme.
  useEffect(() => {
    appearance.setColorScheme(preference);
  }, [appearance, preference]);

  useEffect(() => {
    appearance.setBackgroundColor(theme.colors.background);
  }, [appearance, theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
