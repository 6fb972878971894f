import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useSnackbar } from "../../contexts/SnackbarContext.jsx";
import { describeHouseholdError } from "./describeHouseholdError.js";

/** For actions outside a form: the snackbar shows the promise's error or the `successMessage`. */
export function useReportOutcome() {
  const { t } = useLocalization();
  const showSnackbar = useSnackbar();

  return async function reportOutcome(promise, successMessage) {
    try {
      await promise;
      if (successMessage) showSnackbar(successMessage);
    } catch (error) {
      showSnackbar(describeHouseholdError(error, t));
    }
  };
}
