import { extractPhoneNumber } from "./useCallSupplier.js";

test.each([
  ["01632 960123", "01632960123"],
  ["+43 (0) 1 234 56-78", "+4312345678"],
  ["(802) 555-0100", "8025550100"],
  ["01.99.00.12.34", "0199001234"],
  ["Office 0711/123456 or 0171 7654321", "0711123456"],
  ["01632 960123 / 01632 960456", "01632960123"],
  ["0711 / 12 34 56", "0711123456"],
  ["01632 960123 (8-17 h)", "01632960123"],
  ["orders by email", null],
])("extractPhoneNumber(%j) returns %j", (phone, expectedNumber) => {
  expect(extractPhoneNumber(phone)).toBe(expectedNumber);
});
