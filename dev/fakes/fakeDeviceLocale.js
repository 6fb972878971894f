const DEFAULT_LOCALE = {
  languageTag: "en-GB",
  languageCode: "en",
  regionCode: "GB",
  currencyCode: "EUR",
  measurementSystem: "metric",
  uses24HourClock: true,
};

export function createFakeDeviceLocale(overrides = {}) {
  let locale = { ...DEFAULT_LOCALE, ...overrides };
  return {
    getLocale: () => locale,

    setLocale(changes) {
      locale = { ...locale, ...changes };
    },
  };
}
