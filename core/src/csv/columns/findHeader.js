import { isDateCell } from "../cells/dates.js";
import { splitNumberCell } from "../cells/numbers.js";
import { hasContent } from "../cells/text.js";
import { classifyHeader } from "./classifyHeader.js";

const DATE_FIELD_SCORE = 2;

export function isDataRow({ cells }) {
  return cells.some(isDateCell) && cells.some((cell) => !isDateCell(cell) && splitNumberCell(cell));
}

/** Returns the distinct fields that `cells` name. A row that holds a date names none. */
export function listHeaderFields(cells) {
  const filledCells = cells.filter(hasContent);
  if (filledCells.length < 2 || filledCells.some(isDateCell)) return [];
  return [...new Set(filledCells.map((cell) => classifyHeader(cell).field).filter(Boolean))];
}

/** Returns 0 for a row that names fewer than two fields. */
export function scoreHeaderRow({ cells }) {
  const fields = listHeaderFields(cells);
  if (fields.length < 2) return 0;
  return fields.length + (fields.includes("date") ? DATE_FIELD_SCORE : 0);
}

function findHeaderIndex(rows) {
  const scores = rows.map(scoreHeaderRow);
  const firstScoredIndex = scores.findIndex((score) => score > 0);
  if (firstScoredIndex >= 0) {
    // A header below the first data belongs to another table.
    const dataIndex = rows.findIndex((row, index) => index > firstScoredIndex && isDataRow(row));
    return scores.indexOf(Math.max(...(dataIndex < 0 ? scores : scores.slice(0, dataIndex))));
  }
  // Headers in another language are in the row above the data.
  const dataIndex = rows.findIndex(isDataRow);
  const isWideRow = (row) => row.cells.filter(hasContent).length > 1;
  if (dataIndex < 0) return rows.findIndex(isWideRow);
  const candidates = rows.slice(0, dataIndex).map((row) => isWideRow(row) && !hasNumberCell(row));
  return candidates.lastIndexOf(true);
}

function hasNumberCell({ cells }) {
  return cells.some((cell) => splitNumberCell(cell)?.label === "");
}

function isUnitRow({ cells }) {
  if (cells.some((cell) => /^\W*\d/.test(cell) && !cell.includes("/100"))) return false;
  if (cells.some(isDateCell)) return false;
  return cells.map(classifyHeader).some(({ measure, currencyToken }) => measure || currencyToken);
}

/**
 * Finds the header among the first rows of a file. Returns `{ headers, titleRowCount,
 * dataStartIndex }`. A row of units below the header is part of it. Without a header row, every
 * header is empty.
 */
export function findHeader(rows) {
  const headerIndex = findHeaderIndex(rows);
  if (headerIndex < 0) {
    const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
    return { headers: Array(columnCount).fill(""), titleRowCount: 0, dataStartIndex: 0 };
  }
  const nextRow = rows[headerIndex + 1];
  const unitCells = nextRow && isUnitRow(nextRow) ? nextRow.cells : [];
  return {
    headers: rows[headerIndex].cells.map((cell, index) =>
      `${cell.trim()} ${unitCells[index]?.trim() ?? ""}`.trim(),
    ),
    titleRowCount: headerIndex,
    dataStartIndex: headerIndex + (unitCells.length > 0 ? 2 : 1),
  };
}
