import { parseDecimal } from "../../units/index.js";
import { normalizeText } from "./text.js";

const MAX_NUMBER_CELL_LENGTH = 60;
// Captures: prefix, digits with their separators, exponent, suffix. "380,-" is a whole amount.
const NUMBER_CELL_PATTERN =
  /^([a-z]+\.|\D*?)\s*([.,]?\d(?:[\d.,'’ ]*\d)?)(?:e([-+]?\d+)|[.,][-–—]*)?(.*)$/;
const MINUS_PATTERN = /[-−–]/;
// Accounting formats show zero as a dash, with or without the currency sign.
const BLANK_PATTERN = /^[\s€$£\-–—]*$/;
const LOCALE_BY_DECIMAL_SEPARATOR = { ".": "en", ",": "de" };

export function isBlankNumber(cell) {
  return BLANK_PATTERN.test(cell);
}

/** Splits "$1,196.00" into `digits` and the `label` around them. Returns null without a number. */
export function splitNumberCell(cell) {
  const text = normalizeText(cell);
  const match = text.length <= MAX_NUMBER_CELL_LENGTH && NUMBER_CELL_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix, digits, exponent, suffix] = match;
  const label = `${prefix.replace(/[-−–+]/, "")}${suffix}`.trim();
  return { digits, exponent, label, isNegative: MINUS_PATTERN.test(prefix) };
}

/** Returns `{ value, label }`, where `label` is the normalized unit or currency text, or null. */
export function parseNumberCell(cell, decimalSeparator) {
  const parts = splitNumberCell(cell);
  if (!parts) return null;
  const magnitude = parts.exponent
    ? Number(`${parts.digits.replace(",", ".")}e${parts.exponent}`)
    : parseDecimal(parts.digits, LOCALE_BY_DECIMAL_SEPARATOR[decimalSeparator]);
  if (!Number.isFinite(magnitude)) return null;
  return { value: parts.isNegative && magnitude > 0 ? -magnitude : magnitude, label: parts.label };
}
