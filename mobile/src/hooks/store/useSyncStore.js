import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext.jsx";

export const useSyncStore = (selector) => useStore(useRuntime().syncEngine.store, selector);
