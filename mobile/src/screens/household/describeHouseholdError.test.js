import { createTranslator } from "../../localization/translator.js";
import { describeHouseholdError } from "./describeHouseholdError.js";

const t = createTranslator("en", String);
const FALLBACK_MESSAGE = "That didn’t work. Please try again.";

test.each([
  "alreadyInHousehold",
  "differentAccount",
  "emailUnavailable",
  "internalError",
  "invalidRequest",
  "inviteInvalid",
  "loginCodeExpired",
  "loginCodeInvalid",
  "notFound",
  "notMember",
  "ownerCannotLeave",
  "ownerOnly",
  "proRequired",
  "purchaseFailed",
  "purchaseInUse",
  "purchasePending",
  "receiptInvalid",
  "requestTooLarge",
  "serviceUnavailable",
  "setupRequired",
  "storeUnavailable",
  "tooManyRequests",
  "unauthorized",
  "unreachable",
])("the code %s has its own message", (code) => {
  expect(describeHouseholdError({ code }, t)).not.toBe(FALLBACK_MESSAGE);
});

test.each([undefined, "codeOfALaterRelease"])("the code %s gets the fallback message", (code) => {
  expect(describeHouseholdError({ code }, t)).toBe(FALLBACK_MESSAGE);
});

test.each([
  [5000, "in a minute"],
  [61_000, "in 2 minutes"],
  [3_599_000, "in an hour"],
  [80_000_000, "in 23 hours"],
])("a retryAfterMs of %i rounds up to %j", (retryAfterMs, expectedText) => {
  const error = { code: "tooManyRequests", retryAfterMs };
  expect(describeHouseholdError(error, t)).toContain(expectedText);
});
