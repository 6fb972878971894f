import { Circle, G, Path } from "react-native-svg";
import { useColors } from "../../hooks/useColors.js";
import { useFrameLayout } from "./ChartFrame.jsx";
import { createAreaPath, createBarsPath, createLinePath } from "./chartPaths.js";

export const ESTIMATED_OPACITY = 0.4;
export const AREA_OPACITY = 0.15;
const LINE_PROPS = {
  fill: "none",
  strokeWidth: 2.5,
  strokeLinecap: "round",
  strokeLinejoin: "round",
};
export const DOTTED_LINE_PROPS = { ...LINE_PROPS, strokeDasharray: [1.5, 5.5] };

const isRecorded = (point) => !point.isEstimated;

export function Bars({ points, color }) {
  const layout = useFrameLayout();
  const estimatedPoints = points.filter((point) => point.isEstimated);
  return (
    <G fill={useColors()[color]}>
      <Path d={createBarsPath(layout, points.filter(isRecorded))} />
      <Path d={createBarsPath(layout, estimatedPoints)} fillOpacity={ESTIMATED_OPACITY} />
    </G>
  );
}

export function SolidLine({ points, color }) {
  const layout = useFrameLayout();
  return (
    <G {...LINE_PROPS} stroke={useColors()[color]}>
      <Path d={createLinePath(layout, points)} strokeOpacity={ESTIMATED_OPACITY} />
      <Path d={createLinePath(layout, points, isRecorded)} />
    </G>
  );
}

export function DottedLine({ points, color }) {
  const path = createLinePath(useFrameLayout(), points);
  return <Path d={path} {...DOTTED_LINE_PROPS} stroke={useColors()[color]} />;
}

export function Area({ points, color }) {
  const path = createAreaPath(useFrameLayout(), points);
  return <Path d={path} fill={useColors()[color]} fillOpacity={AREA_OPACITY} />;
}

export function Dot({ point, color, radius = 4, isHollow }) {
  const { getX, getY } = useFrameLayout();
  const colors = useColors();
  return (
    <Circle
      cx={getX(point.date)}
      cy={getY(point.value)}
      r={radius}
      fill={isHollow ? colors.surface : colors[color]}
      stroke={colors[color]}
      strokeWidth={2}
    />
  );
}

/** A vertical line through the whole plot. */
export function DateLine({ date, color }) {
  const { getX, top, bottom } = useFrameLayout();
  const path = `M${getX(date)},${top}V${bottom}`;
  return <Path d={path} stroke={useColors()[color]} strokeWidth={1.25} />;
}
