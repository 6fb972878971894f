import { DEFAULT_LANGUAGE, TRANSLATIONS } from "../constants/locales/index.js";
import { createDateFormat } from "./dateFormat.js";
import { createNumberFormat } from "./numberFormat.js";
import { createTranslator } from "./translator.js";

/** Returns the translator and formatters. `languagePreference` is "system" or a language code. */
export function createLocalization(languagePreference, deviceLocale) {
  const { languageCode, languageTag, regionCode, uses24HourClock: is24Hour } = deviceLocale;
  const followsDevice = languagePreference === "system";
  const requestedLanguage = followsDevice ? languageCode : languagePreference;
  const language = requestedLanguage in TRANSLATIONS ? requestedLanguage : DEFAULT_LANGUAGE;

  // Month names follow the app's language. Numbers follow the device even when its language has
  // no translation, so "1.000" typed on an Italian phone is one thousand.
  const dateLocale = regionCode ? `${language}-${regionCode}` : language;
  const locale = followsDevice ? languageTag : dateLocale;

  const numberFormat = createNumberFormat(locale);
  const t = createTranslator(language, numberFormat.formatNumber);
  const dateFormat = createDateFormat({ locale: dateLocale, is24Hour, t });
  return { language, locale, dateLocale, is24Hour, t, ...numberFormat, ...dateFormat };
}
