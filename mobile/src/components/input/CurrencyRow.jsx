import { CURRENCIES } from "@hopperwise/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { ScrollIntoView } from "../layout/ScrollContent.jsx";
import { ListRow } from "../list/ListRow.jsx";
import { ChoiceChips } from "./ChoiceChips.jsx";
import { TextField } from "./TextField.jsx";

const COMMON_CURRENCIES = ["EUR", "USD", "GBP", "CHF", "CAD", "SEK", "DKK", "PLN"];
const MAX_RESULT_COUNT = 6;

function listCurrencyOptions(searchText, selectedCode) {
  const query = searchText.trim().toLowerCase();
  if (query === "") {
    return [...new Set([selectedCode, ...COMMON_CURRENCIES])].map((code) => ({
      value: code,
      label: code,
    }));
  }
  const codeMatches = CURRENCIES.filter(({ code }) => code.toLowerCase().startsWith(query));
  const nameMatches = CURRENCIES.filter(({ name }) => name.toLowerCase().includes(query));
  return [...new Set([...codeMatches, ...nameMatches])]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
}

function CurrencyPicker({ value, onChange }) {
  const { t } = useLocalization();
  const [searchText, setSearchText] = useState("");
  const options = listCurrencyOptions(searchText, value);
  return (
    <ScrollIntoView style={styles.picker}>
      <ChoiceChips options={options} value={value} onChange={onChange} />
      <TextField
        label={t("fields.searchCurrency")}
        autoCapitalize="characters"
        autoCorrect={false}
        value={searchText}
        onChange={setSearchText}
        hint={options.length === 0 && t("fields.noCurrencyFound")}
      />
    </ScrollIntoView>
  );
}

/** A row that expands into a currency picker. `value` is an ISO 4217 code. */
export function CurrencyRow({ value, onChange }) {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);

  function selectCurrency(code) {
    onChange(code);
    setIsOpen(false);
  }

  return (
    <View>
      <ListRow
        icon="cash-multiple"
        title={t("fields.currency")}
        value={value}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <CurrencyPicker value={value} onChange={selectCurrency} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm, paddingBottom: spacing.md },
});
