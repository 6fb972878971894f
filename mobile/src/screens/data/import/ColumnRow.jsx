import { StyleSheet, View } from "react-native";
import { ChoiceChips } from "../../../components/input/ChoiceChips.jsx";
import { ScrollIntoView } from "../../../components/layout/ScrollContent.jsx";
import { ListRow } from "../../../components/list/ListRow.jsx";
import { spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { joinDetails } from "../../../localization/joinDetails.js";

const SAMPLE_COUNT = 2;
const MAX_TEXT_LENGTH = 48;

const ICON_BY_FIELD = {
  date: "calendar-outline",
  time: "clock-outline",
  exactTime: "clock-check-outline",
  type: "shape-outline",
  amount: "weight",
  level: "gauge",
  levelAfter: "gauge",
  filledToTop: "gauge-full",
  unit: "scale-balance",
  bagSize: "sack-outline",
  cost: "cash",
  price: "tag-outline",
  currency: "cash-multiple",
  supplier: "storefront-outline",
  note: "note-text-outline",
};

function truncateText(text) {
  return text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH)}…` : text;
}

/** A column of the file, which expands into a field picker. A null `field` ignores the column. */
export function ColumnRow({ column, field, mappableFields, isOpen, onOpenChange, onChange }) {
  const { t } = useLocalization();
  const sampleValues = [...new Set(column.sampleValues)].slice(0, SAMPLE_COUNT);
  const getFieldLabel = (name) => t(name ? `import.fields.${name}` : "import.columns.unused");
  const options = [...mappableFields, null].map((value) => ({
    value,
    label: getFieldLabel(value),
  }));

  return (
    <View>
      <ListRow
        icon={field ? ICON_BY_FIELD[field] : "minus"}
        tone={field ? "primary" : "neutral"}
        title={
          truncateText(column.header) || t("import.columns.unnamed", { number: column.index + 1 })
        }
        subtitle={truncateText(joinDetails(...sampleValues))}
        value={getFieldLabel(field)}
        aria-expanded={isOpen}
        onPress={() => onOpenChange(!isOpen)}
      />
      {isOpen && (
        <ScrollIntoView style={styles.picker}>
          <ChoiceChips options={options} value={field} onChange={onChange} />
        </ScrollIntoView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingBottom: spacing.lg },
});
