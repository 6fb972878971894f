import { MS_PER_DAY } from "@hopperwise/core";
import { scaleLinear, scaleUtc } from "d3-scale";

const VALUE_TICK_COUNT = 3;
const DATE_TICK_COUNT = 5;
/** Room for a dot on the edge of the plot. */
const PLOT_INSET = 7;
const LABEL_GAP = 4;
/** An upper estimate of a label character's width, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
/** Keeps equal or nearly equal values from being stretched over the whole height. */
const VALUE_PADDING_RATIO = 0.02;

const estimateLabelWidth = (label, fontSize) => label.length * fontSize * CHARACTER_WIDTH_RATIO;

function getValueDomain(points, startsAtZero) {
  const maxValue = Math.max(1, ...points.map((point) => point.maxValue ?? point.value));
  if (startsAtZero) return [0, maxValue];
  const minValue = Math.min(...points.map((point) => point.value));
  const padding = maxValue * VALUE_PADDING_RATIO;
  return [Math.max(0, minValue - padding), maxValue + padding];
}

function areLabelsOverlapping(first, second) {
  const minDistance = (first.labelWidth + second.labelWidth) / 2 + LABEL_GAP;
  return Math.abs(first.labelX - second.labelX) < minDistance;
}

/** Keeps every nth tick, so that the widest label fits and the spacing stays even. */
function selectSpacedTicks(ticks) {
  if (ticks.length < 2) return ticks;
  const maxLabelWidth = Math.max(...ticks.map((tick) => tick.labelWidth));
  const stride = Math.ceil((maxLabelWidth + LABEL_GAP) / (ticks[1].x - ticks[0].x));
  return ticks.filter((_tick, index) => index % stride === 0);
}

/** Labels `today`, then round dates, then `endDate`, and omits a label that would overlap. */
function listDateTicks(dateScale, { today, endDate, width, fontSize, formatDateTick }) {
  function createTick(date) {
    const x = dateScale(Date.parse(date));
    const label = formatDateTick(date);
    const labelWidth = estimateLabelWidth(label, fontSize);
    const labelX = Math.min(Math.max(x, labelWidth / 2), width - labelWidth / 2);
    return { x, label, labelX, labelWidth };
  }

  const roundTicks = dateScale
    .ticks(DATE_TICK_COUNT)
    .filter((instant) => instant.getTime() % MS_PER_DAY === 0)
    .map((instant) => createTick(instant.toISOString().slice(0, 10)));
  const ticks = [];
  for (const tick of [createTick(today), ...selectSpacedTicks(roundTicks), createTick(endDate)]) {
    if (!ticks.some((other) => areLabelsOverlapping(tick, other))) ticks.push(tick);
  }
  return ticks;
}

/**
 * Maps dates and values onto a plot of `width` × `height`. Each of `points` is
 * `{ date, value, maxValue? }` in the displayed unit, so that the ticks are round in that unit.
 * `today` must be within `startDate` and `endDate`.
 */
export function createChartLayout(options) {
  const { points, startDate, endDate, width, height, fontSize } = options;
  const bottom = height - PLOT_INSET;
  const valueScale = scaleLinear()
    .domain(getValueDomain(points, options.startsAtZero))
    .range([bottom, PLOT_INSET])
    .nice(VALUE_TICK_COUNT);
  const valueTicks = (options.hasValueAxis ? valueScale.ticks(VALUE_TICK_COUNT) : []).map(
    (value) => ({
      y: valueScale(value),
      label: options.formatValueTick(value),
    }),
  );

  const labelWidths = valueTicks.map(({ label }) => estimateLabelWidth(label, fontSize));
  const left = Math.max(0, ...labelWidths) + PLOT_INSET;
  const right = width - PLOT_INSET;
  // Half a day on each side gives the first and the last date a full bar's width.
  const dateScale = scaleUtc()
    .domain([Date.parse(startDate) - MS_PER_DAY / 2, Date.parse(endDate) + MS_PER_DAY / 2])
    .range([left, right]);

  return {
    width,
    height,
    left,
    right,
    top: PLOT_INSET,
    bottom,
    fontSize,
    dayWidth: dateScale(MS_PER_DAY) - dateScale(0),
    valueTicks,
    dateTicks: listDateTicks(dateScale, options),
    getX: (date) => dateScale(Date.parse(date)),
    getY: valueScale,
  };
}

/** Returns the point whose date is nearest to `x`. `y` decides between points of one date. */
export function findNearestPoint({ getX, getY }, points, { x, y }) {
  const xDistances = points.map((point) => Math.abs(getX(point.date) - x));
  const minXDistance = Math.min(...xDistances);
  const getYDistance = (point) => Math.abs(getY(point.value) - y);
  return points
    .filter((_point, index) => xDistances[index] === minXDistance)
    .sort((first, second) => getYDistance(first) - getYDistance(second))[0];
}
