import { describe, expect, test } from "vitest";
import {
  buildBoilerPause,
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildStorageCount,
  buildSupplier,
  getDayDate,
  getDayInstant,
} from "../../test/builders.js";
import { planAlerts } from "../alerts/index.js";
import { addCalendarDays, toCalendarDate } from "../dates/index.js";
import { computeFuelStatus } from "../fuel/index.js";
import { computeSeasonOutlook } from "./computeSeasonOutlook.js";

const AUGUST_DAY_INDEX = 220;

/** A home that burns 20 kg a day for `dayCount` days up to `lastDayIndex`, and ends full. */
function buildHome({
  dayCount = 40,
  lastDayIndex = 0,
  storageKg = 850,
  records = [],
  settings,
} = {}) {
  const firstDayIndex = lastDayIndex - dayCount;
  const refills = Array.from({ length: dayCount / 5 }, (_, index) =>
    buildRefill(firstDayIndex + 5 * (index + 1), 100, { levelAfterKg: 150 }),
  );
  return buildDataset([buildReading(firstDayIndex, 150), ...refills, ...records], {
    startingInventoryKg: storageKg + 20 * dayCount,
    ...settings,
  });
}

function computeOutlook(homeOptions, dayIndex = 0) {
  return computeSeasonOutlook(buildHome(homeOptions), getDayInstant(dayIndex));
}

function getPastTotalKg({ pastInventory }, dayIndex) {
  return pastInventory.find(({ date }) => date === getDayDate(dayIndex)).totalKg;
}

describe("computeSeasonOutlook with little data", () => {
  test.each([0, 20])("reports %i of 21 required days", (dayCount) => {
    expect(computeOutlook({ dayCount })).toEqual({
      state: "tooLittleData",
      recordedDayCount: dayCount,
      requiredDayCount: 21,
    });
  });

  test("does not count days on which the boiler was off", () => {
    const outlook = computeOutlook({ dayCount: 5, records: [buildBoilerPause(0.1, null)] }, 60);
    expect(outlook.state).toBe("tooLittleData");
  });

  test("forecasts from refills three weeks apart without any reading", () => {
    const refills = [-42, -21, 0].map((dayIndex) => buildRefill(dayIndex, 420));
    const dataset = buildDataset(refills, { hopperCapacity: 500, startingInventoryKg: 2000 });
    expect(computeSeasonOutlook(dataset, getDayInstant(0)).state).toBe("runsOut");
  });
});

describe("computeSeasonOutlook dates", () => {
  test.each([0, 9])("agrees with the forecast of the order alerts after %i days", (dayIndex) => {
    const { forecastDaysLeft } = computeFuelStatus(buildHome(), getDayInstant(dayIndex));
    expect(computeOutlook({}, dayIndex).runOutDate).toBe(getDayDate(dayIndex + forecastDaysLeft));
  });

  test.each([
    ["forecast", 0],
    ["burnRate", 90],
  ])("sets orderByDate to the day of an Order soon alert from the %s", (source, lastDayIndex) => {
    const alerts = planAlerts(buildHome({ lastDayIndex }), getDayInstant(lastDayIndex));
    const alert = alerts.find((item) => item.kind === "orderSoon" && item.source === source);
    expect(computeOutlook({ lastDayIndex }, lastDayIndex)).toMatchObject({
      orderByDate: toCalendarDate(alert.fireAt),
      isOrderDue: false,
    });
  });

  test("sets orderByDate to today while an order alert shows", () => {
    expect(computeOutlook({ storageKg: 100 })).toMatchObject({
      orderByDate: getDayDate(0),
      isOrderDue: true,
    });
  });

  test("sets orderByDate orderSoonDays before runOutDate while the boiler is off", () => {
    const outlook = computeOutlook({ records: [buildBoilerPause(1, null)] }, AUGUST_DAY_INDEX);
    expect(outlook.orderByDate).toBe(addCalendarDays(outlook.runOutDate, -21));
  });

  test("agrees with the forecast of the order alerts while the boiler is off", () => {
    const options = { records: [buildBoilerPause(1, null)] };
    const { forecastDaysLeft } = computeFuelStatus(buildHome(options), getDayInstant(60));
    expect(computeOutlook(options, 60).runOutDate).toBe(getDayDate(60 + forecastDaysLeft));
  });

  test("moves a run-out date that has passed to today", () => {
    expect(computeOutlook({ storageKg: 0 }, 30).runOutDate).toBe(getDayDate(30));
  });

  test("has no dates when the inventory lasts over a year", () => {
    expect(computeOutlook({ storageKg: 20_000 })).toMatchObject({
      runOutDate: null,
      orderByDate: null,
    });
  });

  test.each([
    ["January", 9, "2027-05-31", 0],
    ["April", 9, "2027-05-31", 116],
    ["May", 9, "2028-05-31", 117],
    ["August", 9, "2028-05-31", AUGUST_DAY_INDEX],
    ["August", 7, "2028-05-31", AUGUST_DAY_INDEX],
    ["August", 3, "2027-11-30", AUGUST_DAY_INDEX],
  ])("in %s with seasonStartMonth %i plans until %s", (_, seasonStartMonth, endDate, dayIndex) => {
    expect(computeOutlook({ settings: { seasonStartMonth } }, dayIndex).seasonEndDate).toBe(
      endDate,
    );
  });
});

describe("computeSeasonOutlook order plan", () => {
  const { amountKg, bagCount } = computeOutlook().orderPlan;

  test("lasts the season once the planned amount is delivered", () => {
    const outlook = computeOutlook({ records: [buildDelivery(0, amountKg)] });
    expect(outlook).toMatchObject({ state: "lastsSeason", orderPlan: null });
  });

  test("plans one bag when one fewer than planned is delivered", () => {
    const { orderPlan } = computeOutlook({ records: [buildDelivery(0, (bagCount - 1) * 15)] });
    expect(orderPlan).toMatchObject({ bagCount: 1, amountKg: 15 });
  });

  test("reports a delivery above the plan as leftover", () => {
    const { leftoverKg } = computeOutlook({ records: [buildDelivery(0, amountKg + 300)] });
    expect(Math.floor(leftoverKg / 15)).toBe(20);
  });

  test("prices the plan at the last delivery that had a cost", () => {
    const records = [
      buildDelivery(-30, 100, { costMinor: 3000 }),
      buildDelivery(-20, 100, { costMinor: 4000, currency: "CHF" }),
      buildDelivery(-10, 100, { costMinor: 0 }),
    ];
    const { orderPlan } = computeOutlook({ records });
    expect(orderPlan.cost).toEqual({
      costMinor: orderPlan.amountKg * 40,
      currency: "CHF",
    });
  });

  test("has no cost or supplier without a delivery", () => {
    expect(computeOutlook().orderPlan).toMatchObject({ cost: null, supplier: null });
  });

  test("offers the last supplier that is not archived", () => {
    const suppliers = [
      buildSupplier("Depot"),
      buildSupplier("Sawmill"),
      buildSupplier("Closed shop", { archived: true }),
    ];
    const deliveries = suppliers.map(({ id }, index) =>
      buildDelivery(index - 5, 15, { supplierId: id }),
    );
    const { orderPlan } = computeOutlook({ records: [...suppliers, ...deliveries] });
    expect(orderPlan.supplier.name).toBe("Sawmill");
  });
});

describe("computeSeasonOutlook inventory series", () => {
  test("gives the total at the end of each past day", () => {
    expect(getPastTotalKg(computeOutlook(), -12)).toBeCloseTo(1000 + 11.5 * 20);
  });

  test("starts the past series at the season start", () => {
    expect(computeOutlook({ dayCount: 200 }).pastInventory[0].date).toBe("2026-09-01");
  });

  test("marks each delivery that is not deleted", () => {
    const records = [buildDelivery(-8, 450), buildDelivery(-3, 90, { deleted: true })];
    const markers = computeOutlook({ records }).pastInventory.filter((point) => point.deliveredKg);
    expect(markers).toMatchObject([{ date: getDayDate(-8), deliveredKg: 450 }]);
  });

  test("ends at the current total when refills precede their delivery", () => {
    const outlook = computeOutlook({ storageKg: -300, records: [buildDelivery(-1, 900)] });
    expect(getPastTotalKg(outlook, 0)).toBe(750);
  });

  test("keeps the totals before a storage count", () => {
    const outlook = computeOutlook({ records: [buildStorageCount(-7, 400)] });
    expect(getPastTotalKg(outlook, -8)).toBeCloseTo(getPastTotalKg(computeOutlook(), -8));
  });

  test.each([0, 9])("joins both series today, %i days after the last record", (dayIndex) => {
    const outlook = computeOutlook({ records: [buildStorageCount(-7, 400)] }, dayIndex);
    const { totalKg } = outlook.projectedInventory[0];
    expect(outlook.pastInventory.at(-1)).toMatchObject({ date: getDayDate(dayIndex), totalKg });
  });

  test.each([
    ["totalKg", "runOutDate"],
    ["minKg", "earliestRunOutDate"],
    ["maxKg", "latestRunOutDate"],
  ])("projects %s to reach 0 during %s", (amountField, dateField) => {
    const outlook = computeOutlook();
    const emptyPoint = outlook.projectedInventory.find((point) => point[amountField] === 0);
    expect(emptyPoint.date).toBe(addCalendarDays(outlook[dateField], 1));
  });

  test("ends the projection with the season when the inventory lasts", () => {
    expect(computeOutlook({ storageKg: 5000 }).projectedInventory.at(-1).date).toBe("2027-05-31");
  });

  test("keeps the inventory while the boiler is off", () => {
    const outlook = computeOutlook({ records: [buildBoilerPause(1, null)] }, AUGUST_DAY_INDEX);
    expect(outlook.projectedInventory[0].totalKg).toBeCloseTo(980);
  });
});

test.each([
  ["typicalWinter", 40, 0],
  ["ownHistory", 400, 0],
  ["mildWeatherOnly", 40, AUGUST_DAY_INDEX],
])("computeSeasonOutlook reports the basis %s", (code, dayCount, lastDayIndex) => {
  const { basis } = computeOutlook({ dayCount, lastDayIndex }, lastDayIndex);
  expect(basis).toEqual({ code, recordedDayCount: dayCount });
});

test("the order plan counts from today when the inventory ran out long ago", () => {
  const [firstPlan, laterPlan] = [365, 395].map((day) => computeOutlook({}, day).orderPlan);
  expect(laterPlan.amountKg).toBeLessThan(firstPlan.amountKg);
});
