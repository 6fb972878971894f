import { createFakeBilling } from "../fakes/fakeBilling.js";
import { readCookie, writeCookie } from "./cookies.js";

const COOKIE_NAME = "hopperwisePreviewPurchase";

export function createPreviewBilling() {
  return createFakeBilling({
    purchase: readCookie(COOKIE_NAME),
    onPurchaseChange: (purchase) => writeCookie(COOKIE_NAME, purchase),
  });
}
