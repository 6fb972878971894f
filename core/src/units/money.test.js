import { describe, expect, test } from "vitest";
import { buildDelivery } from "../../test/builders.js";
import {
  computePriceMinor,
  convertFromMinorUnits,
  convertToKg,
  convertToMinorUnits,
  getTonSizeKg,
  parseDecimal,
  sumCostsByCurrency,
} from "./index.js";

describe("minor units", () => {
  test.each([
    ["380,50", "EUR", 38050],
    ["19.99", "USD", 1999],
    ["5000", "JPY", 5000],
    ["1.25", "KWD", 1250],
    ["1.005", "USD", 101],
  ])("convertToMinorUnits converts %s %s to %d", (text, currency, expected) => {
    expect(convertToMinorUnits(parseDecimal(text, "en-US"), currency)).toBe(expected);
  });

  test.each([
    ["EUR", 380.5],
    ["JPY", 38050],
    ["ZZZ", 380.5],
  ])("convertFromMinorUnits converts 38050 %s to %d", (currency, expected) => {
    expect(convertFromMinorUnits(38050, currency)).toBe(expected);
  });
});

describe("computePriceMinor", () => {
  const bagKg = convertToKg(40, "lb");

  test.each([
    ["bag", 600, bagKg],
    ["ton", 30000, getTonSizeKg("lb")],
    ["tonne", 33069, getTonSizeKg("kg")],
  ])("prices a %s at %d cents when 50 bags of 40 lb cost $300", (_, expected, weightKg) => {
    const delivery = buildDelivery(0, 50 * bagKg, { costMinor: 30000, currency: "USD" });
    expect(computePriceMinor(delivery, weightKg)).toBeCloseTo(expected, 0);
  });

  test("returns null for a cost of 0", () => {
    expect(computePriceMinor(buildDelivery(0, 975, { costMinor: 0 }), 15)).toBeNull();
  });
});

describe("sumCostsByCurrency", () => {
  test("returns one total for each currency", () => {
    const deliveries = [
      buildDelivery(0, 300, { currency: "USD", costMinor: 10000 }),
      buildDelivery(1, 900, { currency: "CAD", costMinor: 40000 }),
      buildDelivery(2, 600, { currency: "USD", costMinor: 20000 }),
    ];
    expect(sumCostsByCurrency(deliveries)).toEqual([
      { currency: "CAD", costMinor: 40000 },
      { currency: "USD", costMinor: 30000 },
    ]);
  });

  test("omits a currency whose deliveries were free", () => {
    expect(sumCostsByCurrency([buildDelivery(0, 975, { costMinor: 0 })])).toEqual([]);
  });
});
