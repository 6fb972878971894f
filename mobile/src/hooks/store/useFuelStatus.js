import { computeFuelStatus } from "@hopperwise/core";
import { useMemo } from "react";
import { useNow } from "./useNow.js";
import { useDataset } from "./useRecordStore.js";

export function useFuelStatus() {
  const dataset = useDataset();
  const now = useNow();
  return useMemo(() => computeFuelStatus(dataset, now), [dataset, now]);
}
