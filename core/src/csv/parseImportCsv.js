import { describeColumns, detectMapping } from "./columns/detectColumns.js";
import { resolveImportMapping } from "./columns/mapping.js";
import { createRowContext } from "./format/createRowContext.js";
import { readTable } from "./readTable.js";
import { readRecords } from "./rows/readRecords.js";

const SAMPLE_VALUE_COUNT = 3;

function buildResult(fields) {
  const columnFields = { columns: [], mapping: {}, mappableFields: [] };
  return { records: [], rowErrors: [], ...columnFields, format: null, error: null, ...fields };
}

function summarizeColumn({ index, header, samples }, mapping) {
  const field = Object.keys(mapping).find((candidate) => mapping[candidate] === index) ?? null;
  return { index, header, field, sampleValues: samples.slice(0, SAMPLE_VALUE_COUNT) };
}

/** A generator, so that one implementation serves the synchronous and the batched entry point. */
function* runParseSteps(text, options) {
  const table = readTable(text);
  if (table.error) return buildResult({ error: table.error });

  const columns = describeColumns(table, options);
  const requestedMapping = options.mapping ?? detectMapping(columns, options.recordType);
  const existingEntries = Object.entries(requestedMapping).filter(([, index]) => columns[index]);
  const { mapping, mappableFields, missingFields } = resolveImportMapping(
    Object.fromEntries(existingEntries),
    options.recordType,
  );
  const columnFields = {
    columns: columns
      .filter(({ header, samples }) => header !== "" || samples.length > 0)
      .map((column) => summarizeColumn(column, mapping)),
    mapping,
    mappableFields,
  };

  if (missingFields.length > 0) {
    return buildResult({ ...columnFields, error: { code: "missingColumns", missingFields } });
  }
  const context = createRowContext(table, columns, mapping, options);
  const { records, rowErrors } = yield* readRecords(table, context);
  return buildResult({ ...columnFields, records, rowErrors, format: context.format });
}

/**
 * Reads deliveries, refills and readings from CSV text.
 *
 * @param options `{ recordType, locale, unit, bagSizeKg, hopperCapacityKg, currency, now }` and
 *   the owner's overrides: `mapping`, and a value for any key of the result's `format`.
 * @returns An object with:
 *   - `records`: without sync fields. A delivery has `supplierName` in place of `supplierId`.
 *   - `rowErrors`: `[{ rowNumber, code, field, value, isSkipped }]`, numbered as in a spreadsheet.
 *   - `columns`: `[{ index, header, field, sampleValues }]`.
 *   - `mapping`: `{ [field]: columnIndex }`, with fields from `mappableFields`.
 *   - `format`: `{ value, options, isAssumed }` for each of `dateOrder`, `decimalSeparator`,
 *     `currency`, `quantityUnit` and `priceUnit`. `isAssumed` is true if the file is ambiguous.
 *   - `error`: `{ code, rowNumber?, missingFields? }` if no row could be read, else null.
 */
export function parseImportCsv(text, options) {
  const steps = runParseSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/**
 * Resolves to `parseImportCsv`'s result, and awaits `onProgress(fraction)` before each batch of
 * rows. A screen stays responsive by returning a promise that a timer resolves.
 */
export async function parseImportCsvInBatches(text, { onProgress, ...options }) {
  const steps = runParseSteps(text, options);
  let step = steps.next();
  while (!step.done) {
    await onProgress(step.value);
    step = steps.next();
  }
  return step.value;
}
