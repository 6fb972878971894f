export * from "./dataset.js";
export * from "./defaults.js";
export * from "./limits.js";
export * from "./queries.js";
export * from "./schemas.js";
