import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { LocalizationProvider } from "./contexts/LocalizationContext.jsx";
import { QueryProvider } from "./contexts/QueryProvider.jsx";
import { RuntimeProvider } from "./contexts/RuntimeContext.jsx";
import { SnackbarProvider } from "./contexts/SnackbarContext.jsx";
import { ThemeProvider } from "./contexts/ThemeProvider.jsx";
import { AppNavigation } from "./navigation/AppNavigation.jsx";

/** `services` holds everything that touches the device or the network. */
export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeProvider services={services}>
          <QueryProvider>
            <LocalizationProvider>
              <ThemeProvider>
                <SnackbarProvider>
                  <AppNavigation />
                </SnackbarProvider>
              </ThemeProvider>
            </LocalizationProvider>
          </QueryProvider>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
