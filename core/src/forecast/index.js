export { computeSeasonOutlook } from "./computeSeasonOutlook.js";
export { forecastDaysUntilEmpty } from "./forecastDaysUntilEmpty.js";
