import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/common/AppText.jsx";
import { ChoiceChips } from "../../../components/input/ChoiceChips.jsx";
import { CurrencyRow } from "../../../components/input/CurrencyRow.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";

// A translation key cannot contain a dot.
const KEY_BY_SEPARATOR = { ".": "point", ",": "comma" };

function FormatChoice({ name, choice, onChange }) {
  const { t } = useLocalization();
  if (name === "currency") return <CurrencyRow value={choice.value} onChange={onChange} />;

  const options = choice.options.map((value) => ({
    value,
    label: t(`import.format.${name}.${KEY_BY_SEPARATOR[value] ?? value}`),
  }));
  return (
    <View style={styles.choice}>
      <AppText variant="rowTitle">{t(`import.format.${name}.title`)}</AppText>
      <ChoiceChips options={options} value={choice.value} onChange={onChange} />
    </View>
  );
}

/** Offers the alternatives to each assumed choice of `format`, and calls `onChange(name, value)`. */
export function FormatSection({ format, onChange }) {
  const { t } = useLocalization();
  const assumedNames = Object.keys(format).filter((name) => format[name].isAssumed);
  if (assumedNames.length === 0) return null;

  return (
    <ListSection title={t("import.format.section")} footnote={t("import.format.hint")}>
      {assumedNames.map((name) => (
        <FormatChoice
          key={name}
          name={name}
          choice={format[name]}
          onChange={(value) => onChange(name, value)}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
