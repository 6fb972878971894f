import * as fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { buildDataset } from "../../test/builders.js";
import { findRecordError } from "../records/index.js";
import { assignImportColumn, parseImportCsvInBatches } from "./index.js";
import {
  DEFAULT_OPTIONS,
  parseField,
  parseText,
  planTextImport,
  stampDraft,
} from "./test/importSupport.js";

const listFields = (text, options) => parseText(text, options).columns.map(({ field }) => field);

describe("column detection", () => {
  test.each([
    "Delivery date;Qty;Total cost;Vendor;Comments",
    "delivery_date;amountKg;amount_paid;supplierName;notes",
    "LIEFERDATUM;Anzahl Säcke;Gesamtpreis;Händler;Bemerkung",
    "Date d’achat;Quantité (kg);Coût TTC;Fournisseur;Remarque",
  ])("recognizes %s", (header) => {
    const expectedFields = ["date", "amount", "cost", "supplier", "note"];
    expect(listFields(`${header}\n2025-10-01;2;12;Mill;dry`)).toEqual(expectedFields);
  });

  test.each([
    ["Order date,Delivery date,kg", "2025-09-01,2025-10-01,30", [null, "date", "amount"]],
    ["Date,Bags,Weight (kg)", "2025-10-01,2,36", ["date", null, "amount"]],
    ["Date,Stock (kg),Bags", "2025-10-01,900,2", ["date", null, "amount"]],
    ["Date,kg,Shipping cost,Cost", "2025-10-01,30,5,17", ["date", "amount", null, "cost"]],
    ["Datum,kg,Betrag netto,Betrag brutto", "1.10.25,30,10,12", ["date", "amount", null, "cost"]],
    ["Date,Bags,Amount", "2025-10-01,2,$12", ["date", "amount", "cost"]],
    ["Date,Quantity,Amount", "2025-10-01,2,12.50", ["date", "amount", "cost"]],
    ["Date,Amount", "2025-10-01,12.50", ["date", "amount"]],
    ["Date,Type,Bags", "2025-10-01,Softwood,2", ["date", null, "amount"]],
    ["Geliefert am,kg", "01.10.2025,30", ["date", "amount"]],
  ])("chooses among %s", (header, row, expectedFields) => {
    expect(listFields(`${header}\n${row}`)).toEqual(expectedFields);
  });

  test("takes each row's record type from a type column", () => {
    const text = "Art;Datum;kg\nLieferung;1.10.25;900\nNachfüllung;2.10.25;30\nRelevé;3.10.25;0";
    expect(parseField("type", text)).toEqual(["delivery", "refill", "reading"]);
  });

  test("rejects an unknown record type", () => {
    const { rowErrors } = parseText("Type,Date,kg\nrefill,2025-10-01,30\nash,2025-10-02,1");
    expect(rowErrors).toMatchObject([{ code: "unknownType", value: "ash" }]);
  });
});

describe("column mapping", () => {
  const text = "Giorno;Sacchi\n01/10/2025;2\n13/10/2025;4";

  test("names the required field that no header matches", () => {
    expect(parseText(text).error).toEqual({ code: "missingColumns", missingFields: ["amount"] });
  });

  test("describes an unmapped column", () => {
    const expectedColumn = { index: 1, header: "Sacchi", field: null, sampleValues: ["2", "4"] };
    expect(parseText(text).columns[1]).toEqual(expectedColumn);
  });

  test("offers only the fields of the record type", () => {
    const { mappableFields } = parseText(text, { recordType: "reading" });
    expect(mappableFields).toEqual(["date", "time", "level", "unit", "exactTime", "type"]);
  });

  test("uses the owner's mapping and unit", () => {
    const mapping = assignImportColumn(parseText(text).mapping, 1, "amount");
    expect(parseField("amount", text, { mapping, quantityUnit: "bag" })).toEqual([30, 60]);
  });

  test("keeps the first row of a file without a header", () => {
    const mapping = { date: 0, amount: 1 };
    expect(parseField("amount", "2025-10-01,30\n2025-10-02,60", { mapping })).toEqual([30, 60]);
  });

  test("assignImportColumn replaces the column's previous field", () => {
    expect(assignImportColumn({ amount: 1, cost: 2 }, 2, "amount")).toEqual({ amount: 2 });
  });

  test("assignImportColumn unmaps the column for a null field", () => {
    expect(assignImportColumn({ amount: 1, cost: 2 }, 2, null)).toEqual({ amount: 1 });
  });
});

describe("text fields", () => {
  test("unifies supplier names that differ by case, spaces or accent encoding", () => {
    const names = ["Bois Énergie", " bois\u00A0 énergie ", "BOIS E\u0301NERGIE"];
    const text = ["Date,kg,Supplier", ...names.map((name) => `2025-10-01,30,${name}`)].join("\n");
    expect(parseField("supplierName", text)).toEqual(Array(3).fill("Bois Énergie"));
  });

  test.each([
    ["Supplier", 61, "supplierTooLong"],
    ["Note", 501, "noteTooLong"],
  ])("rejects a %s of %i characters", (header, length, code) => {
    const { rowErrors } = parseText(`Date,kg,${header}\n2025-10-01,30,${"x".repeat(length)}`);
    expect(rowErrors).toMatchObject([{ code }]);
  });
});

describe("parseImportCsvInBatches", () => {
  const text = `Date,kg\n${"2025-10-01,30\n2025-10-02,\n".repeat(500)}`;

  test("gives the result of parseImportCsv", async () => {
    const result = await parseImportCsvInBatches(text, { ...DEFAULT_OPTIONS, onProgress: vi.fn() });
    expect(result).toEqual(parseText(text));
  });

  test("reports progress before each batch", async () => {
    const onProgress = vi.fn();
    await parseImportCsvInBatches(text, { ...DEFAULT_OPTIONS, onProgress });
    expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
  });
});

test("every accepted row passes the record schema", () => {
  const number = fc.constantFrom("", "0", "-0", "-1", "2", "1,5", "1e-400", "1e400", "1e12", "50%");
  const text = fc.constantFrom("", " ", "Mill\0", "\uD83D", "x".repeat(61), "🔥");
  const row = fc.tuple(
    fc.constantFrom("delivery", "refill", "reading"),
    fc.constantFrom("1970-01-01T00:00:00+14:00", "0025-01-01", "29.2.24", "45900", "1/1/99"),
    number,
    number,
    number,
    text,
    text,
  );
  const head = "Type;Date;Amount;Level after;Cost;Supplier;Note\nrefill;2025-10-01;15";
  const property = fc.property(fc.array(row, { minLength: 20 }), (rows) => {
    const csv = [head, ...rows.map((cells) => cells.join(";"))].join("\n");
    const { drafts } = planTextImport(buildDataset(), csv);
    expect(new Set(drafts.map(stampDraft).map(findRecordError))).toEqual(new Set([null]));
  });
  fc.assert(property, { seed: 6, numRuns: 40 });
});
