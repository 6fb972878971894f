export * from "./emailSchema.js";
export * from "./protocol.js";
export * from "./versions.js";
