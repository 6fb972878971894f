import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { DEFAULT_LANGUAGE, TRANSLATIONS } from "./index.js";

const SOURCE_DIRECTORY = path.join(__dirname, "../..");
const TRANSLATED_LANGUAGES = Object.keys(TRANSLATIONS).filter(
  (language) => language !== DEFAULT_LANGUAGE,
);

// Matches t("key") and t(condition ? "key" : "otherKey").
const LITERAL_KEY_PATTERN = /\bt\(\s*(?:[^(),`?]+\?\s*"([\w.]+)"\s*:\s*)?"([\w.]+)"/g;

/** Returns a `[dottedKey, message]` pair for each string in `node`. */
function flattenMessages(node, keyPath = []) {
  if (typeof node === "string") return [[keyPath.join("."), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenMessages(child, [...keyPath, key]));
}

function listKeys(language) {
  return flattenMessages(TRANSLATIONS[language])
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenMessages(TRANSLATIONS[language]).map(([key, message]) => [
      key,
      new Set(message.match(/%\{\w+\}/g)),
    ]),
  );
}

function readLiteralKeys() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /\.jsx?$/.test(fileName) && !fileName.includes(".test."))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
    .flatMap((source) => [...source.matchAll(LITERAL_KEY_PATTERN)])
    .flatMap((match) => match.slice(1).filter(Boolean));
}

describe.each(TRANSLATED_LANGUAGES)("%s.json", (language) => {
  test("has the same keys as en.json", () => {
    expect(listKeys(language)).toEqual(listKeys(DEFAULT_LANGUAGE));
  });

  test("has the same placeholders as en.json in each message", () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey(DEFAULT_LANGUAGE));
  });
});

test("en.json has every literal key in the source", () => {
  const definedKeys = listKeys(DEFAULT_LANGUAGE).map((key) => key.replace(/\.(one|other)$/, ""));
  const literalKeys = readLiteralKeys();

  expect(literalKeys).toContain("common.save");
  expect(literalKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
});

test("fr.json has no breaking space between a word and its punctuation", () => {
  const breakableMessages = flattenMessages(TRANSLATIONS.fr).filter(([, message]) =>
    / [:;?!»]|« /.test(message),
  );

  expect(breakableMessages).toEqual([]);
});
