import { AMOUNT_TOLERANCE_KG, convertToKg } from "@hopperwise/core";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useQuantities } from "../../hooks/forms/useQuantities.js";
import { COMMON_BAG_SIZES } from "../../localization/regionalDefaults.js";
import { ChoiceChips } from "./ChoiceChips.jsx";
import { WeightField } from "./WeightField.jsx";

export function BagSizeField({ value, onChange, error }) {
  const { t } = useLocalization();
  const { unit, formatWeight } = useFuelFormat();
  const { createQuantity } = useQuantities();
  const sizesKg = COMMON_BAG_SIZES[unit].map((size) => convertToKg(size, unit));

  return (
    <>
      <WeightField label={t("fields.bagSize")} value={value} onChange={onChange} error={error} />
      <ChoiceChips
        options={sizesKg.map((sizeKg) => ({ value: sizeKg, label: formatWeight(sizeKg) }))}
        value={sizesKg.find((sizeKg) => Math.abs(sizeKg - value.amountKg) < AMOUNT_TOLERANCE_KG)}
        onChange={(sizeKg) => onChange(createQuantity(sizeKg))}
      />
    </>
  );
}
