import { parseBoolean, parseRecordType } from "../cells/keywords.js";
import { isBlankNumber } from "../cells/numbers.js";
import { checkCellAlignment } from "./checkCellAlignment.js";
import { readCost } from "./readCost.js";
import { readDate, readInstant } from "./readDate.js";
import { readLevelKg, readPositiveQuantity } from "./readQuantity.js";
import { readNote } from "./readText.js";
import { getCell, RowError } from "./rowAccess.js";

function readDelivery(row, context) {
  const date = readDate(row, context);
  const quantity = readPositiveQuantity(row, "amount", context);
  const { costMinor, currency } = readCost(row, quantity, context);
  return {
    type: "delivery",
    date,
    amount: quantity.amountKg,
    costMinor,
    currency,
    supplierName: context.readSupplierName(getCell(row, "supplier", context)),
    note: readNote(row, context),
  };
}

function readLevelAfterKg(row, context) {
  const levelCell = getCell(row, "levelAfter", context);
  if (!isBlankNumber(levelCell)) {
    const levelKg = readLevelKg(row, "levelAfter", context);
    if (levelKg === 0) throw new RowError("zeroQuantity", "levelAfter", levelCell);
    return levelKg;
  }
  const cell = getCell(row, "filledToTop", context);
  const isFilledToTop = parseBoolean(cell);
  if (isFilledToTop === null) throw new RowError("invalidYesNo", "filledToTop", cell);
  return isFilledToTop ? (context.sizes.hopperCapacityKg ?? null) : null;
}

function readRefill(row, context) {
  return {
    type: "refill",
    at: readInstant(row, context),
    amount: readPositiveQuantity(row, "amount", context).amountKg,
    levelAfterKg: readLevelAfterKg(row, context),
  };
}

function readReading(row, context) {
  // A file of mixed types may hold levels in its amount column.
  const field = isBlankNumber(getCell(row, "level", context)) ? context.quantityField : "level";
  const at = readInstant(row, context);
  return { type: "reading", at, level: readLevelKg(row, field, context) };
}

const READER_BY_RECORD_TYPE = { delivery: readDelivery, refill: readRefill, reading: readReading };

/** Returns the record in `row`, or throws a RowError. */
export function readRecord(row, context) {
  checkCellAlignment(row, context);
  const typeCell = getCell(row, "type", context);
  const type = "type" in context.mapping ? parseRecordType(typeCell) : context.recordType;
  if (!type) throw new RowError("unknownType", "type", typeCell);
  return READER_BY_RECORD_TYPE[type](row, context);
}
