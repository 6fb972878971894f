import { describe, expect, test } from "vitest";
import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "./index.js";
import { parseField, parseText } from "./test/importSupport.js";

const CSV = "Date,Bags,Cost\n2025-10-01,2,12\n2025-11-01,4,24\n";
const buildCsv = (rowCount) => `Date,Bags\n${"2025-10-01,2\n".repeat(rowCount)}`;

describe("table layout", () => {
  test.each([
    ["semicolons", CSV.replaceAll(",", ";")],
    ["tabs", CSV.replaceAll(",", "\t")],
    ["vertical bars", CSV.replaceAll(",", "|")],
    ["a sep= line", `sep=;\n${CSV.replaceAll(",", ";")}`],
    ["a byte order mark", `\uFEFF${CSV}`],
    ["CRLF", CSV.replaceAll("\n", "\r\n")],
    ["CR", CSV.replaceAll("\n", "\r")],
    ["mixed line endings", CSV.replace("\n", "\r\n")],
    ["quoted cells after spaces", CSV.replace(/[^,\n]+/g, ' "$&"')],
    ["title rows", `Pellets, by date; 2025\n\nExported,2026-01-01\n${CSV}`],
    ["group names above the header", `,Pellets,Paid\n${CSV}`],
    ["a row of units", CSV.replace("Bags,Cost", "Quantity,Cost\n,bags,€")],
    ["empty rows", CSV.replaceAll("\n", "\n,,\n  \n")],
    ["trailing separators", CSV.replaceAll("\n", ",\n")],
    ["a repeated header", CSV.replace("12\n", "12\nDate,Bags,Cost\n")],
    ["side-by-side tables", "Date,Bags,Cost,,Date,Bags,Cost\n2025-10-01,2,12,,2025-11-01,4,24"],
  ])("reads a file with %s", (_variation, text) => {
    expect(parseText(text)).toMatchObject({
      records: [
        { date: "2025-10-01", amount: 30, costMinor: 1200 },
        { date: "2025-11-01", amount: 60, costMinor: 2400 },
      ],
      rowErrors: [],
    });
  });

  test("finds the semicolon although each row has as many commas", () => {
    const text = "Datum;Menge, kg;Kosten, €\n01.10.2025;30,5;12,5";
    expect(parseField("amount", text)).toEqual([30.5]);
  });

  test.each(["Total", "Summe 2025", "Jahressumme", "Sous-total"])(
    "lists the row %j as skipped",
    (label) => {
      expect(parseText(`${CSV}${label},6,36`).rowErrors).toEqual([
        { rowNumber: 4, code: "totalRow", field: null, value: label, isSkipped: true },
      ]);
    },
  );

  test("skips a total row that has a date", () => {
    const text = "Season,Date,Bags\n2025,2025-10-01,2\nTotal,2025-12-31,2";
    expect(parseText(text).rowErrors).toMatchObject([{ rowNumber: 3, code: "totalRow" }]);
  });

  test("imports a delivery from a supplier named Total", () => {
    expect(parseField("supplierName", "Supplier,Date,Bags\nTotal,2025-10-01,2")).toEqual(["Total"]);
  });

  test("lists a section title as skipped", () => {
    const { rowErrors } = parseText(`${CSV}Winter 2026/27,,`);
    expect(rowErrors).toMatchObject([{ code: "textRow", isSkipped: true }]);
  });

  test("rejects the rows of a second table with other columns", () => {
    expect(parseText(`${CSV}Date,kg,Cost\n2026-01-01,900,350`).rowErrors).toMatchObject([
      { rowNumber: 4, code: "otherTable" },
      { rowNumber: 5, code: "otherTable" },
    ]);
  });

  test("rejects the rows of an adjacent table with other columns", () => {
    expect(parseText("No,Date,Bags,Date,kg\n1,2025-10-01,2,2026-01-01,900")).toMatchObject({
      records: [{ amount: 30 }],
      rowErrors: [{ code: "otherTable" }, { code: "otherTable" }],
    });
  });

  test("numbers rows as a spreadsheet shows them", () => {
    const text = 'sep=,\nTitle\n\nDate,Bags,Note\n2025-10-01,2,"two\nlines"\n2025-11-01,,';
    expect(parseText(text).rowErrors).toMatchObject([{ rowNumber: 5 }]);
  });

  test.each([
    ["refill", ""],
    ["refill", "0"],
    ["reading", ""],
  ])("lists a day with a %s of %j as skipped", (recordType, cell) => {
    const { rowErrors } = parseText(`Date,kg\n2025-10-01,15\n2025-10-02,${cell}`, { recordType });
    expect(rowErrors).toMatchObject([{ code: "emptyDay", value: "2025-10-02", isSkipped: true }]);
  });
});

describe("file errors", () => {
  test.each([
    ["emptyFile", " \n"],
    ["noDataRows", "Date,Bags\n"],
    ["notTable", "Order pellets\nEmpty the ash"],
    ["fileTooLarge", "é".repeat(MAX_IMPORT_BYTES / 2 + 1)],
    ["tooManyRows", buildCsv(MAX_IMPORT_ROW_COUNT + 1)],
    ["tooManyColumns", `${CSV}${"1,".repeat(MAX_IMPORT_COLUMN_COUNT + 1)}`],
    ["tooManyColumns", `Date,Bags${",x".repeat(MAX_IMPORT_COLUMN_COUNT)}\n2025-10-01,2`],
  ])("returns %s", (code, text) => {
    expect(parseText(text)).toMatchObject({ records: [], rowErrors: [], error: { code } });
  });

  test("names the row of an unclosed quote", () => {
    const { error } = parseText('Date,Bags,Note\n2025-10-01,2,"wet\n2025-11-01,4,dry');
    expect(error).toEqual({ code: "malformedQuotes", rowNumber: 2 });
  });

  test("accepts exactly the maximum row count", () => {
    expect(parseText(buildCsv(MAX_IMPORT_ROW_COUNT)).records).toHaveLength(MAX_IMPORT_ROW_COUNT);
  });
});
