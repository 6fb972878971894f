import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";

export const useAlertStore = (selector) => useStore(useRuntime().alertScheduler.store, selector);
