import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { assertProperty } from "../../test/assertProperty.js";
import { parseDecimal } from "./index.js";

const LOCALES = ["en-US", "de-DE", "de-AT", "de-CH", "fr-FR", "fr-CA", "sv-SE"];

describe.each(LOCALES)("parseDecimal in %s", (locale) => {
  test.each(["1,5", "1.5"])("reads %s as 1.5", (text) => {
    expect(parseDecimal(text, locale)).toBe(1.5);
  });

  test("reads every number as the locale formats it", () => {
    const numberFormat = new Intl.NumberFormat(locale);
    const thousandths = fc.oneof(
      fc.nat(10_000),
      fc.nat(),
      fc.nat(100_000).map((value) => value * 1000),
    );
    assertProperty(thousandths, (value) => {
      expect(parseDecimal(numberFormat.format(value / 1000), locale)).toBe(value / 1000);
    });
  });
});

describe("parseDecimal", () => {
  test.each([
    ["1,000", "en-US", 1000],
    ["1.000", "de-DE", 1000],
    ["1.000", "en-US", 1],
    ["1,000", "de-DE", 1],
    ["0,125", "en-US", 0.125],
    ["1 234,5", "fr-FR", 1234.5],
    ["1.234,5", "en-US", 1234.5],
    ["1,234.5", "de-DE", 1234.5],
    [" 15 ", "en-US", 15],
    [",5", "de-DE", 0.5],
    ["15.", "en-US", 15],
    ["-15", "en-US", -15],
  ])("reads %j in %s as %d", (text, locale, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  test.each(["", " ", "abc", "1,2,3", "1e9", ".", "-", "1 5", "15 kg", "0x10", "Infinity"])(
    "returns null for %j",
    (text) => {
      expect(parseDecimal(text, "en-US")).toBeNull();
    },
  );

  test("returns null for digits that overflow a number", () => {
    expect(parseDecimal("9".repeat(400), "en-US")).toBeNull();
  });

  test("reads -0 as 0, which formats without a sign", () => {
    expect(parseDecimal("-0", "en-US")).toBe(0);
  });
});
