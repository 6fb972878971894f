import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, normalizeSupplierName } from "../../records/index.js";
import { cleanSupplierName, memoizeByText, removeUnstorableCharacters } from "../cells/text.js";
import { unescapeFormula } from "../exportFormat.js";
import { getCell, RowError } from "./rowAccess.js";

/** Returns a function from a supplier cell to the file's first spelling of that name, or null. */
export function createSupplierNameReader() {
  const nameByKey = new Map([["", null]]);
  return memoizeByText((cell) => {
    const name = cleanSupplierName(unescapeFormula(cell));
    if (name.length > MAX_NAME_LENGTH) throw new RowError("supplierTooLong", "supplier", cell);
    const key = normalizeSupplierName(name);
    if (!nameByKey.has(key)) nameByKey.set(key, name);
    return nameByKey.get(key);
  });
}

export function readNote(row, context) {
  const cell = getCell(row, "note", context);
  const text = unescapeFormula(context.isOwnExport ? cell : cell.trim());
  const note = removeUnstorableCharacters(text);
  if (note.length > MAX_NOTE_LENGTH) throw new RowError("noteTooLong", "note", cell);
  return note;
}
