import { decodeText } from "@hopperwise/core";
import { FileError } from "./FileError.js";

/** Resolves to `{ name, text }`, or to null when cancelled. A file over `maxBytes` is not read. */
export async function pickTextFile(documentPicker, { maxBytes, onProgress }) {
  const file = await documentPicker.pickFile();
  if (!file) return null;
  if (file.sizeBytes > maxBytes) throw new FileError({ code: "fileTooLarge" });
  await onProgress(0);
  const { text, error } = decodeText(await file.readBytes());
  if (error) throw new FileError(error);
  return { name: file.name, text };
}
