import { MS_PER_DAY } from "../dates/index.js";

/** Two years, rounded up to whole weeks: the history that the forecast and Trends read. */
export const MAX_HISTORY_DAYS = 735;
const MIN_RECENT_READING_COUNT = 20;

const toTimestamp = (timeMs) => new Date(timeMs).toISOString();
const getHistoryStart = (timestamp) =>
  toTimestamp(Date.parse(timestamp) - MAX_HISTORY_DAYS * MS_PER_DAY);

function findLastTimestamp(records, untilTimestamp) {
  let lastTimestamp = toTimestamp(0);
  for (const { at, deleted } of records) {
    if (at > lastTimestamp && at <= untilTimestamp && !deleted) lastTimestamp = at;
  }
  return lastTimestamp;
}

function listLevelRecords({ readings, refills }) {
  return readings.concat(refills.filter((refill) => refill.levelAfterKg));
}

function filterHopperRecords(dataset, predicate) {
  const { readings, refills } = dataset;
  return { ...dataset, readings: readings.filter(predicate), refills: refills.filter(predicate) };
}

/**
 * Returns `dataset` without the readings and refills that two years of later ones supersede: a
 * reading resets the level, and the rate looks back 14 days. Timestamps are compared as text here,
 * because parsing and sorting them is most of a timeline's cost.
 */
export function selectRecentRecords(dataset, untilMs) {
  const untilTimestamp = toTimestamp(untilMs);
  const lastReadingAt = findLastTimestamp(listLevelRecords(dataset), untilTimestamp);
  const readingsFrom = getHistoryStart(lastReadingAt);
  const recentDataset = filterHopperRecords(dataset, ({ at }) => at >= readingsFrom);
  if (listLevelRecords(recentDataset).length >= MIN_RECENT_READING_COUNT) return recentDataset;

  // With few readings, every span between them may matter, so only later refills are skipped.
  const refillsFrom = getHistoryStart(findLastTimestamp(dataset.refills, untilTimestamp));
  return filterHopperRecords(dataset, ({ at }) => at >= refillsFrom || at <= lastReadingAt);
}
