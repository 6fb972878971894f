import Papa from "papaparse";
import { hasContent } from "./cells/text.js";
import { findHeader, isDataRow, scoreHeaderRow } from "./columns/findHeader.js";
import { stackTables } from "./columns/stackTables.js";
import { exceedsByteLimit } from "./encoding.js";
import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "./limits.js";

const DELIMITERS = ["\t", ";", ",", "|"];
// Excel takes the delimiter from this line and does not show it as a row.
const SEPARATOR_LINE_PATTERN = /^"?sep=([\t;,|])"?[\t;, ]*(?:\r\n?|\n)/i;
const HEAD_ROW_COUNT = 40;
const HEAD_LENGTH = 16_384;

/**
 * papaparse accepts one line ending per file and no space before an opening quote.
 * This normalizes both and leaves the content of quoted cells unchanged.
 */
function normalizeSyntax(text, delimiter) {
  const pattern = new RegExp(`(?<=^|[${delimiter}\\r\\n]) *("[^"]*(?:""[^"]*)*")|\\r\\n?`, "g");
  return text.replace(pattern, (_match, quotedCell) => quotedCell ?? "\n");
}

/** A formatted sheet is saved with up to a million empty rows, which are slow to parse. */
function trimTrailingEmptyRows(text, delimiter) {
  const blankCharacters = `${delimiter}\r\n `;
  let endIndex = text.length;
  while (endIndex > 0 && blankCharacters.includes(text[endIndex - 1])) endIndex -= 1;
  return text.slice(0, endIndex);
}

/** Reads up to `maxRowCount` non-empty rows as `{ rowNumber, cells }`, or up to an `error`. */
function readRows(text, delimiter, maxRowCount) {
  const rows = [];
  let rowNumber = 0;
  let error = null;
  const collectRow = ({ data: cells, errors }, parser) => {
    rowNumber += 1;
    const excessCells = cells.splice(MAX_IMPORT_COLUMN_COUNT);
    if (errors.length > 0) error = { code: "malformedQuotes", rowNumber };
    else if (excessCells.some(hasContent)) error = { code: "tooManyColumns", rowNumber };
    else if (cells.some(hasContent)) rows.push({ rowNumber, cells });
    if (error || rows.length === maxRowCount) parser.abort();
  };
  const csv = normalizeSyntax(trimTrailingEmptyRows(text, delimiter), delimiter);
  Papa.parse(csv, { delimiter, newline: "\n", step: collectRow });
  return { rows, error };
}

/**
 * Picks the delimiter that yields a header and dated rows. papaparse's own guess compares cell
 * counts, which title rows and decimal commas distort.
 */
function detectDelimiter(text) {
  const scores = DELIMITERS.map((delimiter) => {
    const { rows, error } = readRows(text.slice(0, HEAD_LENGTH), delimiter, HEAD_ROW_COUNT);
    const splitRows = rows.filter(({ cells }) => cells.length > 1);
    const headerScore = Math.max(0, ...splitRows.map(scoreHeaderRow));
    // The number of rows that split at all only breaks ties.
    const splitRowCount = splitRows.length + (error?.code === "tooManyColumns" ? 1 : 0);
    return headerScore + splitRows.filter(isDataRow).length + splitRowCount / HEAD_ROW_COUNT;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function splitTable(fileRows) {
  if (fileRows.length === 0) return { error: { code: "emptyFile" } };
  const { titleRowCount } = findHeader(fileRows.slice(0, HEAD_ROW_COUNT));
  const tableRows = stackTables(fileRows.slice(titleRowCount));
  const { headers, dataStartIndex } = findHeader(tableRows.slice(0, HEAD_ROW_COUNT));
  const rows = tableRows.slice(dataStartIndex);
  if (rows.length > MAX_IMPORT_ROW_COUNT) return { error: { code: "tooManyRows" } };
  if (headers.length < 2) return { error: { code: "notTable" } };
  if (rows.length === 0) return { error: { code: "noDataRows" } };
  const titleRows = fileRows.slice(0, titleRowCount);
  const headerRows = tableRows.slice(0, dataStartIndex);
  return { headers, titleRows, headerRows, rows, error: null };
}

/** Splits CSV text into `{ headers, titleRows, headerRows, rows, delimiter }` or `{ error }`. */
export function readTable(fileText) {
  if (exceedsByteLimit(fileText, MAX_IMPORT_BYTES)) return { error: { code: "fileTooLarge" } };
  const text = fileText.replace(/^\uFEFF+/, "");
  const body = text.replace(SEPARATOR_LINE_PATTERN, "");
  const delimiter = SEPARATOR_LINE_PATTERN.exec(text)?.[1] ?? detectDelimiter(body);
  const { rows, error } = readRows(body, delimiter, HEAD_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1);
  return error ? { error } : { ...splitTable(rows), delimiter };
}
