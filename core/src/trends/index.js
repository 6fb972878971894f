export { computeTrends, TREND_RANGES } from "./computeTrends.js";
export { findLastPricedDelivery } from "./prices.js";
