import { CURRENCIES } from "../../units/index.js";
import { createWordMap, createWordSet } from "./text.js";

const CURRENCY_BY_WORD = new Map([
  ...CURRENCIES.map(({ code }) => [code.toLowerCase(), code]),
  ...createWordMap({
    EUR: "€ euro euros",
    GBP: "£",
    CHF: "fr sfr franken francs",
    USD: "us$ $us",
    CAD: "c$ ca$ can$ $ca",
    AUD: "a$ au$",
    NZD: "nz$",
    PLN: "zł",
    CZK: "kc",
  }),
]);

const DOLLAR_CURRENCIES = ["USD", "CAD", "AUD", "NZD", "CLP", "MXN", "ARS"];
const CURRENCIES_BY_SHARED_SIGN = new Map([
  ["$", DOLLAR_CURRENCIES],
  ["dollars", DOLLAR_CURRENCIES],
  ["kr", ["SEK", "DKK", "NOK", "ISK"]],
  ["¥", ["JPY", "CNY"]],
]);

// ISO 4217 codes that a header more likely uses as ordinary words.
const ORDINARY_WORDS = createWordSet("all bob cup gel mad mop pen sos top try");

/**
 * Returns the ISO code that the normalized `text` names, or undefined.
 * A sign that several currencies share means `defaultCurrency` if that is one of them.
 */
export function parseCurrency(text, defaultCurrency) {
  const word = text.replace(/[\s.]/g, "");
  const candidates = CURRENCIES_BY_SHARED_SIGN.get(word);
  if (!candidates) return CURRENCY_BY_WORD.get(word);
  return candidates.includes(defaultCurrency) ? defaultCurrency : candidates[0];
}

/** Returns the token of a header that names a currency, or undefined. A code outranks a sign. */
export function findCurrencyToken(tokens) {
  return (
    tokens.find((token) => CURRENCY_BY_WORD.has(token) && !ORDINARY_WORDS.has(token)) ??
    tokens.find((token) => CURRENCIES_BY_SHARED_SIGN.has(token))
  );
}
