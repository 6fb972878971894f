import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { shallow } from "zustand/shallow";
import { useRecordStore } from "../hooks/store/useRecordStore.js";
import { createLocalization } from "../localization/localization.js";
import { useServices } from "./RuntimeContext.jsx";

const LocalizationContext = createContext(null);

// Android keeps the app running when the user changes the language or the clock format.
function useDeviceLocale() {
  const { appState, deviceLocale } = useServices();
  const [locale, setLocale] = useState(() => deviceLocale.getLocale());

  useEffect(() => {
    return appState.subscribe(() => {
      const currentLocale = deviceLocale.getLocale();
      if (!shallow(locale, currentLocale)) setLocale(currentLocale);
    });
  }, [appState, deviceLocale, locale]);

  return locale;
}

export function LocalizationProvider({ children }) {
  const language = useRecordStore((state) => state.preferences.language);
  const deviceLocale = useDeviceLocale();
  const localization = useMemo(
    () => createLocalization(language, deviceLocale),
    [language, deviceLocale],
  );
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export const useLocalization = () => useContext(LocalizationContext);
