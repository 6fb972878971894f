/** Rejects one row. `code` is the reason and `value` the text of the cell mapped to `field`. */
export class RowError extends Error {
  constructor(code, field, value) {
    super(`field ${field} is rejected with code ${code}`);
    this.code = code;
    this.field = field;
    this.value = value;
  }
}

/** Returns the cell mapped to `field`, or "" if the field is unmapped or the row is shorter. */
export function getCell(row, field, { mapping }) {
  return field in mapping ? (row.cells[mapping[field]] ?? "") : "";
}

/** Returns the number in the cell mapped to `field`, or undefined. */
export function getNumber(row, field, context) {
  return context.parseNumber(getCell(row, field, context))?.value;
}

/** Returns `{ result }` of `readValue()`, or `{ rowError }` if it rejects the row. */
export function captureRowError(readValue) {
  try {
    return { result: readValue() };
  } catch (error) {
    if (error instanceof RowError) return { rowError: error };
    throw error;
  }
}
