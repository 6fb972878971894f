export { forecastDaysUntilEmpty } from "./forecastDaysUntilEmpty.js";
