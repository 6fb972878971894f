import { darkTheme, lightTheme } from "@hopperwise/mobile/src/constants/theme/index.js";
import { useSyncExternalStore } from "react";
import { createRoot } from "react-dom/client";
import { useColorScheme } from "react-native";
import { createFakeDialogs } from "../fakes/fakeDialogs.js";
import { AlertDialog } from "./components/AlertDialog.jsx";

function DialogHost({ dialogs, appearance }) {
  const dialog = useSyncExternalStore(dialogs.subscribe, dialogs.getOpenDialog);
  const preferredScheme = useSyncExternalStore(appearance.subscribe, appearance.getColorScheme);
  const systemScheme = useColorScheme();
  if (!dialog) return null;

  const colorScheme = preferredScheme === "system" ? systemScheme : preferredScheme;
  return (
    <AlertDialog
      dialog={dialog}
      theme={colorScheme === "dark" ? darkTheme : lightTheme}
      onPressButton={dialogs.pressButton}
      onDismiss={dialogs.dismissDialog}
    />
  );
}

/** Draws the fake's open dialog in a React root of its own, above the app like a system alert. */
export function createPreviewDialogs({ appearance }) {
  const dialogs = createFakeDialogs();
  const container = document.body.appendChild(document.createElement("div"));
  createRoot(container).render(<DialogHost dialogs={dialogs} appearance={appearance} />);
  return dialogs;
}
