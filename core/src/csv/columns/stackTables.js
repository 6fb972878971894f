import { hasContent, normalizeText } from "../cells/text.js";
import { listHeaderFields } from "./findHeader.js";

/** Returns the index of each header that repeats the first one, apart from a year. */
function findStartIndexes(headers) {
  const names = headers.map((header) => normalizeText(header).replace(/[^a-z]/g, ""));
  const firstName = names.find(hasContent);
  return [...names.keys()].filter((index) => names[index] === firstName);
}

function sliceColumns(rows, startIndex, endIndex) {
  return rows
    .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.slice(startIndex, endIndex) }))
    .filter(({ cells }) => cells.some(hasContent));
}

/** Moves side-by-side tables, such as one per season, below each other. `rows[0]` is the header. */
export function stackTables(rows) {
  const startIndexes = findStartIndexes(rows[0].cells);
  if (startIndexes.length < 2) return rows;
  const tables = startIndexes.map((startIndex, tableIndex) =>
    sliceColumns(rows, startIndex, startIndexes[tableIndex + 1]),
  );
  const hasDateColumn = ([headerRow]) => listHeaderFields(headerRow.cells).includes("date");
  return tables.every(hasDateColumn) ? tables.flat() : rows;
}
