import { addCalendarDays } from "@hopperwise/core";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/common/AppText.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useToday } from "../../../hooks/store/useNow.js";

/** Returns a header row and two data rows. */
function useExampleRows(recordType) {
  const { t, formatDate, formatNumber, formatPercent } = useLocalization();
  const today = useToday();
  const formatPastDate = (ageDays) => formatDate(addCalendarDays(today, -ageDays));
  const rowsByRecordType = {
    delivery: [
      [t("import.fields.date"), t("units.bagsMode"), t("import.fields.cost")],
      [formatPastDate(120), "65", "380"],
      [formatPastDate(30), "10", formatNumber(64.95, 2)],
    ],
    refill: [
      [t("import.fields.date"), t("import.fields.time"), t("units.bagsMode")],
      [formatPastDate(5), "07:30", "2"],
      [formatPastDate(2), "18:00", formatNumber(1.5, 1)],
    ],
    reading: [
      [t("import.fields.date"), t("import.fields.time"), t("import.fields.level")],
      [formatPastDate(5), "07:30", formatPercent(90)],
      [formatPastDate(2), "18:00", formatPercent(45)],
    ],
  };
  return rowsByRecordType[recordType];
}

export function ExampleTable({ recordType }) {
  const { t } = useLocalization();
  const rows = useExampleRows(recordType);
  return (
    <ListSection title={t("import.pick.example")} footnote={t("import.pick.hint")}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} accessible style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              variant={rowIndex === 0 ? "captionStrong" : "caption"}
              style={columnIndex === 0 ? styles.dateCell : styles.numberCell}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingVertical: spacing.sm },
  dateCell: { flex: 4 },
  numberCell: { flex: 3, textAlign: "right" },
});
