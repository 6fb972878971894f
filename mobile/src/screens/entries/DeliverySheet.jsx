import { FormActions } from "../../components/button/FormActions.jsx";
import { CurrencyRow } from "../../components/input/CurrencyRow.jsx";
import { DateTimeRow } from "../../components/input/DateTimeRow.jsx";
import { NumberField } from "../../components/input/NumberField.jsx";
import { QuantityStepper } from "../../components/input/QuantityStepper.jsx";
import { TextField } from "../../components/input/TextField.jsx";
import { RowGroup } from "../../components/list/RowGroup.jsx";
import { BottomSheet } from "../../components/sheet/BottomSheet.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRouteRecord } from "../../hooks/store/useRouteRecord.js";
import { joinDetails } from "../../localization/joinDetails.js";
import { SupplierField } from "./SupplierField.jsx";
import { getPricedFields, useDeliveryForm } from "./useDeliveryForm.js";

export function DeliverySheet() {
  const { t } = useLocalization();
  const { formatTonPrice, formatBagPrice } = useFuelFormat();
  const delivery = useRouteRecord("deliveries");
  const form = useDeliveryForm(delivery);
  const pricedFields = getPricedFields(form.values);
  const unitPrices =
    pricedFields.amount > 0 &&
    joinDetails(formatTonPrice(pricedFields), formatBagPrice(pricedFields));

  return (
    <BottomSheet
      title={t(delivery ? "delivery.editTitle" : "delivery.title")}
      footer={<FormActions form={form} saveLabel={t("delivery.save")} />}
    >
      <QuantityStepper label={t("delivery.quantity")} {...form.getFieldProps("quantity")} />
      <NumberField
        label={t("delivery.cost")}
        suffix={form.values.currency}
        hint={unitPrices || t("delivery.costHint")}
        {...form.getFieldProps("cost")}
      />
      <SupplierField {...form.getFieldProps("supplierName")} />
      <RowGroup>
        <DateTimeRow
          mode="date"
          isPastOnly
          title={t("delivery.date")}
          {...form.getFieldProps("date")}
        />
        <CurrencyRow {...form.getFieldProps("currency")} />
      </RowGroup>
      <TextField label={t("fields.note")} multiline {...form.getFieldProps("note")} />
    </BottomSheet>
  );
}
