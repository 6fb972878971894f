import { useLocalization } from "../contexts/LocalizationContext.jsx";
import { useServices } from "../contexts/RuntimeContext.jsx";

// A slash or parenthesis within the first 7 digits follows an area code. Later, it ends the number.
const PHONE_NUMBER_PATTERN = /\+?\d(?:[\s.–\-()/]*\d){4,6}(?:[\s.–-]*\d)*/;

/** Returns the first number in the free-text `phone` as dialable digits, or null if it has none. */
export function extractPhoneNumber(phone) {
  // "+43 (0) 1 234" omits its trunk prefix when dialed with the country code.
  const match = PHONE_NUMBER_PATTERN.exec(phone.replace(/(\d\s*)\(0\)/, "$1"));
  return match && match[0].replace(/[^\d+]/g, "");
}

export const hasPhoneNumber = (supplier) => Boolean(supplier && extractPhoneNumber(supplier.phone));

/** Returns `callSupplier(supplier)`, for a supplier that passes hasPhoneNumber. */
export function useCallSupplier() {
  const { t } = useLocalization();
  const { dialogs, links } = useServices();

  return async function callSupplier({ phone }) {
    try {
      await links.openUrl(`tel:${extractPhoneNumber(phone)}`);
    } catch {
      const buttons = [{ label: t("common.close"), style: "cancel" }];
      await dialogs.showDialog({ title: t("errors.callFailed"), message: phone, buttons });
    }
  };
}
