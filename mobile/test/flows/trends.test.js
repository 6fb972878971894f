import { convertToKg } from "@hopperwise/core";
import { buildDataset, buildDelivery, buildReading } from "@hopperwise/core/test/builders.js";
import { buildSteadyHistory } from "@hopperwise/core/test/fuelHistories.js";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { ChartCard } from "../../src/components/chart/ChartCard.jsx";
import { renderApp, runAndSettle } from "../renderApp.jsx";
import { openTab, pressButton, selectSegment, typeText } from "../userActions.js";

// Counts the renders of the real component.
jest.mock("../../src/components/chart/ChartCard.jsx", () => ({
  ChartCard: jest.fn(jest.requireActual("../../src/components/chart/ChartCard.jsx").ChartCard),
}));

const LEFT_EDGE = { state: State.ACTIVE, x: 0, y: 50 };
const RIGHT_EDGE = { state: State.ACTIVE, x: 2000, y: 50 };

/** 10 kg a day for 200 days, until noon on 4 January 2027. */
const STEADY_HISTORY = buildSteadyHistory({ endDay: 0, dayCount: 200, kgPerDay: 10 });
const OLDER_READINGS = [buildReading(-8, 150), buildReading(-3, 100)];

async function openTrends(records, settings) {
  const { services } = await renderApp({ dataset: buildDataset(records, settings) });
  await openTab("Trends");
  return services;
}

const fireGesture = (testId, events) =>
  runAndSettle(() => fireGestureHandler(getByGestureTestId(testId), events));

const selectPreviousPoint = (chart) =>
  runAndSettle(() =>
    fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } }),
  );

async function recordLevel(levelText) {
  await pressButton("Record level");
  await selectSegment("kg");
  await typeText("Hopper level", levelText);
  await pressButton("Save level");
}

test("the Season range lists what each past season burned", async () => {
  await openTrends(STEADY_HISTORY);
  await selectSegment("Season");

  expect(screen.getByText("Season 2025/26")).toBeOnTheScreen();
  expect(screen.getByText(/^73\d kg burned$/)).toBeOnTheScreen();
});

describe("amount burned", () => {
  test.each([
    ["30 days", "kg", "295 kg"],
    ["90 days", "kg", "895 kg"],
    ["Season", "kg", "1,255 kg"],
    ["30 days", "lb", "650 lb"],
  ])("%s in %s totals %s", async (rangeLabel, unit, expectedTotal) => {
    await openTrends(STEADY_HISTORY, { unit });
    await selectSegment(rangeLabel);
    expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
  });

  test.each([
    [8, "20% less than last year"],
    [10, "Same as last year"],
    [15, "50% more than last year"],
  ])("%i kg a day after 10 kg last year reads %s", async (kgPerDay, expectedText) => {
    await openTrends([
      ...buildSteadyHistory({ endDay: -50, dayCount: 360, kgPerDay: 10 }),
      ...buildSteadyHistory({ endDay: 0, dayCount: 50, kgPerDay }),
    ]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe.each([
  { unit: "kg", dailyAmount: "10 kg", ticks: ["0", "5", "10"], price: "tonne. Latest €331" },
  { unit: "lb", dailyAmount: "22 lb", ticks: ["0", "10", "20", "30"], price: "ton. Latest €300" },
])("charts in $unit", ({ unit, dailyAmount, ticks, price }) => {
  test("daily use has round ticks", async () => {
    await openTrends(STEADY_HISTORY, { unit });
    const chart = within(screen.getByLabelText(/^Daily use/));
    const labels = chart.getAllByText(/^\d+$/, { includeHiddenElements: true });
    expect(labels.map((label) => label.props.children)).toEqual(ticks);
  });

  test("a tap shows the day's amount", async () => {
    await openTrends(STEADY_HISTORY, { unit });
    await fireGesture("Daily use tap", [LEFT_EDGE]);
    expect(screen.getByText(`6 Dec · ${dailyAmount}`)).toBeOnTheScreen();
  });

  test("a drag shows the burn rate where it ends", async () => {
    await openTrends(STEADY_HISTORY, { unit });
    await fireGesture("Burn rate drag", [LEFT_EDGE, RIGHT_EDGE]);
    expect(screen.getByText(`3 Jan · ${dailyAmount} per day`)).toBeOnTheScreen();
  });

  test("2,000 lb for €300 is priced by the unit's ton", async () => {
    await openTrends([buildDelivery(-3, convertToKg(2000, "lb"), { costMinor: 30_000 })], { unit });
    expect(screen.getByLabelText(`Price per ${price}`, { exact: false })).toBeOnTheScreen();
  });
});

describe("selection", () => {
  test("a second tap on a bar restores the caption", async () => {
    await openTrends(STEADY_HISTORY);
    await fireGesture("Daily use tap", [LEFT_EDGE]);
    await fireGesture("Daily use tap", [LEFT_EDGE]);
    expect(screen.getByText("kg per day")).toBeOnTheScreen();
  });

  test("a change of range restores the caption", async () => {
    await openTrends(STEADY_HISTORY);
    await fireGesture("Daily use tap", [LEFT_EDGE]);
    await selectSegment("90 days");
    expect(screen.getByText("kg per day")).toBeOnTheScreen();
  });

  test("today's bar is described as incomplete", async () => {
    await openTrends(STEADY_HISTORY);
    await fireGesture("Daily use tap", [RIGHT_EDGE]);
    expect(screen.getByText("Today so far · 5 kg")).toBeOnTheScreen();
  });

  test("a screen reader steps to a day and hears that it is estimated", async () => {
    await openTrends(OLDER_READINGS);
    const chart = screen.getByLabelText(/^Daily use/);
    await selectPreviousPoint(chart);
    await selectPreviousPoint(chart);
    expect(chart).toHaveAccessibilityValue({ text: /^3 Jan · Estimated · 10\skg$/ });
  });
});

describe("several currencies", () => {
  const deliveries = [
    buildDelivery(-200, 1000, { costMinor: 25_000 }),
    buildDelivery(-30, 1000, { costMinor: 30_000 }),
    buildDelivery(-10, 500, { costMinor: 20_050, currency: "GBP" }),
  ];

  test("each currency has its own total for this season", async () => {
    await openTrends(deliveries);
    expect(screen.getByText("€300 £200.50")).toBeOnTheScreen();
  });

  test("each currency has its own price chart", async () => {
    await openTrends(deliveries);
    expect(screen.getByLabelText(/Latest €300, lowest €250, highest €300/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Latest £401, lowest £401, highest £401/)).toBeOnTheScreen();
  });
});

describe("little data", () => {
  test("one reading shows the empty view", async () => {
    await openTrends([buildReading(0, 90)]);
    expect(screen.getByRole("heading", { name: "No trends yet" })).toBeOnTheScreen();
  });

  test("the empty view opens the level sheet", async () => {
    await openTrends([buildReading(0, 90)]);
    await pressButton("Record level");
    expect(screen.getByRole("button", { name: "Save level" })).toBeOnTheScreen();
  });

  test("without a price, a banner opens the delivery sheet", async () => {
    await openTrends(OLDER_READINGS);
    await pressButton("See what you pay");
    expect(screen.getByRole("button", { name: "Save delivery" })).toBeOnTheScreen();
  });

  test("a boiler that burns nothing has a burn rate of 0", async () => {
    await openTrends([buildReading(-9, 90), buildReading(0, 90)]);
    expect(screen.getByLabelText(/highest 0 kg per day/)).toBeOnTheScreen();
  });
});

describe("updates", () => {
  test("a save does not render the charts of the hidden tab", async () => {
    const { clock } = await openTrends(OLDER_READINGS);
    await openTab("Dashboard");
    expect(ChartCard).toHaveBeenCalled();
    ChartCard.mockClear();

    await runAndSettle(() => clock.advance(60_000));
    await recordLevel("40");

    expect(screen.getByText("Level saved")).toBeOnTheScreen();
    expect(ChartCard).toHaveBeenCalledTimes(0);
  });

  test("the tab includes a save when it is opened again", async () => {
    const { clock } = await openTrends(OLDER_READINGS);
    await openTab("Dashboard");
    await runAndSettle(() => clock.advance(30 * 60_000));
    await recordLevel("40");
    await openTab("Trends");
    expect(screen.getByText("110 kg")).toBeOnTheScreen();
  });

  test("today's estimate grows during the day", async () => {
    const { clock } = await openTrends(OLDER_READINGS);
    await runAndSettle(() => clock.setNow("2027-01-04T22:00"));
    expect(screen.getByText("84 kg")).toBeOnTheScreen();
  });
});
