import { expect, test } from "vitest";
import { decodeText } from "./index.js";

test("decodeText reads UTF-8 and drops its byte order mark", () => {
  const bytes = new TextEncoder().encode("\uFEFFSäcke €");
  expect(decodeText(bytes)).toEqual({ text: "Säcke €", error: null });
});

test.each([
  ["Windows-1252", [0x53, 0xe4, 0x63]],
  ["UTF-16", [0xff, 0xfe, 0x53, 0x00]],
])("decodeText refuses %s", (_encoding, bytes) => {
  expect(decodeText(new Uint8Array(bytes))).toEqual({ text: null, error: { code: "notUtf8" } });
});
