import { findCurrencyToken } from "../cells/currencies.js";
import { findMeasure, parseUnit } from "../cells/quantityUnits.js";
import { splitTokens } from "../cells/text.js";
import { HEADER_REPLACEMENTS, MEANING_BY_WORD } from "./headerWords.js";

const MAX_HEADER_LENGTH = 100;
const UNKNOWN_WORD_SCORE = -2;
const SCORE_BY_MEANING = {
  date: 3,
  quantity: 1,
  weight: 1,
  delivery: 1,
  purchase: 1,
  consumption: 1,
  gross: 1,
  per: -1,
  surcharge: -1,
  partial: -2,
};
// A weight outranks a bag count, which depends on the bag size.
const SCORE_BY_UNIT = { bag: 2, percent: 1, unsupported: -4 };
const WEIGHT_UNIT_SCORE = 3;
// "Total cost" is the full price, but "Total bags" may be a running total.
const TOTAL_SCORE_BY_FIELD = { cost: 2, amount: -1.5 };
const POSSIBLE_COST_PATTERN = /^(?:total )?(?:amount|invoice|rechnung|brutto|facture|ttc)$/;
const TON_UNITS = ["ton", "tonne", "shortTon"];

const isBagWord = (token) => parseUnit(token) === "bag";

function findMoneyField({ hasMeaning, measure }) {
  if (hasMeaning("surcharge") && !hasMeaning("total", "price", "purchase", "gross")) return null;
  if (hasMeaning("unitPrice", "unit")) return "price";
  if (measure) return measure.unit === "percent" ? null : "price";
  // "Cost per day" is a derived figure.
  if (hasMeaning("per") && hasMeaning("secondaryDate")) return null;
  return hasMeaning("price") && !hasMeaning("total", "cost") ? "price" : "cost";
}

function findQuantityField({ hasMeaning, measure, tokens }) {
  const namesBag = tokens.some(isBagWord);
  if (hasMeaning("bagSize") || (namesBag && hasMeaning("size", "weight"))) return "bagSize";
  if (namesBag && hasMeaning("per") && measure.unit !== "bag" && measure.factor === 1) {
    return "bagSize";
  }
  if (hasMeaning("per") && hasMeaning("secondaryDate")) return null;
  if (hasMeaning("level")) return hasMeaning("after") ? "levelAfter" : "level";
  if (hasMeaning("remaining")) return "level";
  if (hasMeaning("quantity", "weight", "count", "consumption", "secondaryQuantity")) {
    return "amount";
  }
  if (hasMeaning("hopper") || measure?.unit === "percent") return "level";
  return measure ? "amount" : null;
}

function findField(header) {
  const { hasMeaning, measure, currencyToken } = header;
  if (hasMeaning("derived")) return null;
  if (hasMeaning("date") || (hasMeaning("secondaryDate") && !hasMeaning("per") && !measure)) {
    return "date";
  }
  if (hasMeaning("time")) return hasMeaning("exact") ? "exactTime" : "time";
  if (hasMeaning("currency")) return "currency";
  if (currencyToken || hasMeaning("cost", "price", "unitPrice", "minorUnit")) {
    return findMoneyField(header);
  }
  const textField = ["note", "supplier", "unit", "type", "filledToTop"].find((field) =>
    hasMeaning(field),
  );
  if (textField === "unit" || (textField && !measure)) return textField;
  return findQuantityField(header) ?? (hasMeaning("total") ? "cost" : null);
}

function scoreHeader({ tokens, hasMeaning, measure, currencyToken }, field) {
  let score = measure ? (SCORE_BY_UNIT[measure.unit] ?? WEIGHT_UNIT_SCORE) : 0;
  if (hasMeaning("total")) score += TOTAL_SCORE_BY_FIELD[field] ?? 0;
  for (const token of tokens) {
    const meaning = MEANING_BY_WORD.get(token);
    const isUnknownWord = !meaning && !parseUnit(token) && /^[a-z]{3}/.test(token);
    if (isUnknownWord && token !== currencyToken) score += UNKNOWN_WORD_SCORE;
    else score += SCORE_BY_MEANING[meaning] ?? 0;
  }
  return score;
}

function findImpliedRecordType({ hasMeaning, measure }) {
  if (hasMeaning("consumption")) return "refill";
  return hasMeaning("purchase", "delivery") || TON_UNITS.includes(measure?.unit)
    ? "delivery"
    : null;
}

function splitHeaderTokens(text) {
  const header = HEADER_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.trim().slice(0, MAX_HEADER_LENGTH),
  );
  return splitTokens(header);
}

/**
 * Describes a column header: the `field` that it names (or null), a `score` that ranks it among
 * headers of the same field, and the `measure` and `currencyToken` that it states.
 */
export function classifyHeader(text) {
  const tokens = splitHeaderTokens(text);
  const meanings = new Set(tokens.map((token) => MEANING_BY_WORD.get(token)));
  const hasMeaning = (...candidates) => candidates.some((meaning) => meanings.has(meaning));
  const measure = findMeasure(tokens);
  const currencyToken = findCurrencyToken(tokens);
  const header = { tokens, hasMeaning, measure, currencyToken };
  const field = findField(header);
  const mayBeCost = POSSIBLE_COST_PATTERN.test(tokens.join(" "));
  return {
    field,
    score: scoreHeader(header, field),
    measure:
      field === "bagSize" ? findMeasure(tokens.filter((token) => !isBagWord(token))) : measure,
    currencyToken,
    impliedRecordType: findImpliedRecordType(header),
    isCount: hasMeaning("count"),
    isUnitPrice: field === "price" && (measure !== null || hasMeaning("unitPrice", "unit", "per")),
    isInMinorUnits: hasMeaning("minorUnit"),
    mayBeCost,
    mayBeFee:
      field === "cost" && hasMeaning("delivery") && !hasMeaning("total", "purchase", "gross"),
  };
}
