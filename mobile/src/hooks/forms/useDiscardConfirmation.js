import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useConfirm } from "../useConfirm.js";

/** While `hasUnsavedChanges`, the route closes only after the user confirms the discard dialog. */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const confirmAction = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
