import { Keyboard } from "react-native";
import { AppButton } from "../../components/button/AppButton.jsx";
import { ButtonRow } from "../../components/button/ButtonRow.jsx";
import { FormActions } from "../../components/button/FormActions.jsx";
import { EntryTimeRow } from "../../components/input/EntryTimeRow.jsx";
import { QuantityStepper } from "../../components/input/QuantityStepper.jsx";
import { RowGroup } from "../../components/list/RowGroup.jsx";
import { SwitchRow } from "../../components/list/SwitchRow.jsx";
import { BottomSheet } from "../../components/sheet/BottomSheet.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRouteRecord } from "../../hooks/store/useRouteRecord.js";
import { RefillPreview } from "./RefillPreview.jsx";
import { useRefillForm } from "./useRefillForm.js";

export function RefillSheet({ navigation }) {
  const { t } = useLocalization();
  const refill = useRouteRecord("refills");
  const { form, preview, storageError } = useRefillForm(refill);
  const quantityProps = form.getFieldProps("quantity");

  // This sheet stays mounted under the next one, so its amount field would keep the focus.
  function openSheet(routeName) {
    Keyboard.dismiss();
    navigation.navigate(routeName);
  }

  return (
    <BottomSheet
      title={t(refill ? "refill.editTitle" : "refill.title")}
      footer={<FormActions form={form} saveLabel={t("refill.save")} />}
    >
      <QuantityStepper
        label={t("fields.amount")}
        {...quantityProps}
        error={quantityProps.error ?? storageError}
      />
      {storageError ? (
        <ButtonRow>
          <AppButton
            variant="tonal"
            icon="truck-outline"
            label={t("delivery.title")}
            onPress={() => openSheet("Delivery")}
          />
          <AppButton
            variant="tonal"
            icon="clipboard-check-outline"
            label={t("storageCount.title")}
            onPress={() => openSheet("StorageCount")}
          />
        </ButtonRow>
      ) : (
        <RefillPreview preview={preview} showsBags={form.values.quantity.mode === "bags"} />
      )}
      <RowGroup>
        <SwitchRow
          icon="arrow-collapse-up"
          title={t("refill.filledToTop")}
          subtitle={t("refill.filledToTopHint")}
          {...form.getFieldProps("isFilledToTop")}
        />
        <EntryTimeRow {...form.getFieldProps("at")} />
      </RowGroup>
    </BottomSheet>
  );
}
