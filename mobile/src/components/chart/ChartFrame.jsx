import { createContext, useContext } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../hooks/useColors.js";
import { Caption } from "../common/AppText.jsx";

const DATE_TICK_LENGTH = 4;
const DATE_LABEL_WIDTH = 120;
const LINE_HEIGHT_RATIO = 1.3;

const LayoutContext = createContext(null);

export const useFrameLayout = () => useContext(LayoutContext);

function createGridPath({ left, right, bottom, valueTicks, dateTicks }) {
  const gridLines = [bottom, ...valueTicks.map(({ y }) => y)].map((y) => `M${left},${y}H${right}`);
  const tickMarks = dateTicks.map(({ x }) => `M${x},${bottom}v${DATE_TICK_LENGTH}`);
  return [...gridLines, ...tickMarks].join("");
}

/** Grid lines and axis labels around `children`, which are the components of ChartMarks.jsx. */
export function ChartFrame({ layout, onLayout, children }) {
  const colors = useColors();
  const { width, height, fontSize, valueTicks, dateTicks } = layout;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);

  // The layout's fontSize already includes the system's text scale.
  const renderLabel = (label, positionStyle) => (
    <Caption
      key={label}
      allowFontScaling={false}
      style={[styles.label, { fontSize, lineHeight }, positionStyle]}
    >
      {label}
    </Caption>
  );

  return (
    <View aria-hidden onLayout={onLayout} style={[styles.frame, { height: height + lineHeight }]}>
      <Svg width={width} height={height}>
        <Path d={createGridPath(layout)} fill="none" stroke={colors.outlineVariant} />
        <LayoutContext value={layout}>{children}</LayoutContext>
      </Svg>
      {valueTicks.map(({ label, y }) => renderLabel(label, { top: y - lineHeight / 2 }))}
      {dateTicks.map(({ label, labelX }) =>
        renderLabel(label, [styles.dateLabel, { left: labelX - DATE_LABEL_WIDTH / 2 }]),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
  label: { position: "absolute" },
  dateLabel: { bottom: 0, width: DATE_LABEL_WIDTH, textAlign: "center" },
});
