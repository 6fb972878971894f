import { AppButton } from "../../components/button/AppButton.jsx";
import { FormActions } from "../../components/button/FormActions.jsx";
import { Banner } from "../../components/common/Banner.jsx";
import { TextField } from "../../components/input/TextField.jsx";
import { SwitchRow } from "../../components/list/SwitchRow.jsx";
import { BottomSheet } from "../../components/sheet/BottomSheet.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useCanEditSharedData } from "../../hooks/store/useCanEditSharedData.js";
import { useRouteRecord } from "../../hooks/store/useRouteRecord.js";
import { hasPhoneNumber, useCallSupplier } from "../../hooks/useCallSupplier.js";
import { useSupplierForm } from "./useSupplierForm.js";

export function SupplierSheet() {
  const { t } = useLocalization();
  const supplier = useRouteRecord("suppliers");
  const canEdit = useCanEditSharedData() || !supplier;
  const callSupplier = useCallSupplier();
  const form = useSupplierForm(supplier);

  return (
    <BottomSheet
      title={t(supplier ? "suppliers.formTitle" : "suppliers.add")}
      footer={
        canEdit ? (
          <FormActions form={form} />
        ) : (
          <Banner icon="lock-outline" message={t("suppliers.ownerOnly")} />
        )
      }
    >
      <TextField
        label={t("suppliers.name")}
        autoCapitalize="words"
        editable={canEdit}
        {...form.getFieldProps("name")}
      />
      <TextField
        label={t("suppliers.phone")}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        editable={canEdit}
        {...form.getFieldProps("phone")}
      />
      {hasPhoneNumber(form.values) && (
        <AppButton
          variant="tonal"
          icon="phone-outline"
          label={t("banners.call")}
          onPress={() => callSupplier(form.values)}
        />
      )}
      <TextField
        label={t("fields.note")}
        multiline
        editable={canEdit}
        {...form.getFieldProps("note")}
      />
      {supplier && canEdit && (
        <SwitchRow
          icon="archive-outline"
          title={t("suppliers.archived")}
          subtitle={t("suppliers.archivedHint")}
          {...form.getFieldProps("archived")}
        />
      )}
    </BottomSheet>
  );
}
