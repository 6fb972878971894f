import { computeSeasonOutlook } from "@hopperwise/core";
import {
  buildBoilerPause,
  buildDataset,
  buildDelivery,
  buildStorageCount,
  buildSupplier,
  getDayInstant,
} from "@hopperwise/core/test/builders.js";
import { buildSteadyHistory } from "@hopperwise/core/test/fuelHistories.js";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp, runAndSettle } from "../renderApp.jsx";
import { pressButton, selectSegment, typeText } from "../userActions.js";

// Counts the calls of the real function.
jest.mock("@hopperwise/core", () => {
  const core = jest.requireActual("@hopperwise/core");
  return { ...core, computeSeasonOutlook: jest.fn(core.computeSeasonOutlook) };
});

const BOILER_OFF = { records: [buildBoilerPause(0, null)] };

/** A home that burns 20 kg a day, last paid €400 a tonne, and has 150 kg in its hopper. */
async function openDashboard({
  unit = "kg",
  storageKg = 850,
  dayCount = 40,
  endDay = 0,
  phone = "01632 960123",
  records = [],
} = {}) {
  const supplier = buildSupplier("Valley Pellets", { phone });
  const history = [
    supplier,
    buildDelivery(endDay + 1 - dayCount, 1000, { costMinor: 40_000, supplierId: supplier.id }),
    ...buildSteadyHistory({ endDay, dayCount, kgPerDay: 20 }),
    buildStorageCount(endDay + 0.001, storageKg),
  ];
  const dataset = buildDataset([...history, ...records], { unit, startingInventoryKg: 0 });
  const { services } = await renderApp({ dataset });
  await runAndSettle(() => services.clock.setNow(getDayInstant(endDay + 0.002)));
  return services;
}

async function openOutlook(homeOptions) {
  const services = await openDashboard(homeOptions);
  await pressButton("Season outlook");
  return services;
}

const getCard = () => screen.getByRole("button", { name: "Season outlook" });

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** "increment" selects the first point and "decrement" the last. */
function selectOuterPoint(actionName) {
  const chart = screen.getByLabelText(/^Pellets left/);
  return runAndSettle(() =>
    fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

describe.each([
  {
    unit: "kg",
    expected: { needed: "1,530 kg", leftover: "1,479 kg", delivered: "1,000 kg", total: "300 kg" },
  },
  {
    unit: "lb",
    expected: { needed: "3,373 lb", leftover: "3,260 lb", delivered: "2,205 lb", total: "661 lb" },
  },
])("in $unit", ({ unit, expected }) => {
  test.each([
    ["too little data", { dayCount: 10 }, /Learning how you heat.*9 of 21 days recorded/],
    ["a shortfall", {}, /Runs out around 17 Feb.*Order by 27 Jan/],
    ["a reached order date", { storageKg: 150 }, /Runs out around 18 Jan.*Time to order/],
    ["enough pellets", { storageKg: 3850 }, new RegExp(`Lasts the season.*${expected.leftover}`)],
    ["a boiler that is off", BOILER_OFF, /assumes you turn the boiler back on today/],
  ])("the Dashboard card describes %s", async (_state, homeOptions, expectedText) => {
    await openDashboard({ unit, ...homeOptions });
    expect(getCard()).toHaveTextContent(expectedText);
  });

  test("a shortfall shows the forecast dates beside the date at today's rate", async () => {
    await openOutlook({ unit });
    expectText("Runs out around 17 Feb");
    expectText("Likely between 8 Feb and 10 Mar");
    expectText("27 Jan");
    expectText("until 23 Feb");
  });

  test("the order plan gives bags, weight and cost", async () => {
    await openOutlook({ unit });
    expectText("102 bags");
    expectText(expected.needed);
    expectText("€612");
  });

  test.each([
    [150, "Order soon"],
    [0, "Order now"],
  ])("%i kg in storage shows %s", async (storageKg, expectedTitle) => {
    await openOutlook({ unit, storageKg });
    expectText(expectedTitle);
  });

  test("enough pellets show the leftover instead of an order plan", async () => {
    await openOutlook({ unit, storageKg: 3850 });
    expectText(`About ${expected.leftover} left on 31 May`);
    expect(screen.queryByText("Order plan")).not.toBeOnTheScreen();
  });

  test("a boiler that is off has a plan, but no days left at today's rate", async () => {
    await openOutlook({ unit, ...BOILER_OFF });
    expectText(expected.needed);
    expect(screen.queryByText(/days left/)).not.toBeOnTheScreen();
  });

  test("the chart describes a delivery", async () => {
    await openOutlook({ unit });
    await selectOuterPoint("increment");
    expectText(new RegExp(`^26 Nov · ${expected.delivered} delivered`));
  });

  test("an order notification without a forecast opens the days left and both actions", async () => {
    const { notifier } = await openDashboard({ unit, dayCount: 10, storageKg: 150 });
    const { key } = notifier
      .getScheduledNotifications()
      .find(({ title }) => title === "Order soon");
    await runAndSettle(() => notifier.tapNotification(key));
    expectText(expected.total);
    expectText("15 days left");
    expect(screen.getByRole("button", { name: "Call Valley Pellets" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Log delivery" })).toBeOnTheScreen();
  });
});

describe("figures", () => {
  test("the first day has no days left yet", async () => {
    await renderApp({ scenario: "firstDay" });
    await pressButton("Season outlook");
    expectText("Collecting data");
  });

  test("the days left equal those of the order alert after a gap in logging", async () => {
    const { clock } = await openOutlook({ dayCount: 10, storageKg: 150 });
    await runAndSettle(() => clock.setNow(getDayInstant(10)));
    expectText("5 days left");
  });

  test("a run-out date that has passed reads as now", async () => {
    const { clock } = await openOutlook({ storageKg: 150 });
    await runAndSettle(() => clock.setNow(getDayInstant(30)));
    expectText("Running out now");
  });

  test("an order alert in late spring says that the pellets should just last", async () => {
    await openOutlook({ storageKg: 250, endDay: 115 });
    expectText("Your pellets should last, but with little to spare.");
  });

  test("pellets for several years have no order date", async () => {
    await openOutlook({ storageKg: 90_000 });
    expectText("Over a year left");
    expect(screen.queryByText(/order by/i)).not.toBeOnTheScreen();
  });

  test.each([
    ["a first winter", {}, /^Based on a typical winter, scaled to the 39 days/],
    ["a second winter", { dayCount: 400 }, /^Based on what your home burned/],
    ["a first summer", { endDay: 220 }, /^A rough guide until it turns cold/],
  ])("the basis of %s is stated", async (_history, homeOptions, expectedText) => {
    await openOutlook(homeOptions);
    expectText(expectedText);
  });

  test("a selected forecast point stays selected as the minutes pass", async () => {
    const { clock } = await openOutlook({ storageKg: 3850 });
    await selectOuterPoint("decrement");
    await runAndSettle(() => clock.advance(60_000));
    expectText("31 May · Likely 1,023–2,367 kg · 1,482 kg");
  });
});

describe("actions", () => {
  test("Call dials the last supplier", async () => {
    const { links } = await openOutlook();
    await pressButton("Call Valley Pellets");
    expect(links.openedUrls).toEqual(["tel:01632960123"]);
  });

  test("adding a missing phone number adds the Call button", async () => {
    await openOutlook({ phone: "" });
    expect(screen.queryByRole("button", { name: /^Call/ })).not.toBeOnTheScreen();
    await pressButton("Add a phone number to call from here");
    await typeText(/^Phone/, "01632 960456");
    await pressButton("Save");
    expect(screen.getByRole("button", { name: "Call Valley Pellets" })).toBeOnTheScreen();
  });

  test("logging the planned bags makes the pellets last the season", async () => {
    await openOutlook();
    await pressButton("Log delivery");
    await selectSegment("Bags");
    await typeText("Quantity", "102");
    await pressButton("Save delivery");
    expect(screen.getByRole("heading", { name: "Lasts the season" })).toBeOnTheScreen();
  });
});

describe("recomputing the Dashboard card", () => {
  test.each([
    ["a minute", 1, 0],
    ["a day", 24 * 60, 1],
  ])("%s later (%i min) it has run %i times", async (_duration, minuteCount, expectedCount) => {
    const { clock } = await openDashboard();
    computeSeasonOutlook.mockClear();
    await runAndSettle(() => clock.advance(minuteCount * 60_000));
    expect(computeSeasonOutlook).toHaveBeenCalledTimes(expectedCount);
  });

  test("a save runs it once", async () => {
    await openDashboard();
    computeSeasonOutlook.mockClear();
    await pressButton("Refill hopper");
    await pressButton("Save refill");
    expect(computeSeasonOutlook).toHaveBeenCalledTimes(1);
  });
});
