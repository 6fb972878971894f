import { convertFromMinorUnits, getDecimalSeparator, getMinorDigits } from "@hopperwise/core";

export function createNumberFormat(locale) {
  // Constructing an Intl formatter costs far more than calling it.
  const formatterByOptions = new Map();

  function formatWithOptions(value, options) {
    const key = JSON.stringify(options);
    if (!formatterByOptions.has(key)) {
      formatterByOptions.set(key, new Intl.NumberFormat(locale, options));
    }
    return formatterByOptions.get(key).format(value);
  }

  return {
    formatNumber(value, maximumFractionDigits = 0) {
      return formatWithOptions(value, { maximumFractionDigits });
    },

    /** `percent` ranges from 0 to 100. */
    formatPercent(percent) {
      return formatWithOptions(Math.round(percent) / 100, { style: "percent" });
    },

    formatMoney(costMinor, currency, fractionDigits = getMinorDigits(currency)) {
      return formatWithOptions(convertFromMinorUnits(costMinor, currency), {
        style: "currency",
        currency,
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    },

    /** Text for an input field: the locale's decimal separator and no digit grouping. */
    formatInputNumber(value, maximumFractionDigits = 2) {
      const roundedValue = Number(value.toFixed(maximumFractionDigits));
      return String(roundedValue).replace(".", getDecimalSeparator(locale));
    },
  };
}
