import { describe, expect, test } from "vitest";
import { parseField, parseText, US_OPTIONS } from "../test/importSupport.js";

const buildCsv = (header, ...rows) =>
  [`Date;${header}`, ...rows.map((row) => `2025-10-01;${row}`)].join("\n");

describe('a column headed "Pounds"', () => {
  test("is the cost for an owner who pays in GBP", () => {
    const { records } = parseText(buildCsv("Bags;Pounds", "65;380"), { currency: "GBP" });
    expect(records).toMatchObject([{ amount: 975, costMinor: 38000, currency: "GBP" }]);
  });

  test("is the cost for an owner who uses kg if it is too small for the bags' weight", () => {
    const { records } = parseText(buildCsv("Bags;Pounds", "65;380"));
    expect(records).toMatchObject([{ amount: 975, costMinor: 38000, currency: "GBP" }]);
  });

  test("is the weight for an owner who uses kg if it fits the bags", () => {
    const { records } = parseText(buildCsv("Bags;Pounds", "50;2000.00"), { currency: "CAD" });
    expect(records).toMatchObject([{ amount: expect.closeTo(907.186), costMinor: 0 }]);
  });

  test("does not replace a missing quantity for an owner who pays in GBP", () => {
    const { error } = parseText(buildCsv("Pounds", "380"), { currency: "GBP" });
    expect(error).toEqual({ code: "missingColumns", missingFields: ["amount"] });
  });

  test("is the weight for an owner who uses lb and USD", () => {
    const amounts = parseField("amount", buildCsv("Bags;Pounds", "50;2000"), US_OPTIONS);
    expect(amounts).toEqual([expect.closeTo(907.186)]);
  });
});

test.each([
  ["Pounds paid", "390"],
  ["Amount (pounds)", "390"],
  ["Pounds per bag", "6"],
])("%s is money for an owner who pays in GBP", (header, cell) => {
  const { records } = parseText(buildCsv(`Bags;${header}`, `65;${cell}`), { currency: "GBP" });
  expect(records).toMatchObject([{ amount: 975, costMinor: 39000 }]);
});

describe("competing quantity columns", () => {
  test.each([
    ["delivery", 150],
    ["refill", 30],
  ])("a %s takes its own column of purchases and consumption", (recordType, expectedKg) => {
    const text = buildCsv("Bags bought;Bags used", "10;2");
    expect(parseField("amount", text, { recordType })).toEqual([expectedKg]);
  });

  test("a daily total outranks its morning and evening parts", () => {
    const text = buildCsv("Bags AM;Bags PM;Total bags", "1;2;3");
    expect(parseField("amount", text, { recordType: "refill" })).toEqual([45]);
  });

  test.each(["kg on hand", "kg to date", "kg YTD"])("%s is ignored", (header) => {
    expect(parseField("amount", buildCsv(`${header};Bags`, "900;2"))).toEqual([30]);
  });

  test("a weight that is too small for the bag count is the bag size", () => {
    expect(parseField("amount", buildCsv("Bags;kg", "50;18"))).toEqual([900]);
  });
});

describe("competing cost columns", () => {
  test.each([
    ["Cost ex VAT;Cost inc VAT", "360;380"],
    ["Montant HT;Montant TTC", "360;380"],
    ["Einblaspauschale (€);Kosten", "45;380"],
    ["Paid by;Cost", "card;380"],
    ["Netto;Brutto", "360,00;380,00"],
  ])("reads %s of %s as 380", (header, row) => {
    expect(parseField("costMinor", buildCsv(`Bags;${header}`, `65;${row}`))).toEqual([38000]);
  });

  test("a running total is ignored", () => {
    const text = buildCsv("Bags;Cost;Total", "1;6;6", "2;12;18", "1;7;25");
    expect(parseField("costMinor", text)).toEqual([600, 1200, 700]);
  });

  test("a running total is ignored when the newest row is first", () => {
    const text = buildCsv("Bags;Cost;Total", "1;7;25", "2;12;18", "1;6;6");
    expect(parseField("costMinor", text)).toEqual([700, 1200, 600]);
  });
});
