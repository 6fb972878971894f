const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Captures: integer part, its group separator, decimal separator, fraction digits.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

const decimalSeparatorByLocale = new Map();

export function getDecimalSeparator(locale) {
  if (!decimalSeparatorByLocale.has(locale)) {
    const sample = new Intl.NumberFormat(locale).format(1.5);
    decimalSeparatorByLocale.set(locale, sample.includes(",") ? "," : ".");
  }
  return decimalSeparatorByLocale.get(locale);
}

function parseUnsignedDecimal(text, locale) {
  const isGroupedInteger =
    AMBIGUOUS_PATTERN.test(text) && !text.includes(getDecimalSeparator(locale));
  if (DECIMAL_PATTERN.test(text) && !isGroupedInteger) return Number(text.replace(",", "."));

  const match = GROUPED_PATTERN.exec(text);
  if (!match) return null;
  const [, integerPart, groupSeparator, decimalSeparator, fraction = ""] = match;
  if (decimalSeparator === groupSeparator) return null;
  return Number(`${integerPart.replaceAll(groupSeparator, "")}.${fraction}`);
}

/**
 * Parses a number with either decimal separator and optional digit grouping, or returns null.
 * `locale` decides only the ambiguous form: one separator followed by exactly three digits.
 */
export function parseDecimal(text, locale) {
  const normalizedText = text.trim().replace(/\s/g, " ");
  const magnitude = parseUnsignedDecimal(normalizedText.replace(/^[-−+]/, ""), locale);
  if (!Number.isFinite(magnitude)) return null;
  return /^[-−]/.test(normalizedText) && magnitude > 0 ? -magnitude : magnitude;
}
