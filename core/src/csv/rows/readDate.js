import { MIN_RECORD_YEAR } from "../../records/index.js";
import { resolveDate } from "../cells/dates.js";
import { normalizeText } from "../cells/text.js";
import { combineDateAndTime, getDefaultInstant, parseTime } from "../cells/times.js";
import { getCell, RowError } from "./rowAccess.js";

const MIN_DATE = `${MIN_RECORD_YEAR}-01-01`;

export function readDate(row, context) {
  const cell = getCell(row, "date", context);
  const dateParts = context.splitDate(cell);
  if (!dateParts) throw new RowError(cell.trim() ? "invalidDate" : "missingDate", "date", cell);
  const date = resolveDate(dateParts, context.format.dateOrder.value);
  if (!date) {
    const fitsOtherOrder = ["dayFirst", "monthFirst"].some((order) =>
      resolveDate(dateParts, order),
    );
    throw new RowError(fitsOtherOrder ? "dateOrderMismatch" : "invalidDate", "date", cell);
  }
  if (date < MIN_DATE) throw new RowError("invalidDate", "date", cell);
  if (date > context.today) throw new RowError("futureDate", "date", cell);
  return date;
}

/** Returns the time in the time column, else the one in the date cell, else null. */
function readTime(row, context) {
  const columnText = normalizeText(getCell(row, "time", context));
  const text = columnText || context.splitDate(getCell(row, "date", context)).timeText;
  if (text === "") return null;
  const time = parseTime(text);
  if (time) return time;
  const field = columnText ? "time" : "date";
  throw new RowError("invalidTime", field, getCell(row, field, context));
}

/** Adds the export's milliseconds and UTC offset to `time`, unless the date or time was edited. */
function refineTime(time, date, exactCell) {
  if (!exactCell.startsWith(`${date}T`)) return time;
  const exactTime = parseTime(normalizeText(exactCell.slice(`${date}T`.length)));
  return exactTime?.hour === time.hour && exactTime.minute === time.minute ? exactTime : time;
}

/** Returns the `at` of a refill or reading. */
export function readInstant(row, context) {
  const date = readDate(row, context);
  const time = readTime(row, context);
  const instant = time
    ? combineDateAndTime(date, refineTime(time, date, getCell(row, "exactTime", context)))
    : getDefaultInstant(date, context.now);
  const at = instant.toISOString();
  if (at >= MIN_DATE && instant.getTime() <= context.now.getTime()) return at;
  const value = `${getCell(row, "date", context)} ${getCell(row, "time", context)}`;
  throw new RowError(at < MIN_DATE ? "invalidDate" : "futureDate", "date", value);
}
