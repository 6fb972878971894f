import { getCalendars, getLocales } from "expo-localization";

export const deviceLocale = {
  getLocale() {
    const [{ languageTag, languageCode, regionCode, currencyCode, measurementSystem }] =
      getLocales();
    const [{ uses24hourClock }] = getCalendars();
    return {
      languageTag,
      languageCode,
      regionCode,
      currencyCode,
      measurementSystem,
      uses24HourClock: uses24hourClock,
    };
  },
};
