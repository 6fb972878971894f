import { addCalendarDays } from "@hopperwise/core";
import { createChartLayout, findNearestPoint } from "./chartLayout.js";
import { createBarsPath } from "./chartPaths.js";

const TODAY = "2027-01-04";
const WIDTH = 256;

/** One point per value, on consecutive dates that end today. */
function buildPoints(values) {
  return values.map((value, index) => ({
    date: addCalendarDays(TODAY, index + 1 - values.length),
    value,
  }));
}

function createLayout(points, overrides) {
  return createChartLayout({
    points,
    startDate: points[0].date,
    endDate: TODAY,
    today: TODAY,
    width: WIDTH,
    height: 112,
    fontSize: 11,
    startsAtZero: true,
    hasValueAxis: true,
    formatValueTick: String,
    formatDateTick: (date) => date.slice(5),
    ...overrides,
  });
}

const listLabels = (ticks) => ticks.map((tick) => tick.label);

describe("value axis", () => {
  test("ends at a round tick above the highest value", () => {
    const { valueTicks } = createLayout(buildPoints([13, 22.4]));
    expect(listLabels(valueTicks)).toEqual(["0", "10", "20", "30"]);
  });

  test("includes the top of a point's range", () => {
    const layout = createLayout([{ date: TODAY, value: 10, maxValue: 30 }]);
    expect(layout.getY(30)).toBe(layout.top);
  });

  test("puts 0 on the baseline when every value is 0", () => {
    const layout = createLayout(buildPoints([0, 0, 0]), { startsAtZero: false });
    expect(layout.getY(0)).toBe(layout.bottom);
  });

  test("has ticks on both sides of a single value", () => {
    const { valueTicks } = createLayout(buildPoints([400]), { startsAtZero: false });
    expect(listLabels(valueTicks)).toEqual(["390", "395", "400", "405", "410"]);
  });
});

describe("date axis", () => {
  test("labels a single date once", () => {
    expect(listLabels(createLayout(buildPoints([5])).dateTicks)).toEqual(["01-04"]);
  });

  test.each([2, 30, 90, 365])("keeps the labels of %i days apart and in the frame", (dayCount) => {
    const labelEdges = createLayout(buildPoints(Array(dayCount).fill(5)))
      .dateTicks.sort((first, second) => first.x - second.x)
      .flatMap(({ labelX, labelWidth }) => [labelX - labelWidth / 2, labelX + labelWidth / 2]);
    const edges = [0, ...labelEdges.map(Math.round), WIDTH];
    expect(edges).toEqual([...edges].sort((first, second) => first - second));
  });
});

test.each([1, 30, 365])("createBarsPath starts each of %i bars inside the plot", (barCount) => {
  const points = buildPoints(Array(barCount).fill(5));
  const layout = createLayout(points);
  const leftEdges = [...createBarsPath(layout, points).matchAll(/M([\d.]+),/g)]
    .map((match) => Number(match[1]))
    .filter((x) => x > layout.left - 0.01 && x < layout.right);
  expect(new Set(leftEdges).size).toBe(barCount);
});

describe("findNearestPoint", () => {
  test("returns the last point for a touch beyond the plot", () => {
    const points = buildPoints([1, 2, 3]);
    expect(findNearestPoint(createLayout(points), points, { x: 999, y: 0 })).toBe(points[2]);
  });

  test("uses y to choose between points of one date", () => {
    const points = [300, 400].map((value) => ({ date: TODAY, value }));
    expect(findNearestPoint(createLayout(points), points, { x: 100, y: 0 })).toBe(points[1]);
  });
});
