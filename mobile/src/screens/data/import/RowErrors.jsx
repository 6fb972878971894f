import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { ScreenHeading } from "../../../components/layout/ScreenHeading.jsx";
import { ListRow } from "../../../components/list/ListRow.jsx";
import { ListSection } from "../../../components/list/ListSection.jsx";
import { radii, spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { useBottomInset } from "../../../hooks/useBottomInset.js";
import { useColors } from "../../../hooks/useColors.js";

const SHOWN_COUNT = 5;

// Side-by-side tables share row numbers.
const getRowKey = ({ rowNumber }, index) => `${rowNumber}-${index}`;

// The skipped days of a daily log would otherwise hide the rows that need a correction.
const sortRejectedFirst = (rowErrors) => [
  ...rowErrors.filter(({ isSkipped }) => !isSkipped),
  ...rowErrors.filter(({ isSkipped }) => isSkipped),
];

function RowErrorRow({ rowError: { rowNumber, code, value, isSkipped } }) {
  const { t } = useLocalization();
  return (
    <ListRow
      accessible
      icon={isSkipped ? "debug-step-over" : "alert-outline"}
      tone={isSkipped ? "neutral" : "warning"}
      title={t("import.rows.number", { rowNumber })}
      subtitle={t(`import.rowErrors.${code}`, { value })}
    />
  );
}

/** The first rejected or skipped rows. */
export function RowErrorsSection({ rowErrors, onShowAll }) {
  const { t, formatNumber } = useLocalization();
  if (rowErrors.length === 0) return null;
  const shownErrors = sortRejectedFirst(rowErrors).slice(0, SHOWN_COUNT);
  return (
    <ListSection title={t("import.rows.section")}>
      {shownErrors.map((rowError, index) => (
        <RowErrorRow key={getRowKey(rowError, index)} rowError={rowError} />
      ))}
      {rowErrors.length > SHOWN_COUNT && (
        <ListRow
          icon="format-list-numbered"
          title={t("import.preview.showAllRows", { rowCount: formatNumber(rowErrors.length) })}
          onPress={onShowAll}
        />
      )}
    </ListSection>
  );
}

/** Every rejected or skipped row. A file can have 20,000, so the list is virtualized. */
export function RowErrorsStep({ flow }) {
  const { t } = useLocalization();
  const backgroundColor = useColors().surface;
  const paddingBottom = useBottomInset() + spacing.lg;
  const rowErrors = sortRejectedFirst(flow.parseResult.rowErrors);

  function renderItem({ item, index }) {
    const isFirst = index === 0;
    const isLast = index === rowErrors.length - 1;
    return (
      <View
        style={[
          styles.row,
          { backgroundColor },
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
        ]}
      >
        {!isFirst && <Divider bold />}
        <RowErrorRow rowError={item} />
      </View>
    );
  }

  return (
    <FlashList
      data={rowErrors}
      renderItem={renderItem}
      keyExtractor={getRowKey}
      ListHeaderComponent={
        <ScreenHeading title={t("import.rows.section")} message={t("import.rows.message")} />
      }
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
