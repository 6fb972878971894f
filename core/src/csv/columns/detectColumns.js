import { parseCurrency } from "../cells/currencies.js";
import { isDateCell } from "../cells/dates.js";
import { parseRecordType } from "../cells/keywords.js";
import { splitNumberCell } from "../cells/numbers.js";
import { classifyHeader } from "./classifyHeader.js";

const SAMPLE_COUNT = 20;

const FIELDS_BY_RECORD_TYPE = {
  delivery: ["date", "amount", "unit", "bagSize", "cost", "price", "currency", "supplier", "note"],
  refill: ["date", "time", "amount", "unit", "bagSize", "filledToTop", "levelAfter", "exactTime"],
  reading: ["date", "time", "level", "unit", "exactTime"],
};
const ALL_FIELDS = [...new Set(Object.values(FIELDS_BY_RECORD_TYPE).flat())];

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

/** Corrects the field of a money column by the file's other money columns. */
function resolveField({ field, mayBeFee, isUnitPrice }, columns) {
  const isGoodsCost = (column) => ["cost", "price"].includes(column.field) && !column.mayBeFee;
  // Beside another cost, "Delivery cost" is a transport fee.
  if (mayBeFee && columns.some(isGoodsCost)) return null;
  // Beside "Price per bag", a bare "Price" is the total.
  const isTotal = field === "price" && !isUnitPrice && columns.some((column) => column.isUnitPrice);
  return isTotal ? "cost" : field;
}

/** Returns `{ [field]: columnIndex }` with the best column of each recognized field. */
export function detectMapping(columns, recordType) {
  const mapping = {};
  for (const { score, index } of columns) {
    const field = resolveField(columns[index], columns);
    if (field && !(columns[mapping[field]]?.score >= score)) mapping[field] = index;
  }
  if (recordType === "reading" && mapping.type === undefined) {
    mapping.level ??= mapping.levelAfter ?? mapping.amount;
  }
  return mapping;
}

export function listMappableFields(mapping, recordType) {
  const fields = Number.isInteger(mapping.type) ? ALL_FIELDS : FIELDS_BY_RECORD_TYPE[recordType];
  return [...(fields ?? ALL_FIELDS), "type"];
}

export function listMissingFields(mapping, recordType) {
  const isMissing = (field) => mapping[field] === undefined;
  const hasLevelsOnly = isMissing("type") ? recordType === "reading" : !isMissing("level");
  const requiredFields = ["date", hasLevelsOnly ? "level" : "amount"];
  if (!FIELDS_BY_RECORD_TYPE[recordType]) requiredFields.push("type");
  return requiredFields.filter(isMissing);
}
