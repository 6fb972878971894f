export { computeDailyConsumption } from "./dailyConsumption.js";
export { computeFuelStatus } from "./fuelStatus.js";
export { previewRefill } from "./previewRefill.js";
export { computeRefillLimitKg, computeStorageKg } from "./storage.js";
export { findPauseEndedBy } from "./timeline.js";
