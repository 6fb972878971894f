import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { useTextLayout } from "../../hooks/useTextLayout.js";
import { AppText, Caption } from "./AppText.jsx";
import { Card } from "./Card.jsx";
import { Touchable } from "./Touchable.jsx";

// About the width of a four-digit figure with its unit.
const MAX_SHORT_TEXT_LENGTH = 12;

/** A column shrinks only if wrapping its text makes it narrower, so that a figure never breaks. */
function hasLongText({ label, caption }) {
  return [label, caption].some((text) => text?.length > MAX_SHORT_TEXT_LENGTH);
}

function Statistic({ label, value, unit, caption, onPress, isNarrow }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.statistic}>
      <Caption>{label}</Caption>
      <AppText variant="statistic" style={isNarrow && styles.narrowFigure}>
        {value}
        {unit && <Caption style={styles.unit}>{` ${unit}`}</Caption>}
      </AppText>
      {caption && <Caption>{caption}</Caption>}
    </Container>
  );
}

/** Figures side by side. Each of `statistics` is `{ label, value, unit?, caption?, onPress? }`. */
export function StatisticsCard({ statistics, footnote }) {
  const borderColor = useColors().outlineVariant;
  const { isNarrow, isStacked } = useTextLayout();
  const gap = isNarrow ? spacing.sm : spacing.md;
  const dividerStyle = isStacked
    ? { borderColor, borderTopWidth: 1, paddingTop: gap }
    : { borderColor, borderLeftWidth: 1, paddingLeft: gap };

  return (
    <Card>
      <View style={[{ gap }, !isStacked && styles.row]}>
        {statistics.map((statistic, index) => (
          <View
            key={statistic.label}
            style={[
              styles.column,
              hasLongText(statistic) && styles.shrinkingColumn,
              index > 0 && dividerStyle,
            ]}
          >
            <Statistic {...statistic} isNarrow={isNarrow && !isStacked} />
          </View>
        ))}
      </View>
      {footnote && (
        <Caption variant="small" isCentered={!isStacked} style={styles.footnote}>
          {footnote}
        </Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flexGrow: 1 },
  shrinkingColumn: { flexShrink: 1 },
  narrowFigure: { fontSize: 18 },
  statistic: { flexGrow: 1 },
  footnote: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  unit: { letterSpacing: 0 },
});
