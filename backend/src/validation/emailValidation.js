import { domainToUnicode } from "node:url";
import { EMAIL_SCHEMA } from "@hopperwise/core";

function normalizeDomain(address, helpers) {
  const [localPart, domain] = address.split("@");
  const unicodeDomain = domainToUnicode(domain);
  return unicodeDomain ? `${localPart}@${unicodeDomain}` : helpers.error("string.email");
}

/** Converts the spellings of one address to one value, which keys its account and code limits. */
export const emailSchema = EMAIL_SCHEMA.custom(normalizeDomain).required();
