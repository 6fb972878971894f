export * from "./money.js";
export * from "./parseDecimal.js";
export * from "./weight.js";
