import { ExplanationSheet } from "../../screens/dashboard/ExplanationSheet.jsx";
import { BoilerPauseSheet } from "../../screens/entries/BoilerPauseSheet.jsx";
import { DeliverySheet } from "../../screens/entries/DeliverySheet.jsx";
import { ReadingSheet } from "../../screens/entries/ReadingSheet.jsx";
import { RefillSheet } from "../../screens/entries/RefillSheet.jsx";
import { StorageCountSheet } from "../../screens/entries/StorageCountSheet.jsx";

export const FUEL_ROUTES = [
  { name: "Refill", component: RefillSheet, isSheet: true },
  { name: "Reading", component: ReadingSheet, isSheet: true },
  { name: "Delivery", component: DeliverySheet, isSheet: true },
  { name: "StorageCount", component: StorageCountSheet, isSheet: true },
  { name: "BoilerPause", component: BoilerPauseSheet, isSheet: true },
  { name: "Explanation", component: ExplanationSheet, isSheet: true },
];
