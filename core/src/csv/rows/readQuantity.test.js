import { describe, expect, test } from "vitest";
import { parseField, parseText, US_OPTIONS } from "../test/importSupport.js";

const buildCsv = (header, ...rows) =>
  [`Date;${header}`, ...rows.map((row) => `2025-10-01;${row}`)].join("\n");

describe("units", () => {
  test.each([
    ["Quantity", "30", 30],
    ["Weight [lbs]", "220.462", 100],
    ["Nombre de sacs", "1,5", 22.5],
    ["Bags (20 kg)", "2", 40],
    ["Menge (t)", "4,2", 4200],
    ["Menge (to)", "4,2", 4200],
    ["Bags;Total bags", "2;50", 30],
    ["Tons", "2", 2000],
    ["Short tons", "1", 907.186],
    ["Quantity", "2 bags", 30],
    ["Menge (kg)", "2 Tonnen", 2000],
    ["Menge;Einheit", "2;Säcke", 30],
    ["Bags;Bag size (kg)", "2;18", 36],
    ["Säcke;kg/Sack", "2;10", 20],
    ["Quantity;Bag size (kg)", "2;18", 36],
    ["Quantity;Price per bag", "2;6", 30],
    ["Menge;€/t", "4500;300", 4500],
    ["Menge in to", "4,2", 4200],
    ["Quantity;Cost", "65;380", 975],
    ["Quantity;Cost", "4;1200", 4000],
    ["Menge;Preis", "4,2;310", 4200],
  ])("reads %s of %s as %d kg", (header, row, expectedKg) => {
    expect(parseField("amount", buildCsv(header, row))).toEqual([expect.closeTo(expectedKg)]);
  });

  test.each([
    ["Quantity", 0.4536],
    ["Tons", 907.186],
    ["Tonnes", 1000],
    ["Metric tons", 1000],
  ])("reads 1 under %s as %d kg for an owner who uses lb", (header, expectedKg) => {
    const amounts = parseField("amount", buildCsv(header, "1"), US_OPTIONS);
    expect(amounts).toEqual([expect.closeTo(expectedKg)]);
  });

  test("reports a unit that the file does not state as assumed", () => {
    const { quantityUnit } = parseText(buildCsv("Quantity", "30")).format;
    expect(quantityUnit).toMatchObject({ value: "kg", isAssumed: true });
  });

  test.each([
    ["kg", "", "missingQuantity"],
    ["kg", "0", "zeroQuantity"],
    ["kg", "-15", "negativeNumber"],
    ["kg", "100001", "quantityTooLarge"],
    ["kg", "#DIV/0!", "invalidNumber"],
    ["kg", "2 x 15", "invalidNumber"],
    ["Bags", "1½", "invalidNumber"],
    ["Quantity", "2 pallets", "unknownUnit"],
    ["Menge (m³)", "6", "unknownUnit"],
    ["Quantity;Unit", "2;barrels", "unknownUnit"],
  ])("rejects %s of %j as %s", (header, row, code) => {
    expect(parseText(buildCsv(header, row))).toMatchObject({ records: [], rowErrors: [{ code }] });
  });
});

describe("decimal separator", () => {
  test.each(["1,234.5", "1.234,5", "1\u202F234,5", "1’234.5", "1,2345E+03"])("reads %s", (cell) => {
    expect(parseField("amount", buildCsv("kg", cell))).toEqual([1234.5]);
  });

  test("another column decides an ambiguous number against the locale", () => {
    expect(parseText(buildCsv("kg;Cost", "1.050;380,50"), { locale: "en-US" })).toMatchObject({
      records: [{ amount: 1050 }],
      format: { decimalSeparator: { value: ",", isAssumed: false } },
    });
  });

  test.each([
    ["de-DE", 1050],
    ["en-US", 1.05],
  ])("%s decides without evidence, and the result says so", (locale, amount) => {
    expect(parseText(buildCsv("kg", "1.050"), { locale })).toMatchObject({
      records: [{ amount }],
      format: { decimalSeparator: { isAssumed: true } },
    });
  });

  test("the owner's choice replaces the locale's", () => {
    expect(parseField("amount", buildCsv("kg", "1.050"), { decimalSeparator: "," })).toEqual([
      1050,
    ]);
  });
});

describe("hopper levels", () => {
  test.each([
    ["Level", "0", 0],
    ["kg", "90", 90],
    ["Füllstand (%)", "60", 90],
    ["Niveau", "60 %", 90],
  ])("reads %s of %s as %d kg", (header, row, expectedKg) => {
    const levels = parseField("level", buildCsv(header, row), { recordType: "reading" });
    expect(levels).toEqual([expectedKg]);
  });

  test("assumes fractions of the hopper if no percentage exceeds 1", () => {
    expect(parseText(buildCsv("Level (%)", "1", "0.6"), { recordType: "reading" })).toMatchObject({
      records: [{ level: 150 }, { level: 90 }],
      format: { quantityUnit: { value: "fraction", isAssumed: true } },
    });
  });

  test("rejects a level above the capacity", () => {
    const { rowErrors } = parseText(buildCsv("Level", "151"), { recordType: "reading" });
    expect(rowErrors).toMatchObject([{ code: "levelAboveCapacity", value: "151" }]);
  });

  test("stores the capacity for a refill that is marked as full", () => {
    const text = buildCsv("Säcke;Voll", "2;ja", "2;nein", "2;");
    expect(parseField("levelAfterKg", text, { recordType: "refill" })).toEqual([150, null, null]);
  });
});
