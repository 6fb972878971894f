import { describe, expect, test } from "vitest";
import { parseField, parseText } from "../test/importSupport.js";

const buildCsv = (header, row) => `Date;${header}\n2025-10-01;${row}`;

describe("currencies", () => {
  test.each([
    ["Cost", "380,50 €", 38050, "EUR"],
    ["Cost", "$1,196.00", 119600, "USD"],
    ["Cost", "£19.99", 1999, "GBP"],
    ["Cost", "Fr. 1’200.–", 120000, "CHF"],
    ["Cost", "380,- €", 38000, "EUR"],
    ["Cost", "", 0, "EUR"],
    ["Cost", " - € ", 0, "EUR"],
    ["Cost (pounds)", "400", 40000, "GBP"],
    ["Cost (CHF)", "400", 40000, "CHF"],
    ["Cost;Currency", "5000;jpy", 5000, "JPY"],
    ["Cost;Currency", "$400;CAD", 40000, "CAD"],
  ])("reads %s of %j", (header, row, costMinor, currency) => {
    const { records } = parseText(buildCsv(`kg;${header}`, `900;${row}`));
    expect(records).toMatchObject([{ costMinor, currency }]);
  });

  test("a dollar sign means the owner's own dollar", () => {
    const text = buildCsv("kg;Cost", "900;400 $");
    expect(parseField("currency", text, { currency: "CAD" })).toEqual(["CAD"]);
  });

  test("a cost without a sign has the currency of most rows", () => {
    const text = buildCsv("kg;Cost", "15;£6\n2025-10-02;15;£6\n2025-10-03;15;6");
    expect(parseField("currency", text)).toEqual(["GBP", "GBP", "GBP"]);
  });

  test.each([
    ["Cost", "n/a", "invalidNumber"],
    ["Cost", "about 380", "invalidNumber"],
    ["Cost", "(380.00)", "invalidNumber"],
    ["Cost", "-€380", "negativeNumber"],
    ["Cost", "9999999999", "costTooLarge"],
    ["Cost;Currency", "380;Taler", "unknownCurrency"],
    ["Price per pallet", "380", "unknownUnit"],
  ])("rejects %s of %j as %s", (header, row, code) => {
    expect(parseText(buildCsv(`kg;${header}`, `900;${row}`)).rowErrors).toMatchObject([{ code }]);
  });
});

describe("unit prices", () => {
  test.each([
    ["Bags;Price per bag", "10;6.50", 6500],
    ["kg;€/t", "4500;300", 135000],
    ["kg;Tonnenpreis", "4500;300", 135000],
    ["kg;Preis je 100 kg", "4500;30", 135000],
    ["Sacs;Prix unitaire", "10;6,5", 6500],
    ["Bags;kg;Unit price", "10;150;6.50", 6500],
    ["Bags;kg;Price per bag", "10;180;6.50", 6500],
    ["kg;Cost", "4500;300 €/t", 135000],
    ["Bags;Price per bag;Total", "10;6.50;80", 8000],
    ["Bags;Price per bag;Total", "10;6.50;", 6500],
    ["Bags;Price;Delivery cost", "10;65;20", 6500],
    ["Bags;Price;Price per bag", "10;80;6.50", 8000],
    ["kg;Preis (ct/kg)", "1000;35", 35000],
    ["kg;p/kg", "1000;35", 35000],
    ["Bags;Price", "10;0.40", 6000],
    ["Bags bought;Bags used;Price per bag", "10;4;6.50", 6500],
    ["Bags;Price", "10;65", 6500],
    ["Bags;Price", "10;6.50", 6500],
    ["Tonnes;Price", "4;300", 120000],
  ])("reads %s of %s as a total of %i", (header, row, costMinor) => {
    expect(parseField("costMinor", buildCsv(header, row))).toEqual([costMinor]);
  });

  test("reports a price unit that the header does not state as assumed", () => {
    const { priceUnit } = parseText(buildCsv("Bags;Price", "10;6.50")).format;
    expect(priceUnit).toMatchObject({ value: "rowUnit", isAssumed: true });
  });

  test("the owner's choice replaces the assumed price unit", () => {
    const text = buildCsv("Bags;Price", "10;6.50");
    expect(parseField("costMinor", text, { priceUnit: "total" })).toEqual([650]);
  });
});

test.each([
  ["Cost", "380", true],
  ["Cost (€)", "380", false],
  ["Cost", "380 €", false],
  ["Cost;Currency", "380;EUR", false],
  ["Note", "dry", false],
])("the currency of %s with %s has isAssumed %s", (header, row, isAssumed) => {
  const { format } = parseText(`Date;kg;${header}\n2025-10-01;900;${row}`);
  expect(format.currency).toMatchObject({ value: "EUR", isAssumed });
});
