import { area, line } from "d3-shape";

const MAX_BAR_WIDTH = 20;
const BAR_WIDTH_RATIO = 0.72;
/** Narrower days get no gap between their bars, because it would be under a pixel wide. */
const MIN_DAY_WIDTH_WITH_GAP = 2.4;
const MAX_BAR_RADIUS = 3;
/** Distinguishes a value of 0 from a date without a value. */
const MIN_BAR_HEIGHT = 1.5;

/** One path holds all bars, so a year of them is one native view instead of 365. */
export function createBarsPath({ getX, getY, dayWidth, bottom }, points) {
  const widthRatio = dayWidth < MIN_DAY_WIDTH_WITH_GAP ? 1 : BAR_WIDTH_RATIO;
  const barWidth = Math.min(dayWidth * widthRatio, MAX_BAR_WIDTH);

  function createBarPath({ date, value }) {
    const left = getX(date) - barWidth / 2;
    const right = left + barWidth;
    const top = Math.min(getY(value), bottom - MIN_BAR_HEIGHT);
    const radius = Math.min(MAX_BAR_RADIUS, barWidth / 3, bottom - top);
    const leftSide = `M${left},${bottom}V${top + radius}Q${left},${top} ${left + radius},${top}`;
    return `${leftSide}H${right - radius}Q${right},${top} ${right},${top + radius}V${bottom}Z`;
  }

  return points.map(createBarPath).join("");
}

/** The line has a gap at each point for which `isIncluded` returns false. */
export function createLinePath({ getX, getY }, points, isIncluded = () => true) {
  const createPath = line()
    .defined(isIncluded)
    .x((point) => getX(point.date))
    .y((point) => getY(point.value));
  return createPath(points) ?? "";
}

/** Spans each point's `minValue` to `maxValue`, or without them the baseline to its `value`. */
export function createAreaPath({ getX, getY, bottom }, points) {
  const createPath = area()
    .x((point) => getX(point.date))
    .y0((point) => (point.minValue === undefined ? bottom : getY(point.minValue)))
    .y1((point) => getY(point.maxValue ?? point.value));
  return createPath(points) ?? "";
}
