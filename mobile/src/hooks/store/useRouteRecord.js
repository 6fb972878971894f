import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useDataset } from "./useRecordStore.js";

/**
 * Returns the record that the route's `id` parameter names, as it was when the form opened, or
 * undefined when the form creates a record.
 */
export function useRouteRecord(collectionName) {
  const id = useRoute().params?.id;
  const records = useDataset()[collectionName];
  const [record] = useState(() => records.find((candidate) => candidate.id === id));
  return record;
}
