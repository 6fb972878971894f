import { createFakeDeviceLocale } from "../fakes/fakeDeviceLocale.js";

// A browser reports no currency. Regions that are not listed use the euro in the preview.
const CURRENCY_BY_REGION = {
  AU: "AUD",
  CA: "CAD",
  CH: "CHF",
  CZ: "CZK",
  DK: "DKK",
  GB: "GBP",
  HU: "HUF",
  JP: "JPY",
  NO: "NOK",
  NZ: "NZD",
  PL: "PLN",
  RO: "RON",
  SE: "SEK",
  US: "USD",
};
const MEASUREMENT_SYSTEM_BY_REGION = { GB: "uk", US: "us" };

export function createPreviewDeviceLocale() {
  const languageTag = navigator.language;
  const { language, region } = new Intl.Locale(languageTag).maximize();
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: "numeric" }).resolvedOptions();
  return createFakeDeviceLocale({
    languageTag,
    languageCode: language,
    regionCode: region,
    currencyCode: CURRENCY_BY_REGION[region] ?? "EUR",
    measurementSystem: MEASUREMENT_SYSTEM_BY_REGION[region] ?? "metric",
    uses24HourClock: !hour12,
  });
}
