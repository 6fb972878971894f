import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { assertProperty } from "../../test/assertProperty.js";
import { generateConsumption } from "../../test/syntheticWinter.js";
import { addCalendarDays } from "../dates/index.js";
import { forecastDaysUntilEmpty } from "./forecastDaysUntilEmpty.js";

const THREE_YEARS = generateConsumption({ seed: 1, startDate: "2024-09-01", yearCount: 3 });

const selectDays = (startDate, endDate) =>
  THREE_YEARS.filter(({ date }) => date >= startDate && date < endDate);

function overrideDays(days, startDate, endDate, overrides) {
  return days.map((day) =>
    day.date >= startDate && day.date < endDate ? { ...day, ...overrides } : day,
  );
}

/** Returns one entry for each of `amountsKg`, the last one dated the day before `today`. */
function buildHistory(today, amountsKg) {
  return amountsKg.map((amountKg, index) => ({
    date: addCalendarDays(today, index - amountsKg.length),
    amountKg,
  }));
}

function runForecast(dailyConsumption, today, inventoryKg, seasonStartMonth = 9) {
  return forecastDaysUntilEmpty({ dailyConsumption, inventoryKg, today, seasonStartMonth });
}

function forecastConstantHistory({
  today = "2027-01-10",
  dayCount = 21,
  amountKg = 10,
  inventoryKg = 900,
}) {
  return runForecast(buildHistory(today, new Array(dayCount).fill(amountKg)), today, inventoryKg);
}

describe("forecastDaysUntilEmpty limits", () => {
  test.each([0, 20])("returns null with %i days of history", (dayCount) => {
    expect(forecastConstantHistory({ dayCount })).toBeNull();
  });

  test("does not count estimated days toward the minimum history", () => {
    const days = selectDays("2026-12-01", "2027-01-10");
    const history = overrideDays(days, "2026-12-21", "2027-01-10", { isEstimated: true });
    expect(runForecast(history, "2027-01-10", 900)).toBeNull();
  });

  test.each([
    ["the inventory exceeds a year of consumption", { inventoryKg: 50_000 }],
    ["nothing was burned", { amountKg: 0 }],
  ])("caps every figure at 365 days when %s", (_, input) => {
    expect(forecastConstantHistory(input)).toEqual({
      expectedDays: 365,
      minDays: 365,
      maxDays: 365,
    });
  });

  test("returns 0 days for an empty inventory", () => {
    const forecast = forecastConstantHistory({ inventoryKg: 0 });
    expect(forecast).toEqual({ expectedDays: 0, minDays: 0, maxDays: 0 });
  });

  test("keeps expectedDays within its range for any history", () => {
    const amountsArbitrary = fc.array(fc.nat(60), { minLength: 21, maxLength: 500, size: "max" });
    const inputArbitrary = fc.tuple(amountsArbitrary, fc.nat(730), fc.nat(6000));
    assertProperty(inputArbitrary, ([amountsKg, dayOffset, inventoryKg]) => {
      const today = addCalendarDays("2027-01-01", dayOffset);
      const forecast = runForecast(buildHistory(today, amountsKg), today, inventoryKg);
      expect(forecast.expectedDays).toBeGreaterThanOrEqual(forecast.minDays);
      expect(forecast.expectedDays).toBeLessThanOrEqual(forecast.maxDays);
    });
  });
});

describe("forecastDaysUntilEmpty in the first winter", () => {
  test("agrees with the current rate for two weeks of fuel in midwinter", () => {
    expect(forecastConstantHistory({ today: "2027-01-25", inventoryKg: 145 }).expectedDays).toBe(
      14,
    );
  });

  test("shortens 90 days at the current rate in October", () => {
    expect(forecastConstantHistory({ today: "2026-10-25" }).expectedDays).toBeLessThan(60);
  });

  test("lengthens 90 days at the current rate in April", () => {
    expect(forecastConstantHistory({ today: "2027-04-15" }).expectedDays).toBeGreaterThan(150);
  });
});

describe("forecastDaysUntilEmpty with earlier winters", () => {
  const today = "2026-12-01";
  const history = selectDays("2024-09-01", today);
  const referenceForecast = runForecast(history, today, 1500);

  test("learns a home that burns the same amount all year", () => {
    const { expectedDays } = forecastConstantHistory({ today: "2027-04-15", dayCount: 730 });
    expect(Math.abs(expectedDays - 90)).toBeLessThanOrEqual(7);
  });

  test("learns a home that burns nothing in summer", () => {
    const days = selectDays("2024-10-01", "2026-06-01");
    const winterDays = overrideDays(days, "2025-05-15", "2025-09-15", { amountKg: 0 });
    const input = overrideDays(winterDays, "2026-05-15", "2026-06-01", { amountKg: 0 });
    expect(runForecast(input, "2026-06-01", 150).expectedDays).toBeGreaterThan(100);
  });

  test("runs out earlier after a cold spell", () => {
    const coldHistory = overrideDays(history, "2026-11-21", today, { amountKg: 40 });
    const { expectedDays } = runForecast(coldHistory, today, 1500);
    expect(expectedDays).toBeLessThan(referenceForecast.expectedDays - 7);
  });

  test.each([
    ["estimated days last winter", "2025-12-01", "2026-02-01", { amountKg: 9, isEstimated: true }],
    ["empty weeks last winter", "2025-12-01", "2026-02-01", { amountKg: 0 }],
    ["empty weeks up to today", "2026-11-10", today, { amountKg: 0 }],
  ])("does not learn from %s", (_, startDate, endDate, overrides) => {
    const forecast = runForecast(overrideDays(history, startDate, endDate, overrides), today, 1500);
    expect(forecast.expectedDays).toBeLessThanOrEqual(referenceForecast.expectedDays + 5);
  });

  test("ignores entries dated today or later", () => {
    expect(runForecast(THREE_YEARS, today, 1500)).toEqual(referenceForecast);
  });

  test("treats the days after the last entry as estimated", () => {
    const estimatedHistory = overrideDays(history, "2026-04-01", today, { isEstimated: true });
    const forecast = runForecast(selectDays("2024-09-01", "2026-04-01"), today, 1500);
    expect(forecast).toEqual(runForecast(estimatedHistory, today, 1500));
  });

  test.each([1, 6, 7, 12])("gives the northern forecast for seasonStartMonth %i", (month) => {
    expect(runForecast(history, today, 1500, month)).toEqual(referenceForecast);
  });

  test.each([2, 3, 4, 5])("shifts the winter by half a year for seasonStartMonth %i", (month) => {
    const southernToday = addCalendarDays(today, 182);
    const southernHistory = buildHistory(
      southernToday,
      history.map((day) => day.amountKg),
    );
    expect(runForecast(southernHistory, southernToday, 1500, month)).toEqual(referenceForecast);
  });
});
