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

/** The route parameters `at` and `amountKg` suggest an entry for refills that were not logged. */
export function useRefillForm(refill) {
  const { t } = useLocalization();
  const { formatWeight } = useFuelFormat();
  const { createBagsOrWeight } = useQuantities();
  const { positiveQuantity } = useFieldRules();
  const { at: suggestedAt, amountKg: suggestedKg } = useRoute().params ?? {};
  const dataset = useDataset();
  const now = useNow();
  const { bagSize, hopperCapacity } = dataset.settings;

  // An entry above the capacity sums several refills, so it is not the usual amount.
  const singleRefills = dataset.refills.filter(
    ({ amount }) => amount <= hopperCapacity + AMOUNT_TOLERANCE_KG,
  );
  const usualKg = findNewest(singleRefills, "at")?.amount ?? bagSize;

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
      quantity: createBagsOrWeight(refill?.amount ?? suggestedKg ?? usualKg),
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
  const preview = previewRefill(dataset, {
    id: refill?.id,
    at: at ?? now,
    amountKg,
    isFilledToTop,
  });
  return {
    form,
    storageError: findStorageError(quantity, form.values),
    preview: suggestedKg ? { ...preview, overflowKg: 0 } : preview,
  };
}
