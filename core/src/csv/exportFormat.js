export const EXPORT_HEADER_BY_FIELD = {
  type: "Type",
  date: "Date",
  time: "Time",
  amount: "Amount",
  unit: "Unit",
  levelAfter: "Level after refill",
  cost: "Cost",
  currency: "Currency",
  supplier: "Supplier",
  note: "Note",
  exactTime: "Exact time",
};

/**
 * Matches text that the export prefixes with an apostrophe. Text that already has such a prefix
 * gets another, which makes the escape reversible. papaparse's default misses multi-line text.
 */
export const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

export function isExportHeader(headers) {
  return Object.values(EXPORT_HEADER_BY_FIELD).every((header) => headers.includes(header));
}
