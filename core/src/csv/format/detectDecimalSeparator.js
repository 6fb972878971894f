import { getDecimalSeparator } from "../../units/index.js";
import { splitNumberCell } from "../cells/numbers.js";

// The first pattern that matches a number's digits gives its evidence.
const EVIDENCE_RULES = [
  { evidence: "ambiguous", pattern: /^[1-9]\d{0,2}[.,]\d{3}$/ },
  { evidence: ".", pattern: /^[^.]*\.\d+$|^\d{1,3}(?:,\d{3}){2,}$/ },
  { evidence: ",", pattern: /^[^,]*,\d+$|^\d{1,3}(?:\.\d{3}){2,}$/ },
];

function findEvidence(cell) {
  const parts = /[.,．，]/.test(cell) && splitNumberCell(cell);
  if (!parts || parts.exponent) return undefined;
  return EVIDENCE_RULES.find(({ pattern }) => pattern.test(parts.digits))?.evidence;
}

/**
 * Chooses the decimal separator that most of a file's number cells prove. It decides only numbers
 * such as "1.250". Returns `{ value, options, isAssumed }`.
 */
export function detectDecimalSeparator(cells, locale) {
  const counts = { ".": 0, ",": 0, ambiguous: 0 };
  for (const cell of new Set(cells)) {
    const evidence = findEvidence(cell);
    if (evidence) counts[evidence] += 1;
  }
  const majoritySeparator = counts["."] > counts[","] ? "." : ",";
  const provenSeparators = [".", ","].filter((separator) => counts[separator] > 0);
  return {
    value: counts["."] === counts[","] ? getDecimalSeparator(locale) : majoritySeparator,
    options: counts.ambiguous > 0 ? [".", ","] : [],
    isAssumed: counts.ambiguous > 0 && provenSeparators.length !== 1,
  };
}
