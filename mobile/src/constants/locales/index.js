import de from "./de.json";
import en from "./en.json";
import fr from "./fr.json";

export const DEFAULT_LANGUAGE = "en";

export const TRANSLATIONS = { en, de, fr };
