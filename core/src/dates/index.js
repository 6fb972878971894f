export * from "./calendarDates.js";
export * from "./seasons.js";
