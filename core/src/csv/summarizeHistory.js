import { toCalendarDate } from "../dates/index.js";
import { excludeDeleted } from "../records/index.js";

/** Returns the smallest and the largest of `texts`, or no element if there is none. */
function findBounds(texts) {
  if (texts.length === 0) return [];
  return [
    texts.reduce((min, text) => (text < min ? text : min)),
    texts.reduce((max, text) => (text > max ? text : max)),
  ];
}

/** Counts a dataset's deliveries, refills and readings, and finds their first and last dates. */
export function summarizeHistory(dataset) {
  const deliveries = excludeDeleted(dataset.deliveries);
  const refills = excludeDeleted(dataset.refills);
  const readings = excludeDeleted(dataset.readings);
  const instantBounds = findBounds([...refills, ...readings].map(({ at }) => at));
  const [firstDate = null, lastDate = null] = findBounds([
    ...deliveries.map(({ date }) => date),
    ...instantBounds.map((at) => toCalendarDate(new Date(at))),
  ]);
  return {
    deliveryCount: deliveries.length,
    refillCount: refills.length,
    readingCount: readings.length,
    firstDate,
    lastDate,
  };
}
