import { canEditSharedData } from "../../sync/syncState.js";
import { useRecordStore } from "./useRecordStore.js";

export const useCanEditSharedData = () => useRecordStore(canEditSharedData);
