import { domainToUnicode } from "node:url";
import Joi from "joi";

// Pasted text can contain zero-width spaces, soft hyphens and direction marks.
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
// joi accepts non-ASCII spaces, control characters and unpaired surrogates in the local part.
const PRINTABLE_TEXT_PATTERN = /^[^\s\p{Control}\p{Surrogate}]+$/u;

function normalizeCharacters(address) {
  return address.replace(INVISIBLE_CHARACTER_PATTERN, "").trim().toLowerCase().normalize();
}

function normalizeDomain(address, helpers) {
  const [localPart, domain] = address.split("@");
  const unicodeDomain = domainToUnicode(domain);
  return unicodeDomain ? `${localPart}@${unicodeDomain}` : helpers.error("string.email");
}

/** Converts the spellings of one address to one value, which keys its account and code limits. */
export const emailSchema = Joi.string()
  .max(254)
  .custom(normalizeCharacters)
  .pattern(PRINTABLE_TEXT_PATTERN, "printable text")
  .email({ tlds: false })
  .custom(normalizeDomain)
  .required();
