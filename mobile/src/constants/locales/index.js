import en from "./en.json";

export const DEFAULT_LANGUAGE = "en";

export const TRANSLATIONS = { en };
