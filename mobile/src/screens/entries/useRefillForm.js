import {
  AMOUNT_TOLERANCE_KG,
  computeRefillLimitKg,
  findNewest,
  previewRefill,
} from "@hopperwise/core";
import { useRoute } from "@react-navigation/native";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { addCheck, useFieldRules } from "../../hooks/forms/useFieldRules.js";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { useNow } from "../../hooks/store/useNow.js";
import { useDataset } from "../../hooks/store/useRecordStore.js";
import { useHopperEntryForm } from "./useHopperEntryForm.js";

export function useRefillForm(refill) {
  const { t } = useLocalization();
  const { formatWeight } = useFuelFormat();
  const { createBagsOrWeight } = useQuantities();
  const { positiveQuantity } = useFieldRules();
  const suggestedAt = useRoute().params?.at;
  const dataset = useDataset();
  const now = useNow();
  const { bagSize, hopperCapacity } = dataset.settings;

  function findStorageError({ amountKg }, { at }) {
    const limitKg = computeRefillLimitKg(dataset, { id: refill?.id, at: at ?? now });
    if (amountKg <= limitKg) return null;
    return limitKg > AMOUNT_TOLERANCE_KG
      ? t("refill.aboveStorage", { amount: formatWeight(limitKg, 2) })
      : t("refill.storageEmpty");
  }

  const form = useHopperEntryForm({
    type: "refill",
    record: refill,
    defaultValues: {
      quantity: createBagsOrWeight(
        (refill ?? findNewest(dataset.refills, "at"))?.amount ?? bagSize,
      ),
      isFilledToTop: Boolean(refill?.levelAfterKg),
      ...(suggestedAt && { at: new Date(suggestedAt) }),
    },
    rules: { quantity: addCheck(positiveQuantity, findStorageError) },
    getFields: ({ quantity, isFilledToTop }) => ({
      amount: quantity.amountKg,
      // An edit keeps the capacity that the hopper had at the time.
      levelAfterKg: isFilledToTop ? (refill?.levelAfterKg ?? hopperCapacity) : null,
    }),
  });

  const { quantity, isFilledToTop, at } = form.values;
  const amountKg = Math.max(quantity.amountKg ?? 0, 0);
  return {
    form,
    storageError: findStorageError(quantity, form.values),
    preview: previewRefill(dataset, { id: refill?.id, at: at ?? now, amountKg, isFilledToTop }),
  };
}
