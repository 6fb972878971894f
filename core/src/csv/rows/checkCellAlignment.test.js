import { expect, test } from "vitest";
import { parseText } from "../test/importSupport.js";

const parseRow = (header, row) => parseText(`Date,${header}\n2025-10-01,${row}`);

test.each([
  ["kg,Cost", "1,000,380", "extraCells"],
  ["Bags,Cost", "2,12,50", "extraCells"],
  ["Bags,Cost,", "2,12,50", "splitNumber"],
  ["kg,Cost,Brand", "1,000,380", "splitNumber"],
  ["Quantity,Cost,Brand", "1,000,380", "splitNumber"],
  ["Bags,Cost,Supplier", "1,5,9", "splitNumber"],
  ["Tons,Cost,Note", "4,$1,196.00", "splitNumber"],
  ["Tons,Cost,Brand", "4,$1,196.00", "splitNumber"],
])("an unquoted comma under %s in %s is rejected as %s", (header, row, code) => {
  expect(parseRow(header, row)).toMatchObject({ records: [], rowErrors: [{ code }] });
});

test.each([
  ["kg,Cost", '"1,000",380', 1000],
  ["Tonnes,Cost,Supplier", "1,380,Sawmill", 1000],
  ["Bags,Cost,Note", "65,380.00,20251001", 975],
])("aligned cells under %s in %s are accepted", (header, row, amount) => {
  expect(parseRow(header, row).records).toMatchObject([{ amount, costMinor: 38000 }]);
});
