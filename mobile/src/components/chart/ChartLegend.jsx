import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { spacing } from "../../constants/theme/index.js";
import { useColors } from "../../hooks/useColors.js";
import { Caption } from "../common/AppText.jsx";
import { AREA_OPACITY, DOTTED_LINE_PROPS, ESTIMATED_OPACITY } from "./ChartMarks.jsx";

const SYMBOL_SIZE = 12;

const renderSquare = (color, opacity) => (
  <Rect width={SYMBOL_SIZE} height={SYMBOL_SIZE} rx={3} fill={color} fillOpacity={opacity} />
);

const RENDERER_BY_SYMBOL = {
  bar: (color) => renderSquare(color, 1),
  estimatedBar: (color) => renderSquare(color, ESTIMATED_OPACITY),
  area: (color) => renderSquare(color, AREA_OPACITY),
  dottedLine: (color) => <Path d="M1.5,6h9" {...DOTTED_LINE_PROPS} stroke={color} />,
  dateLine: (color) => <Path d="M6,0v12" stroke={color} strokeWidth={1.5} />,
  dot: (color) => <Circle cx={6} cy={6} r={4.5} fill={color} />,
};

/** Each of `entries` is `{ label, symbol, color }`, where `symbol` is a RENDERER_BY_SYMBOL key. */
export function ChartLegend({ entries }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, symbol, color }) => (
        <View key={label} style={styles.entry}>
          <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
            {RENDERER_BY_SYMBOL[symbol](colors[color])}
          </Svg>
          <Caption variant="small" style={styles.label}>
            {label}
          </Caption>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
  label: { flexShrink: 1 },
});
