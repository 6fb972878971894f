export * from "./protocol.js";
export * from "./versions.js";
