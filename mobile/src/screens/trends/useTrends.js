import { computeTrends } from "@hopperwise/core";
import { startOfHour } from "date-fns/startOfHour";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";
import { useVisibleDataset } from "../../hooks/store/useRecordStore.js";

/**
 * The result of computeTrends plus the hour that it was computed in. Today's estimate follows the
 * clock hourly, because useNow would render the hidden tab on every save.
 */
export function useTrends(range) {
  const { timeStore, services } = useRuntime();
  const dataset = useVisibleDataset();
  const hourStartMs = useStore(timeStore, ({ now }) => startOfHour(now).getTime());
  return useMemo(
    () => ({ ...computeTrends(dataset, services.clock.getNow(), range), hourStartMs }),
    [dataset, hourStartMs, range, services],
  );
}
