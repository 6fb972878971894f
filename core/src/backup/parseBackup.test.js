import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { buildDataset, buildReading } from "../../test/builders.js";
import { datasetArbitrary } from "../csv/test/datasetArbitrary.js";
import { createDataset, MAX_RECORD_COUNT } from "../records/index.js";
import { createBackup, MAX_BACKUP_BYTES, parseBackup } from "./index.js";

const FIXTURE_URL = new URL("../../test/fixtures/backup-v1.json", import.meta.url);
const FIXTURE_TEXT = readFileSync(FIXTURE_URL, "utf8");
const FIXTURE = JSON.parse(FIXTURE_TEXT);
const [SETTINGS, READING] = FIXTURE.records;
const now = new Date("2027-01-20T15:00:00Z");
const preferences = { appearance: "dark", language: "de" };

const buildFileText = (overrides) => JSON.stringify({ ...FIXTURE, ...overrides });

test("a backup restores every record and preference", async () => {
  const property = fc.asyncProperty(datasetArbitrary, async (dataset) => {
    const backup = await parseBackup(createBackup({ dataset, preferences, now }));
    expect(createDataset(backup.records)).toEqual(dataset);
    expect(backup).toMatchObject({ preferences, createdAt: now.toISOString(), error: null });
  });
  await fc.assert(property, { seed: 6 });
});

test("a backup holds no device value besides appearance and language", () => {
  const deviceValues = { ...preferences, token: "secret" };
  const text = createBackup({ dataset: buildDataset(), preferences: deviceValues, now });
  expect(JSON.parse(text).preferences).toEqual(preferences);
});

test("parseBackup reports progress after each batch", async () => {
  const dataset = buildDataset(Array.from({ length: 249 }, () => buildReading(0, 90)));
  const onProgress = vi.fn();
  await parseBackup(createBackup({ dataset, preferences, now }), { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});

describe("a version 1 file", () => {
  test("opens whole", async () => {
    expect(await parseBackup(FIXTURE_TEXT)).toMatchObject({
      records: FIXTURE.records,
      preferences,
    });
  });

  test("is summarized without its deleted records", async () => {
    expect((await parseBackup(FIXTURE_TEXT)).summary).toEqual({
      deliveryCount: 2,
      refillCount: 1,
      readingCount: 1,
      supplierCount: 1,
      serviceReminderCount: 1,
      firstDate: "2026-12-25",
      lastDate: "2027-01-14",
    });
  });

  test("opens after an editor added a byte order mark", async () => {
    expect((await parseBackup(`\uFEFF${FIXTURE_TEXT}`)).error).toBeNull();
  });
});

test.each([
  ["an empty file", "notBackup", ""],
  ["a CSV file", "notBackup", "Date,Bags\n2025-10-01,2"],
  ["JSON null", "notBackup", "null"],
  ["another app's JSON", "notBackup", '{"version":1,"records":[]}'],
  ["a truncated file", "damaged", FIXTURE_TEXT.slice(0, 500)],
  ["a missing version", "damaged", buildFileText({ version: undefined })],
  ["an invalid preference", "damaged", buildFileText({ preferences: { appearance: "blue" } })],
  ["an invalid record", "damaged", buildFileText({ records: [{ ...SETTINGS, bagSize: 0 }] })],
  ["a null record", "damaged", buildFileText({ records: [SETTINGS, null] })],
  ["a repeated id", "damaged", buildFileText({ records: [SETTINGS, READING, READING] })],
  ["missing settings", "damaged", buildFileText({ records: [READING] })],
  ["a later version", "newerFormat", buildFileText({ version: 2, records: {} })],
  ["too many records", "tooManyRecords", buildFileText({ records: Array(MAX_RECORD_COUNT + 1) })],
  ["too many bytes", "fileTooLarge", " ".repeat(MAX_BACKUP_BYTES + 1)],
])("parseBackup refuses %s as %s", async (_description, code, text) => {
  expect(await parseBackup(text)).toEqual({ error: expect.objectContaining({ code }) });
});
