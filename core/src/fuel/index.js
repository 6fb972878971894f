export { computeDailyConsumption } from "./dailyConsumption.js";
export { computeFuelStatus } from "./fuelStatus.js";
export { computeRefillLimitKg, computeStorageKg } from "./storage.js";
export { computeHopperLevelAt, findActivePause, findPauseEndedBy } from "./timeline.js";
