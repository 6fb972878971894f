import { parseCalendarDate } from "../../dates/index.js";

const MS_PER_MINUTE = 60_000;
const DEFAULT_HOUR = 12;
// Captures: hour, minute, second, second fraction, "a" or "p", time zone.
const TIME_PATTERN =
  /^(\d\d?)(?:(?:[:.]| ?h ?)(\d\d)(?::(\d\d)(?:[.,](\d+))?)?)? ?(?:([ap])\.? ?m\.?|uhr|h)? ?(.*)$/;
// "0.25" is 06:00 in an unformatted spreadsheet cell, and 00:25 in German notation.
const DAY_FRACTION_PATTERN = /^0\.\d+$/;
const ZONE_PATTERN = /^(?:z|utc|gmt)?(?:([-+])(0\d|1[0-4])(?::?([0-5]\d))?)?$/;

function parseOffsetMinutes(zone) {
  const match = ZONE_PATTERN.exec(zone);
  if (!match) return NaN;
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function convertTo24Hours(hour, meridiem) {
  if (!meridiem) return hour;
  return hour > 12 ? NaN : (hour % 12) + (meridiem === "p" ? 12 : 0);
}

/** Parses a normalized time, or returns null. `offsetMinutes` is null for a local time. */
export function parseTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match || DAY_FRACTION_PATTERN.test(text)) return null;
  const [, hour, minute = 0, second, fraction = "", meridiem, zone] = match;
  // Without seconds, "8:00-10:00" is a range and not a UTC offset.
  if (second === undefined && zone.startsWith("-")) return null;
  const time = {
    hour: convertTo24Hours(Number(hour), meridiem),
    minute: Number(minute),
    milliseconds: Number(second ?? 0) * 1000 + Number(fraction.padEnd(3, "0").slice(0, 3)),
    offsetMinutes: zone ? parseOffsetMinutes(zone) : null,
  };
  const isInRange = time.hour < 24 && time.minute < 60 && time.milliseconds < MS_PER_MINUTE;
  return isInRange && !Number.isNaN(time.offsetMinutes) ? time : null;
}

export function combineDateAndTime(date, { hour, minute, milliseconds, offsetMinutes }) {
  const minuteStartMs =
    offsetMinutes === null
      ? parseCalendarDate(date, hour, minute).getTime()
      : Date.parse(date) + (hour * 60 + minute - offsetMinutes) * MS_PER_MINUTE;
  return new Date(minuteStartMs + milliseconds);
}

/** The instant of a row without a time: local noon, or midnight while noon is in the future. */
export function getDefaultInstant(date, now) {
  const noon = parseCalendarDate(date, DEFAULT_HOUR);
  return noon.getTime() <= now.getTime() ? noon : parseCalendarDate(date);
}

export function isDefaultInstant(instant) {
  const isWholeHour = instant.getMinutes() === 0 && instant.getTime() % MS_PER_MINUTE === 0;
  return isWholeHour && instant.getHours() % DEFAULT_HOUR === 0;
}
