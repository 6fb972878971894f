import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { joinDetails } from "../../localization/joinDetails.js";
import { TextField } from "./TextField.jsx";

/** A TextField for a quantity in "weight" mode. `showsBags` adds the equivalent bag count. */
export function WeightField({ value, onChange, showsBags, ...fieldProps }) {
  const { unit, formatBags } = useFuelFormat();
  const { parseQuantity } = useQuantities();
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      maxLength={12}
      value={value.text}
      onChange={(text) => onChange(parseQuantity(text, "weight"))}
      suffix={joinDetails(unit, showsBags && value.amountKg > 0 && formatBags(value.amountKg))}
      {...fieldProps}
    />
  );
}
