/** Decodes the bytes of a picked file. Returns `{ text, error }`, one of which is null. */
export function decodeText(bytes) {
  try {
    return { text: new TextDecoder("utf-8", { fatal: true }).decode(bytes), error: null };
  } catch {
    return { text: null, error: { code: "notUtf8" } };
  }
}

export function exceedsByteLimit(text, maxBytes) {
  // A code unit takes at least one byte, so an oversized text is refused without encoding it.
  return text.length > maxBytes || new TextEncoder().encode(text).length > maxBytes;
}
