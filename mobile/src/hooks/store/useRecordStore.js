import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";

export const useRecordStore = (selector) => useStore(useRuntime().recordStore, selector);

export const useDataset = () => useRecordStore((state) => state.dataset);

export const useSettings = () => useRecordStore((state) => state.dataset.settings);

/** The dataset as of the last time the screen was focused, so a hidden tab does no work on a save. */
export function useVisibleDataset() {
  const { recordStore } = useRuntime();
  const isFocused = useIsFocused();
  const [visibleDataset, setVisibleDataset] = useState(recordStore.getState().dataset);
  const dataset = useRecordStore((state) => (isFocused ? state.dataset : visibleDataset));
  if (dataset !== visibleDataset) setVisibleDataset(dataset);
  return dataset;
}
