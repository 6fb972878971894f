import { createContext, useCallback, useContext, useState } from "react";
import { AppSnackbar } from "../components/common/AppSnackbar.jsx";
import { WindowOverlay } from "../components/common/WindowOverlay.jsx";

const ShowSnackbarContext = createContext(null);
const SnackbarHeightContext = createContext(0);

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState({ key: 0, isVisible: false });
  const [height, setHeight] = useState(0);

  // A new key remounts the snackbar, which restarts its timeout.
  const showSnackbar = useCallback((message, action) => {
    setSnackbar(({ key }) => ({ key: key + 1, isVisible: true, message, action }));
  }, []);
  const hideSnackbar = () => setSnackbar((current) => ({ ...current, isVisible: false }));

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarHeightContext value={snackbar.isVisible ? height : 0}>
        {children}
      </SnackbarHeightContext>
      <WindowOverlay>
        <AppSnackbar
          key={snackbar.key}
          isVisible={snackbar.isVisible}
          message={snackbar.message}
          action={snackbar.action}
          onDismiss={hideSnackbar}
          onHeightChange={setHeight}
        />
      </WindowOverlay>
    </ShowSnackbarContext>
  );
}

/** Returns `showSnackbar(message, action)`, where `action` is an optional `{ label, onPress }`. */
export const useSnackbar = () => useContext(ShowSnackbarContext);

/** Height of the visible snackbar, or 0. */
export const useSnackbarHeight = () => useContext(SnackbarHeightContext);
