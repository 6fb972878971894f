import { I18n } from "i18n-js";
import { DEFAULT_LANGUAGE, TRANSLATIONS } from "../constants/locales/index.js";

// Hermes has no Intl.PluralRules. English and German use the i18n-js default rule.
const getFrenchPluralKeys = (_i18n, count) => [count < 2 ? "one" : "other"];

/** Returns `t(key, values)`. `values.count` selects the plural form and prints via `formatNumber`. */
export function createTranslator(language, formatNumber) {
  const i18n = new I18n(TRANSLATIONS, { locale: language, defaultLocale: DEFAULT_LANGUAGE });
  i18n.pluralization.register("fr", getFrenchPluralKeys);

  // One pass over the message, so a placeholder inside a user's own text stays text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name) =>
      name === "count" ? formatNumber(values.count, 2) : values[name],
    );

  return (key, values) => i18n.t(key, values);
}
