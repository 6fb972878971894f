import { createWordMap, createWordSet, normalizeText, splitTokens } from "./text.js";

const RECORD_TYPE_BY_WORD = createWordMap({
  delivery: "delivery deliveries purchase lieferung kauf einkauf livraison achat",
  refill: `refill refills hopperrefill fill topup nachfullung nachfullen fullung befullung
    auffullung remplissage recharge`,
  reading: `reading readings level levelreading hopperlevel fullstand fuellstand messung ablesung
    releve niveau mesure`,
});
const TRUE_WORDS = createWordSet("yes y true x 1 full ja j wahr voll oui o vrai plein ✓ ✔");
const FALSE_WORDS = createWordSet("no n false 0 - nein falsch non faux");
const SUMMARY_WORDS = createWordSet(`total totals subtotal sum average summe summen gesamt insgesamt
  gesamtsumme zwischensumme jahressumme monatssumme gesamtergebnis ergebnis durchschnitt mittelwert
  totaux somme moyenne`);

export function parseRecordType(cell) {
  return RECORD_TYPE_BY_WORD.get(normalizeText(cell).replace(/[\s_-]/g, ""));
}

/** Returns null if `cell` means neither yes nor no. An empty cell means no. */
export function parseBoolean(cell) {
  const word = normalizeText(cell);
  if (TRUE_WORDS.has(word)) return true;
  return word === "" || FALSE_WORDS.has(word) ? false : null;
}

export function isSummaryWord(cell) {
  return SUMMARY_WORDS.has(normalizeText(cell).replace(/ ?:$/, ""));
}

export function containsSummaryWord(cell) {
  return splitTokens(cell).some((token) => SUMMARY_WORDS.has(token));
}
