import { convertToKg, DEFAULT_SETTINGS } from "@hopperwise/core";

// Canada is metric, but its pellets are sold in 40 lb bags.
const POUND_REGIONS = ["US", "CA"];
const BAG_SIZE_KG_BY_REGION = { GB: 10, IE: 10, JP: 10, SE: 16, NO: 16, DK: 16, FI: 20 };

const SOUTHERN_REGIONS = ["AR", "AU", "BR", "CL", "NZ", "UY", "ZA"];
const SOUTHERN_SEASON_START_MONTH = 3;

/** Common retail bag sizes, in the unit of each key. */
export const COMMON_BAG_SIZES = { kg: [10, 15, 16, 20], lb: [20, 40, 50] };

export function getDefaultUnit({ regionCode }) {
  return POUND_REGIONS.includes(regionCode) ? "lb" : "kg";
}

export function getDefaultBagSizeKg({ regionCode }, unit) {
  return unit === "lb" ? convertToKg(40, "lb") : (BAG_SIZE_KG_BY_REGION[regionCode] ?? 15);
}

export function getDefaultSeasonStartMonth({ regionCode }) {
  const isSouthern = SOUTHERN_REGIONS.includes(regionCode);
  return isSouthern ? SOUTHERN_SEASON_START_MONTH : DEFAULT_SETTINGS.seasonStartMonth;
}

export function getDefaultCurrency({ currencyCode }) {
  return currencyCode ?? "EUR";
}
