import {
  convertFromMinorUnits,
  convertToMinorUnits,
  FIELD_SCHEMAS,
  findLastSupplier,
  findNewest,
  findSupplierByName,
  getMinorDigits,
  MAX_COST_MINOR,
  parseCalendarDate,
  toCalendarDate,
} from "@hopperwise/core";
import Joi from "joi";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { addCheck, useFieldRules } from "../../hooks/forms/useFieldRules.js";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { useRecordForm } from "../../hooks/forms/useRecordForm.js";
import { useToday } from "../../hooks/store/useNow.js";
import { useDataset } from "../../hooks/store/useRecordStore.js";
import { getDefaultCurrency } from "../../localization/regionalDefaults.js";

/** The fields of a delivery that determine its price. An empty cost is 0. */
export function getPricedFields({ quantity, cost, currency }) {
  return {
    amount: quantity.amountKg,
    costMinor: convertToMinorUnits(cost.number ?? 0, currency),
    currency,
  };
}

/** A new delivery starts with the amount, currency and supplier of the previous one. */
function useDefaultValues(delivery, supplier) {
  const { formatInputNumber } = useLocalization();
  const { deviceLocale } = useServices();
  const { createBagsOrWeight } = useQuantities();
  const { deliveries } = useDataset();
  const today = useToday();

  const template = delivery ?? findNewest(deliveries, "date");
  const currency = template?.currency ?? getDefaultCurrency(deviceLocale.getLocale());
  const cost = delivery?.costMinor ? convertFromMinorUnits(delivery.costMinor, currency) : null;
  return {
    quantity: createBagsOrWeight(template?.amount ?? null),
    cost: {
      text: cost === null ? "" : formatInputNumber(cost, getMinorDigits(currency)),
      number: cost,
    },
    currency,
    supplierName: supplier?.name ?? "",
    date: parseCalendarDate(delivery?.date ?? today),
    note: delivery?.note ?? "",
  };
}

export function useDeliveryForm(delivery) {
  const { t } = useLocalization();
  const { idGenerator } = useServices();
  const { positiveQuantity } = useFieldRules();
  const dataset = useDataset();
  const today = useToday();
  const initialSupplier = delivery
    ? dataset.suppliers.find(({ id }) => id === delivery.supplierId)
    : findLastSupplier(dataset);

  function findCostError({ text, number }, values) {
    if (text.trim() === "") return null;
    if (number === null) return t("validation.number");
    if (number < 0) return t("validation.min", { limit: 0 });
    return getPricedFields(values).costMinor > MAX_COST_MINOR ? t("validation.tooLarge") : null;
  }

  const findDateError = (date) => (toCalendarDate(date) > today ? t("validation.future") : null);

  function createDrafts(values) {
    const name = values.supplierName.trim();
    const supplier =
      name === initialSupplier?.name
        ? initialSupplier
        : findSupplierByName(dataset.suppliers, name);
    const draft = {
      type: "delivery",
      id: delivery?.id,
      date: toCalendarDate(values.date),
      ...getPricedFields(values),
      supplierId: supplier?.id ?? null,
      note: values.note.trim(),
    };
    if (supplier || name === "") return [draft];

    const id = idGenerator.createId();
    const newSupplier = { type: "supplier", id, name, phone: "", note: "", archived: false };
    return [newSupplier, { ...draft, supplierId: id }];
  }

  return useRecordForm({
    record: delivery,
    defaultValues: useDefaultValues(delivery, initialSupplier),
    rules: {
      quantity: positiveQuantity,
      cost: addCheck(Joi.any(), findCostError),
      supplierName: FIELD_SCHEMAS.name.trim().allow(""),
      date: addCheck(Joi.any(), findDateError),
      note: FIELD_SCHEMAS.note.trim(),
    },
    createDrafts,
    getSavedMessage: () => t("records.delivery.saved"),
  });
}
