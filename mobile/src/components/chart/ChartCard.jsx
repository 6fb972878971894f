import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { spacing } from "../../constants/theme/index.js";
import { useTextLayout } from "../../hooks/useTextLayout.js";
import { joinDetails } from "../../localization/joinDetails.js";
import { AppText, Caption } from "../common/AppText.jsx";
import { Card } from "../common/Card.jsx";
import { ChartFrame } from "./ChartFrame.jsx";
import { ChartLegend } from "./ChartLegend.jsx";
import { DateLine, Dot } from "./ChartMarks.jsx";
import { useChartLayout } from "./useChartLayout.js";
import { usePointSelection } from "./usePointSelection.js";

const renderSelectedDot = (point) => <Dot point={point} color="onSurface" radius={5} isHollow />;

function ChartHeader({ title, caption, hasLongCaption }) {
  const { isNarrow, isStacked } = useTextLayout();
  const isRow = !isNarrow && !hasLongCaption;
  // The line limit keeps the plot from moving under the finger when the caption changes.
  return (
    <View style={isRow && styles.headerRow}>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      <Caption
        numberOfLines={isStacked ? 2 : 1}
        adjustsFontSizeToFit
        style={isRow && styles.rowCaption}
      >
        {caption.label}
        {caption.value && " · "}
        <AppText variant="captionStrong">{caption.value}</AppText>
      </Caption>
    </View>
  );
}

/**
 * A titled chart that shows the value of a touched point. `plot` is passed to useChartLayout, and
 * `children` are its marks. `caption` and the result of `describePoint(point)` are
 * `{ label, value? }`. A screen reader speaks `summary`, and can step through the points.
 */
export function ChartCard({
  title,
  caption,
  hasLongCaption,
  summary,
  plot,
  legend,
  describePoint,
  renderSelection = renderSelectedDot,
  children,
}) {
  const { layout, onLayout } = useChartLayout(plot);
  const selection = usePointSelection(layout, plot.points, title);
  const { selectedPoint } = selection;
  const pointCaption = selectedPoint && describePoint(selectedPoint);

  return (
    <Card style={styles.card}>
      <ChartHeader
        title={title}
        caption={pointCaption ?? caption}
        hasLongCaption={hasLongCaption}
      />
      <GestureDetector gesture={selection.gesture} touchAction="pan-y">
        <View
          accessible
          aria-label={summary}
          aria-valuetext={joinDetails(pointCaption?.label, pointCaption?.value)}
          {...selection.accessibilityProps}
        >
          <ChartFrame layout={layout} onLayout={onLayout}>
            {selectedPoint && <DateLine date={selectedPoint.date} color="outline" />}
            {children}
            {selectedPoint && renderSelection(selectedPoint)}
          </ChartFrame>
        </View>
      </GestureDetector>
      {legend && <ChartLegend entries={legend} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  headerRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  rowCaption: { flex: 1, textAlign: "right" },
});
