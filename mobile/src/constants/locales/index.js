import base from "./en.json";
import data from "./en.data.json";
import household from "./en.household.json";
import service from "./en.service.json";
import settings from "./en.settings.json";
import trends from "./en.trends.json";

export const DEFAULT_LANGUAGE = "en";

export const TRANSLATIONS = {
  en: { ...base, ...data, ...household, ...service, ...settings, ...trends },
};
