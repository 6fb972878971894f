import { createContext, useContext, useMemo } from "react";
import { createFuelFormat } from "../localization/fuelFormat.js";
import { useLocalization } from "./LocalizationContext.jsx";

const FuelFormatContext = createContext(null);

/** The app provides the stored `unit` and `bagSize`; setup provides the values being entered. */
export function FuelFormatProvider({ unit, bagSize, children }) {
  const localization = useLocalization();
  const fuelFormat = useMemo(
    () => createFuelFormat(localization, { unit, bagSize }),
    [localization, unit, bagSize],
  );
  return <FuelFormatContext value={fuelFormat}>{children}</FuelFormatContext>;
}

export const useFuelFormat = () => useContext(FuelFormatContext);
