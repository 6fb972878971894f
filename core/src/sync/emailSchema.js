import Joi from "joi";

// Pasted text can contain zero-width spaces, soft hyphens and direction marks.
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
// joi accepts non-ASCII spaces, control characters and unpaired surrogates in the local part.
const UNPRINTABLE_CHARACTER_PATTERN = /[\s\p{Control}\uD800-\uDFFF]/u;

function normalizeCharacters(address) {
  return address.replace(INVISIBLE_CHARACTER_PATTERN, "").trim().toLowerCase().normalize();
}

export const EMAIL_SCHEMA = Joi.string()
  .max(254)
  .custom(normalizeCharacters)
  .pattern(UNPRINTABLE_CHARACTER_PATTERN, { name: "unprintable character", invert: true })
  .email({ tlds: false });
