import { convertToKg, parseDecimal } from "@hopperwise/core";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";

const FRACTION_DIGITS_BY_MODE = { bags: 2, weight: 1, percent: 0 };

/**
 * A quantity is the value of an amount field: `{ mode, text, amountKg }`, where `mode` is "bags",
 * "weight" or "percent" of `capacityKg`, and `amountKg` is null unless `text` is a number.
 * Only typing changes `amountKg`, so the rounding in `text` never reaches a stored record.
 */
export function useQuantities(capacityKg) {
  const { locale, formatInputNumber } = useLocalization();
  const { unit, bagSize } = useFuelFormat();
  const kgPerUnitByMode = {
    bags: bagSize,
    weight: convertToKg(1, unit),
    percent: capacityKg / 100,
  };

  function createQuantity(amountKg, mode = "weight") {
    if (amountKg === null) return { mode, text: "", amountKg };
    const text = formatInputNumber(amountKg / kgPerUnitByMode[mode], FRACTION_DIGITS_BY_MODE[mode]);
    return { mode, text, amountKg };
  }

  /** Uses bags for whole and half bags, and weight for any other amount. */
  function createBagsOrWeight(amountKg) {
    const halfBagCount = (amountKg / bagSize) * 2;
    const isBagMultiple = Math.abs(halfBagCount - Math.round(halfBagCount)) < 0.001;
    return createQuantity(amountKg, isBagMultiple ? "bags" : "weight");
  }

  function parseQuantity(text, mode) {
    const number = parseDecimal(text, locale);
    return { mode, text, amountKg: number === null ? null : number * kgPerUnitByMode[mode] };
  }

  return { kgPerUnitByMode, createQuantity, createBagsOrWeight, parseQuantity };
}
