/** Icon, tone and form route of each record type that History lists. */
export const ENTRY_TYPES = {
  delivery: { icon: "truck-outline", tone: "fuel", routeName: "Delivery" },
  refill: { icon: "tray-arrow-down", tone: "fuel", routeName: "Refill" },
  reading: { icon: "gauge", tone: "fuel", routeName: "Reading" },
  storageCount: { icon: "clipboard-check-outline", tone: "primary", routeName: "StorageCount" },
  boilerPause: { icon: "power", tone: "neutral", routeName: "BoilerPause" },
};
