import { getDecimalSeparator } from "../../units/index.js";
import { parseCurrency } from "../cells/currencies.js";
import { isDateCell } from "../cells/dates.js";
import { parseRecordType } from "../cells/keywords.js";
import { parseNumberCell, splitNumberCell } from "../cells/numbers.js";
import { classifyHeader } from "./classifyHeader.js";
import { isDataRow } from "./findHeader.js";
import { findSterlingColumns, POUNDS_PATTERN } from "./findSterlingColumns.js";
import { resolveField } from "./resolveField.js";

const SAMPLE_COUNT = 20;
const OTHER_TYPE_SCORE = -4;

function collectSamples(rows, columnIndex) {
  const samples = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex]?.trim();
    if (cell) samples.push(cell);
    if (samples.length === SAMPLE_COUNT) break;
  }
  return samples;
}

const matchesMajority = (samples, predicate) =>
  samples.filter(predicate).length > samples.length / 2;

const hasCurrencyLabel = (cell) => Boolean(parseCurrency(splitNumberCell(cell)?.label ?? ""));

/** Corrects the field that a header names by the column's content. */
function confirmField(field, samples) {
  // "Type" may be the pellet type, "Amount" may be money, and "Time" may include the date.
  if (field === "type") return samples.some(parseRecordType) ? field : null;
  if (field === "amount" && matchesMajority(samples, hasCurrencyLabel)) return "cost";
  const mayHoldDates = [null, "time", "amount", "level"].includes(field);
  return mayHoldDates && matchesMajority(samples, isDateCell) ? "date" : field;
}

/**
 * Returns `classifyHeader`'s result for each column, with its `index`, its `header`, its first
 * non-empty cells as `samples`, and its `numbers` in the first data rows (0 for any other cell).
 */
export function describeColumns({ headers, rows }, options) {
  const dataRows = rows.slice(0, SAMPLE_COUNT).filter(isDataRow);
  const decimalSeparator = getDecimalSeparator(options.locale);
  const parseValue = (cell = "") => parseNumberCell(cell, decimalSeparator)?.value ?? 0;
  const columns = headers.map((header, index) => {
    const samples = collectSamples(rows, index);
    const numbers = dataRows.map(({ cells }) => parseValue(cells[index]));
    const description = classifyHeader(header);
    const field = confirmField(description.field, samples);
    return { ...description, field, index, header, samples, numbers };
  });
  const sterlingColumns = findSterlingColumns(columns, options);
  return columns.map((column) =>
    sterlingColumns.includes(column)
      ? { ...column, ...classifyHeader(column.header.replace(POUNDS_PATTERN, "£")) }
      : column,
  );
}

/** "Bags bought" is the last choice for refills, and "Bags used" for deliveries. */
function scoreColumn({ score, impliedRecordType }, recordType) {
  return impliedRecordType && impliedRecordType !== recordType ? score + OTHER_TYPE_SCORE : score;
}

/** Returns `{ [field]: columnIndex }` with the best column of each recognized field. */
export function detectMapping(columns, recordType) {
  const scores = columns.map((column) => scoreColumn(column, recordType));
  const mapping = {};
  for (const [index, column] of columns.entries()) {
    const field = resolveField(column, columns, recordType);
    if (!field) continue;
    if (!(field in mapping) || scores[index] > scores[mapping[field]]) mapping[field] = index;
  }
  if (recordType === "reading" && mapping.type === undefined) {
    mapping.level ??= mapping.levelAfter ?? mapping.amount;
  }
  return mapping;
}
