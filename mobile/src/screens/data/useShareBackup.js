import { createBackup } from "@hopperwise/core";
import { useShareFile } from "./useShareFile.js";

/** Returns `shareBackup()`, which reports its own failure and then resolves to false. */
export function useShareBackup() {
  return useShareFile({
    baseName: "hopperwise-backup",
    extension: "json",
    mimeType: "application/json",
    createText: createBackup,
  });
}
