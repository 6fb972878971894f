import { hasContent, normalizeText } from "../cells/text.js";
import { listHeaderFields } from "./findHeader.js";

/** A table starts at the first header and at each repeat of the first repeated header. */
function findStartIndexes(headers) {
  // "Date 2025" repeats "Date 2024".
  const names = headers.map((header) => normalizeText(header).replace(/[^a-z]/g, ""));
  const repeatedName = names.find((name, index) => name && names.lastIndexOf(name) > index);
  const repeatIndexes = [...names.keys()].filter((index) => names[index] === repeatedName).slice(1);
  return [names.findIndex(hasContent), ...repeatIndexes];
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
