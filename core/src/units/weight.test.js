import { expect, test } from "vitest";
import { convertFromKg, convertToKg } from "./index.js";

test.each([
  ["kg", 100],
  ["lb", 220.462],
])("convertFromKg converts 100 kg to %s", (unit, expected) => {
  expect(convertFromKg(100, unit)).toBeCloseTo(expected, 9);
});

test.each(["kg", "lb"])("convertToKg reverses convertFromKg for %s", (unit) => {
  expect(convertToKg(convertFromKg(18.1437, unit), unit)).toBeCloseTo(18.1437, 9);
});
