const NON_ASCII_PATTERN = /[^\0-\x7F]/;
// The record schema refuses NUL and unpaired surrogates.
const UNSTORABLE_CHARACTERS_PATTERN = /[\0\uD800-\uDFFF]/gu;

/** Returns `text` trimmed, in lower case, and without accents, no-break or full-width forms. */
export function normalizeText(text) {
  const plainText = NON_ASCII_PATTERN.test(text)
    ? text.normalize("NFKD").replace(/[\u0300-\u036F\u200B-\u200F]/g, "")
    : text;
  return plainText.trim().toLowerCase();
}

/** Splits `text` into normalized words, numbers and signs: "€/100kg" gives €, /, 100 and kg. */
export function splitTokens(text) {
  const spacedText = text.replace(/([a-z]{2})([A-Z])/g, "$1 $2").replaceAll("ß", "ss");
  return normalizeText(spacedText).match(/\bm3\b|[a-zł]+|\d+(?:[.,]\d+)?|[€$£¥%/]/g) ?? [];
}

export function createWordSet(words) {
  return new Set(words.trim().split(/\s+/));
}

/** Inverts `{ value: "word word" }` into a Map from each word to its value. */
export function createWordMap(wordsByValue) {
  return new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) =>
      [...createWordSet(words)].map((word) => [word, value]),
    ),
  );
}

export function hasContent(cell) {
  return cell.trim() !== "";
}

export function removeUnstorableCharacters(text) {
  return text.replace(UNSTORABLE_CHARACTERS_PATTERN, "");
}

export function cleanSupplierName(name) {
  return removeUnstorableCharacters(name).normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Caches `compute` by its text argument. A column repeats few values, such as supplier names. */
export function memoizeByText(compute) {
  const resultByText = new Map();
  return (text) => {
    if (!resultByText.has(text)) resultByText.set(text, compute(text));
    return resultByText.get(text);
  };
}
