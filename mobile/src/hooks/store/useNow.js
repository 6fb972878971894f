import { toCalendarDate } from "@hopperwise/core";
import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";

/** Changes every minute and on every save. Prefer useToday where the date is enough. */
export const useNow = () => useStore(useRuntime().timeStore, (state) => state.now);

export const useToday = () =>
  useStore(useRuntime().timeStore, (state) => toCalendarDate(state.now));
