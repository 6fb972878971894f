import { computePriceMinor, convertFromKg, getTonSizeKg } from "@hopperwise/core";
import { joinDetails } from "./joinDetails.js";

/** Returns formatters that take kilograms and print in the `unit` and `bagSize` of the settings. */
export function createFuelFormat({ t, formatNumber, formatMoney }, { unit, bagSize }) {
  /** The number alone. By default it has one decimal below 100 and none above. */
  function formatWeightNumber(amountKg, fractionDigits) {
    const amount = convertFromKg(amountKg, unit);
    return formatNumber(amount, fractionDigits ?? (amount < 100 ? 1 : 0));
  }

  function formatWeight(amountKg, fractionDigits) {
    return `${formatWeightNumber(amountKg, fractionDigits)}\u00A0${unit}`;
  }

  function formatBags(amountKg) {
    return t("units.bags", { count: Number((amountKg / bagSize).toFixed(1)) });
  }

  function formatWeightAndBags(amountKg) {
    return joinDetails(formatWeight(amountKg), formatBags(amountKg));
  }

  /** Returns null for a delivery without a cost. */
  function formatTonPrice(delivery) {
    const priceMinor = computePriceMinor(delivery, getTonSizeKg(unit));
    if (priceMinor === null) return null;
    return t(`units.tonPrice.${unit}`, { price: formatMoney(priceMinor, delivery.currency, 0) });
  }

  /** Returns null for a delivery without a cost. */
  function formatBagPrice(delivery) {
    const priceMinor = computePriceMinor(delivery, bagSize);
    if (priceMinor === null) return null;
    return t("units.bagPrice", { price: formatMoney(priceMinor, delivery.currency) });
  }

  return {
    unit,
    bagSize,
    formatWeightNumber,
    formatWeight,
    formatBags,
    formatWeightAndBags,
    formatTonPrice,
    formatBagPrice,
  };
}
