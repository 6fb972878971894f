import { useRecordStore } from "../../hooks/store/useRecordStore.js";
import { useShareFile } from "../data/useShareFile.js";

/** Returns a function that shares every stored value unparsed, including the unreadable ones. */
export function useShareRawData() {
  const exportRawData = useRecordStore((state) => state.exportRawData);
  return useShareFile({
    baseName: "hopperwise-raw-data",
    extension: "json",
    mimeType: "application/json",
    createText: exportRawData,
  });
}
