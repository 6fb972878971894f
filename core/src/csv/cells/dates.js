import { addCalendarDays } from "../../dates/index.js";
import { createWordMap, normalizeText } from "./text.js";

const MAX_DATE_CELL_LENGTH = 80;
const MINUTES_PER_DAY = 1440;
const SERIAL_EPOCH_DATE = "1899-12-30";
const TWO_DIGIT_YEAR_PIVOT = 70;

const MONTH_BY_WORD = createWordMap({
  1: "jan january januar janner jaenner janv janvier",
  2: "feb february februar feber febr fev fevr fevrier",
  3: "mar march marz maerz mrz mars",
  4: "apr april avr avril",
  5: "may mai",
  6: "jun june juni juin",
  7: "jul july juli juil juill juillet",
  8: "aug august aou aout",
  9: "sep sept september septembre",
  10: "oct october okt oktober octobre",
  11: "nov november novembre",
  12: "dec december dez dezember decembre",
});

const WEEKDAY_PATTERN = new RegExp(
  "^(?:[a-z]+(?:day|tag|di)|mittwoch|dimanche|mon|tues?|wed|thu|thurs|fri|sat|sun|" +
    // "mar." is Tuesday in French only if a whole date follows; otherwise it is March.
    "mo|di|mi|do|fr|sa|so|lun|mar(?=\\.? \\d+(?:/|(?:er)? [a-z]))|mer|jeu|ven|sam|dim)[.,]* +",
);
// Each pattern captures three date parts and the remaining text.
const NUMERIC_PATTERN = /^(\d{4}|\d\d?)[-./ ] ?(\d\d?)[-./ ] ?(\d{4}|\d\d?)\.?($|[t ,].*)/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)($|[t ].*)/;
const DAY_NAME_PATTERN = /^(\d\d?)(?:st|nd|rd|th|er)?[-./ ]*([a-z]+)[-.,/ ]*(\d{4}|\d\d)($|[ ,].*)/;
const NAME_DAY_PATTERN = /^([a-z]+)[-./ ]*(\d\d?)(?:st|nd|rd|th)?[-.,/ ]+(\d{4}|\d\d)($|[ ,].*)/;
// A spreadsheet's day number, which an unformatted date cell shows.
const SERIAL_PATTERN = /^([3-9]\d{4})(?:[.,](\d+))?$/;

const PART_INDEXES_BY_ORDER = {
  dayFirst: { day: 0, month: 1, year: 2 },
  monthFirst: { month: 0, day: 1, year: 2 },
  yearFirst: { year: 0, month: 1, day: 2 },
};

function buildDateParts(parts, order, remainingText) {
  return { parts, order, timeText: remainingText.replace(/^(?:t|[ ,-]+(?:(?:at|um|a) )?)/, "") };
}

function splitSerialDate([, dayNumber, fraction]) {
  const parts = addCalendarDays(SERIAL_EPOCH_DATE, Number(dayNumber)).split("-");
  if (!fraction) return buildDateParts(parts, "yearFirst", "");
  const roundedMinutes = Math.round(Number(`0.${fraction}`) * MINUTES_PER_DAY);
  const minutes = Math.min(roundedMinutes, MINUTES_PER_DAY - 1);
  const timeText = `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
  return buildDateParts(parts, "yearFirst", timeText);
}

function splitNamedDate(day, monthName, year, remainingText) {
  const month = MONTH_BY_WORD.get(monthName);
  return month ? buildDateParts([day, month, year], "dayFirst", remainingText) : null;
}

/**
 * Splits a date cell into `{ parts, order, timeText }`, or returns null.
 * `order` is null if the cell alone does not determine it.
 */
export function splitDateCell(cell) {
  const text = normalizeText(cell).slice(0, MAX_DATE_CELL_LENGTH).replace(WEEKDAY_PATTERN, "");
  const numeric = NUMERIC_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (numeric) {
    const order = numeric[1].length === 4 ? "yearFirst" : null;
    return buildDateParts(numeric.slice(1, 4), order, numeric[4]);
  }
  const dayName = DAY_NAME_PATTERN.exec(text);
  if (dayName) return splitNamedDate(dayName[1], dayName[2], dayName[3], dayName[4]);
  const nameDay = NAME_DAY_PATTERN.exec(text);
  if (nameDay) return splitNamedDate(nameDay[2], nameDay[1], nameDay[3], nameDay[4]);
  const serial = SERIAL_PATTERN.exec(text);
  return serial ? splitSerialDate(serial) : null;
}

/** True if `cell` is recognizable as a date in any column. A day number could be a quantity. */
export function isDateCell(cell) {
  return !SERIAL_PATTERN.test(cell.trim()) && splitDateCell(cell) !== null;
}

function expandYear(yearText) {
  if (yearText.length !== 2) return yearText;
  return `${Number(yearText) < TWO_DIGIT_YEAR_PIVOT ? "20" : "19"}${yearText}`;
}

/** Returns `splitDateCell`'s result as YYYY-MM-DD, or null if that date does not exist. */
export function resolveDate({ parts, order }, fileOrder) {
  const indexes = PART_INDEXES_BY_ORDER[order ?? fileOrder];
  const year = expandYear(parts[indexes.year]);
  const month = parts[indexes.month];
  const day = parts[indexes.day];
  // Date.UTC carries a day or month that is out of range into another month.
  const monthIndex = Number(month) - 1;
  const date = new Date(Date.UTC(Number(year), monthIndex, Number(day)));
  if (year.length !== 4 || date.getUTCMonth() !== monthIndex) return null;
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}
