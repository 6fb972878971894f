import { parseDecimal } from "@hopperwise/core";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { TextField } from "./TextField.jsx";

/** A TextField whose value is `{ text, number }`. `number` is null unless `text` is a number. */
export function NumberField({ value, onChange, ...fieldProps }) {
  const { locale } = useLocalization();
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      value={value.text}
      onChange={(text) => onChange({ text, number: parseDecimal(text, locale) })}
      {...fieldProps}
    />
  );
}
