import * as fc from "fast-check";
import Papa from "papaparse";
import { afterEach, describe, expect, test, vi } from "vitest";
import {
  buildDataset,
  buildDelivery,
  buildReading,
  buildRefill,
  buildSupplier,
} from "../../test/builders.js";
import { excludeDeleted } from "../records/index.js";
import { formatExportCsv } from "./index.js";
import { datasetArbitrary } from "./test/datasetArbitrary.js";
import { parseField, parseText, planTextImport } from "./test/importSupport.js";

const exportRecords = (records, locale = "en-GB", settings = {}) =>
  formatExportCsv(buildDataset(records, settings), { locale });
const parseRows = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

afterEach(() => vi.unstubAllEnvs());

describe("formatExportCsv", () => {
  test("starts with a byte order mark", () => {
    expect(exportRecords([])).toMatch(/^\uFEFFType,Date,/);
  });

  test("lists records of all types, oldest first", () => {
    const csv = exportRecords([buildDelivery(2, 975), buildReading(1, 90), buildRefill(0, 30)]);
    expect(parseRows(csv).map((row) => row.Type)).toEqual(["refill", "reading", "delivery"]);
  });

  test("omits deleted records", () => {
    expect(parseRows(exportRecords([buildRefill(0, 30, { deleted: true })]))).toEqual([]);
  });

  test.each([
    ["en-US", "delivery,2027-01-04,,97.5,kg,,380.50,EUR"],
    ["de-DE", 'delivery;2027-01-04;;"97,5";kg;;"380,50";EUR'],
    ["de-CH", "delivery;2027-01-04;;97.5;kg;;380.50;EUR"],
  ])("uses the separators of %s", (locale, expectedRow) => {
    const delivery = buildDelivery(0, 97.5, { costMinor: 38050 });
    expect(exportRecords([delivery], locale)).toContain(expectedRow);
  });

  test("writes pounds without a conversion residue", () => {
    const csv = exportRecords([buildRefill(0, 120 / 2.20462)], "en-US", { unit: "lb" });
    expect(parseRows(csv)).toMatchObject([{ Amount: "120", Unit: "lb" }]);
  });

  test("escapes a supplier name that is a formula", () => {
    const supplier = buildSupplier("=SUM(A1)");
    const csv = exportRecords([supplier, buildDelivery(0, 975, { supplierId: supplier.id })]);
    expect(parseRows(csv)[0].Supplier).toBe("'=SUM(A1)");
  });

  test.each(["=1+1", "+1", "-1", "@A1", "\t=1", " =1", "=1\n2"])("escapes the note %j", (note) => {
    expect(parseRows(exportRecords([buildDelivery(0, 975, { note })]))[0].Note).toBe(`'${note}`);
  });
});

describe("importing an export", () => {
  const locale = fc.constantFrom("en-US", "en-GB", "de-DE", "de-CH", "fr-FR", "sv-SE");
  const importOptions = fc.record({ locale, unit: fc.constantFrom("kg", "lb") });
  const checkProperty = (predicate) =>
    fc.assert(fc.property(datasetArbitrary, locale, importOptions, predicate), { seed: 6 });
  const matchWeight = (weightKg) => weightKg && expect.closeTo(weightKg, 8);

  function listExpectedRecords({ deliveries, refills, readings, suppliers }) {
    const records = excludeDeleted([...deliveries, ...refills, ...readings]);
    return records.map(({ type, at, date, costMinor, currency, note, ...record }) => {
      if (type === "reading") return { type, at, level: matchWeight(record.level) };
      const amount = matchWeight(record.amount);
      const levelAfterKg = matchWeight(record.levelAfterKg);
      if (type === "refill") return { type, at, amount, levelAfterKg };
      const supplierName = suppliers.find(({ id }) => id === record.supplierId)?.name ?? null;
      return { type, date, amount, costMinor, currency, supplierName, note };
    });
  }

  test("returns every entered field in any locale and unit", () => {
    checkProperty((dataset, exportLocale, options) => {
      const { records } = parseText(formatExportCsv(dataset, { locale: exportLocale }), options);
      const expectedRecords = listExpectedRecords(dataset);
      expect(records).toHaveLength(expectedRecords.length);
      expect(records).toEqual(expect.arrayContaining(expectedRecords));
    });
  });

  test("adds nothing to the dataset that it came from", () => {
    checkProperty((dataset, exportLocale, options) => {
      const csv = formatExportCsv(dataset, { locale: exportLocale });
      expect(planTextImport(dataset, csv, options).drafts).toEqual([]);
    });
  });

  test("keeps an instant of the repeated daylight-saving hour in another time zone", () => {
    const at = "2026-10-25T01:30:15.250Z";
    vi.stubEnv("TZ", "Europe/Vienna");
    const csv = exportRecords([buildReading(0, 90, { at })]);
    vi.stubEnv("TZ", "America/New_York");
    expect(csv).toContain("02:30:15.250+01:00");
    expect(parseField("at", csv)).toEqual([at]);
  });

  test("uses a time that was edited in a spreadsheet", () => {
    const csv = exportRecords([buildReading(0, 90)]).replace(",12:00:00,", ",08:30,");
    expect(parseField("at", csv)).toEqual([new Date(2027, 0, 4, 8, 30).toISOString()]);
  });

  test("keeps a level above today's capacity", () => {
    const csv = exportRecords([buildReading(0, 140)]);
    expect(parseField("level", csv, { hopperCapacityKg: 100 })).toEqual([140]);
  });
});
