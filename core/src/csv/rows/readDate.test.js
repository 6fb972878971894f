import { describe, expect, test } from "vitest";
import { parseField, parseText } from "../test/importSupport.js";

const REFILL_OPTIONS = { recordType: "refill" };
const buildCsv = (...dates) => ["Date;kg", ...dates.map((date) => `${date};30`)].join("\n");

describe("dates", () => {
  test.each([
    "2025-03-18",
    "2025/3/18",
    "20250318",
    "18.03.2025",
    "18. 3. 25",
    "18-03-2025",
    "3/18/25",
    "18 Mar 2025",
    "18-Mar-25",
    "Mar 18th, 2025",
    "Tuesday, March 18, 2025",
    "Di., 18. März 2025",
    "mar. 18 mars 2025",
    "2025-03-18T23:30:00-08:00",
    "45734",
  ])("reads %s", (cell) => {
    expect(parseField("date", buildCsv(cell))).toEqual(["2025-03-18"]);
  });

  test.each([
    ["", "missingDate"],
    ["30.02.2025", "invalidDate"],
    ["March 2025", "invalidDate"],
    ["18.03.", "invalidDate"],
    ["1969-12-31", "invalidDate"],
    ["2027-01-21", "futureDate"],
  ])("rejects %j as %s", (value, code) => {
    expect(parseText(buildCsv(value)).rowErrors).toEqual([
      { rowNumber: 2, code, field: "date", value, isSkipped: false },
    ]);
  });
});

describe("date order", () => {
  test("one unambiguous date decides the whole file against the locale", () => {
    expect(parseText(buildCsv("03/02/2026", "03/14/2026"), { locale: "fr-FR" })).toMatchObject({
      records: [{ date: "2026-03-02" }, { date: "2026-03-14" }],
      format: { dateOrder: { value: "monthFirst", isAssumed: false } },
    });
  });

  test.each([
    ["fr-FR", "2026-02-03", ["dayFirst", "monthFirst"]],
    ["en-US", "2026-03-02", ["monthFirst", "dayFirst"]],
  ])("%s decides if both orders fit, and the other is offered", (locale, date, options) => {
    expect(parseText(buildCsv("03/02/2026"), { locale })).toMatchObject({
      records: [{ date }],
      format: { dateOrder: { options, isAssumed: true } },
    });
  });

  test("the owner's choice replaces the locale's", () => {
    const dates = parseField("date", buildCsv("03/02/2026"), { dateOrder: "monthFirst" });
    expect(dates).toEqual(["2026-03-02"]);
  });

  test("dates with dots are day-first in a month-first locale", () => {
    expect(parseField("date", buildCsv("03.02.2026"), { locale: "en-US" })).toEqual(["2026-02-03"]);
  });

  test("a shortened ISO date offers year-first", () => {
    expect(parseText(buildCsv("25-09-12")).format.dateOrder.options).toContain("yearFirst");
  });

  test("a row in the other order is rejected", () => {
    const { rowErrors } = parseText(buildCsv("13/01/2026", "14/01/2026", "01/15/2026"));
    expect(rowErrors).toMatchObject([{ rowNumber: 4, code: "dateOrderMismatch" }]);
  });
});

describe("times", () => {
  const expectedAt = new Date(2025, 2, 18, 14, 30).toISOString();

  test.each(["14:30", "14:30:00", "2:30 PM", "14h30", "14.30 Uhr"])("reads %s", (time) => {
    expect(parseField("at", buildCsv(`18.03.2025 ${time}`), REFILL_OPTIONS)).toEqual([expectedAt]);
  });

  test("reads a time column", () => {
    const text = "Datum;Uhrzeit;kg\n18.03.2025;14:30;30";
    expect(parseField("at", text, REFILL_OPTIONS)).toEqual([expectedAt]);
  });

  test("applies a UTC offset", () => {
    const instants = parseField("at", buildCsv("2025-03-18T14:30:00+05:30"), REFILL_OPTIONS);
    expect(instants).toEqual(["2025-03-18T09:00:00.000Z"]);
  });

  test("uses noon for a row without a time", () => {
    const instants = parseField("at", buildCsv("2025-03-18"), REFILL_OPTIONS);
    expect(instants).toEqual([new Date(2025, 2, 18, 12).toISOString()]);
  });

  test("accepts today's row without a time in the morning", () => {
    const options = { ...REFILL_OPTIONS, now: new Date(2025, 2, 18, 7) };
    const instants = parseField("at", buildCsv("2025-03-18"), options);
    expect(instants).toEqual([new Date(2025, 2, 18).toISOString()]);
  });

  test.each([
    ["2025-03-18 25:00", "invalidTime"],
    ["2025-03-18 08:00-10:00", "invalidTime"],
    ["2025-03-18 0.25", "invalidTime"],
    ["2027-01-20 15:01", "futureDate"],
  ])("rejects %s as %s", (value, code) => {
    expect(parseText(buildCsv(value), REFILL_OPTIONS).rowErrors).toMatchObject([{ code, value }]);
  });
});
