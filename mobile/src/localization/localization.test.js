import { createFakeDeviceLocale } from "@hopperwise/dev/fakes/fakeDeviceLocale.js";
import { createLocalization } from "./localization.js";

function createDeviceLocalization(
  languageTag,
  { languagePreference = "system", ...overrides } = {},
) {
  const [languageCode, regionCode] = languageTag.split("-");
  const deviceLocale = createFakeDeviceLocale({
    languageTag,
    languageCode,
    regionCode,
    ...overrides,
  });
  return createLocalization(languagePreference, deviceLocale.getLocale());
}

test.each([
  ["en-GB", 1, "1 bag"],
  ["en-GB", 1.5, "1.5 bags"],
  ["de-DE", 1, "1 Sack"],
  ["de-DE", 1500, "1.500 Säcke"],
  ["fr-FR", 1.5, "1,5 sac"],
  ["fr-FR", 2, "2 sacs"],
])("%s formats and pluralizes the count %d", (languageTag, count, expectedText) => {
  expect(createDeviceLocalization(languageTag).t("units.bags", { count })).toBe(expectedText);
});

test("the language preference overrides the device language", () => {
  expect(createDeviceLocalization("en-CH", { languagePreference: "fr" })).toMatchObject({
    language: "fr",
    locale: "fr-CH",
  });
});

test("an untranslated device language gets English text with the device's number format", () => {
  expect(createDeviceLocalization("it-IT").t("units.bags", { count: 1.5 })).toBe("1,5 bags");
});

test.each([
  [true, /^18:05$/],
  [false, /^6:05\sPM$/],
])("formatTime follows uses24HourClock = %s", (uses24HourClock, expectedPattern) => {
  const { formatTime } = createDeviceLocalization("en-US", { uses24HourClock });
  expect(formatTime(new Date(2027, 0, 4, 18, 5))).toMatch(expectedPattern);
});

test("a placeholder inside an interpolated value stays text", () => {
  const { t } = createDeviceLocalization("en-GB");
  expect(t("service.markDone", { title: "%{count} $&" })).toBe("Done: %{count} $&");
});

test("formatInputNumber uses the decimal separator without digit grouping", () => {
  expect(createDeviceLocalization("de-DE").formatInputNumber(1234.5)).toBe("1234,5");
});
