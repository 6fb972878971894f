import { parseCurrency } from "../cells/currencies.js";
import { isDateCell } from "../cells/dates.js";
import { parseRecordType } from "../cells/keywords.js";
import { splitNumberCell } from "../cells/numbers.js";
import { classifyHeader } from "./classifyHeader.js";

const SAMPLE_COUNT = 20;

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

/** Returns `classifyHeader`'s result for each column, with its `index`, `header` and `samples`. */
export function describeColumns({ headers, rows }) {
  return headers.map((header, index) => {
    const samples = collectSamples(rows, index);
    const description = classifyHeader(header);
    const field = confirmField(description.field, samples);
    return { ...description, field, index, header, samples };
  });
}

/** Beside a quantity and without a cost column, an "Amount" such as 380.50 is the cost. */
function isInvoiceAmount({ mayBeCost, samples }, columns) {
  return (
    mayBeCost &&
    samples.some((cell) => /[.,]\d\d$/.test(cell)) &&
    columns.some((other) => other.field === "amount" && !other.mayBeCost) &&
    !columns.some((other) => ["cost", "unit"].includes(other.field))
  );
}

/** Corrects the field of a money column by the file's other money columns. */
function resolveField(column, columns) {
  if (isInvoiceAmount(column, columns)) return "cost";
  const { field, mayBeFee, isUnitPrice } = column;
  const isGoodsCost = (other) => ["cost", "price"].includes(other.field) && !other.mayBeFee;
  // Beside another cost, "Delivery cost" is a transport fee.
  if (mayBeFee && columns.some(isGoodsCost)) return null;
  // Beside "Price per bag", a bare "Price" is the total.
  const isTotal = field === "price" && !isUnitPrice && columns.some((other) => other.isUnitPrice);
  return isTotal ? "cost" : field;
}

/** Returns `{ [field]: columnIndex }` with the best column of each recognized field. */
export function detectMapping(columns, recordType) {
  const mapping = {};
  for (const column of columns) {
    const field = resolveField(column, columns);
    if (!field) continue;
    const bestColumn = columns[mapping[field]];
    if (!bestColumn || column.score > bestColumn.score) mapping[field] = column.index;
  }
  if (recordType === "reading" && mapping.type === undefined) {
    mapping.level ??= mapping.levelAfter ?? mapping.amount;
  }
  return mapping;
}
