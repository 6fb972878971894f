import { createContext, useContext, useMemo, useState } from "react";
import { AppSnackbar } from "../components/common/AppSnackbar.jsx";
import { WindowOverlay } from "../components/common/WindowOverlay.jsx";

const SnackbarActionsContext = createContext(null);
const SnackbarHeightContext = createContext(0);

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState({ key: 0, isVisible: false });
  const [height, setHeight] = useState(0);

  const actions = useMemo(
    () => ({
      // A new key remounts the snackbar, which restarts its timeout.
      showSnackbar: (message, action) =>
        setSnackbar(({ key }) => ({ key: key + 1, isVisible: true, message, action })),
      hideSnackbar: () => setSnackbar((current) => ({ ...current, isVisible: false })),
    }),
    [],
  );

  return (
    <SnackbarActionsContext value={actions}>
      <SnackbarHeightContext value={snackbar.isVisible ? height : 0}>
        {children}
      </SnackbarHeightContext>
      <WindowOverlay>
        <AppSnackbar
          key={snackbar.key}
          isVisible={snackbar.isVisible}
          message={snackbar.message}
          action={snackbar.action}
          onDismiss={actions.hideSnackbar}
          onHeightChange={setHeight}
        />
      </WindowOverlay>
    </SnackbarActionsContext>
  );
}

/** Returns `showSnackbar(message, action)`, where `action` is an optional `{ label, onPress }`. */
export const useSnackbar = () => useContext(SnackbarActionsContext).showSnackbar;

export const useHideSnackbar = () => useContext(SnackbarActionsContext).hideSnackbar;

/** Height of the visible snackbar, or 0. */
export const useSnackbarHeight = () => useContext(SnackbarHeightContext);
