import { computeSeasonOutlook } from "@hopperwise/core";
import { useMemo } from "react";
import { useServices } from "../../contexts/RuntimeContext.jsx";
import { useToday } from "../../hooks/store/useNow.js";

/** The result of computeSeasonOutlook plus `today`. Only `dataset` and the date can change it. */
export function useSeasonOutlook(dataset) {
  const { clock } = useServices();
  const today = useToday();
  return useMemo(
    () => ({ ...computeSeasonOutlook(dataset, clock.getNow()), today }),
    [clock, dataset, today],
  );
}
