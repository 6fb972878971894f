import { MS_PER_DAY } from "../dates/index.js";

/** As far back as the forecast looks. */
export const RECENT_HISTORY_MS = 3 * 365 * MS_PER_DAY;
const MIN_RECENT_READING_COUNT = 20;

const toTimestamp = (timeMs) => new Date(timeMs).toISOString();
const getHistoryStart = (timestamp) => toTimestamp(Date.parse(timestamp) - RECENT_HISTORY_MS);

function findLastTimestamp(records, untilTimestamp) {
  let lastTimestamp = toTimestamp(0);
  for (const { at, deleted } of records) {
    if (at > lastTimestamp && at <= untilTimestamp && !deleted) lastTimestamp = at;
  }
  return lastTimestamp;
}

function filterHopperRecords(dataset, isKept) {
  const { readings, refills } = dataset;
  return { ...dataset, readings: readings.filter(isKept), refills: refills.filter(isKept) };
}

/**
 * Returns `dataset` without the readings and refills that three years of later ones supersede: a
 * reading resets the level, and the rate looks back 14 days. Timestamps are compared as text here,
 * because parsing and sorting them is most of a timeline's cost.
 */
export function selectRecentRecords(dataset, untilMs) {
  const levelRecords = dataset.readings.concat(
    dataset.refills.filter((refill) => refill.levelAfterKg),
  );
  const lastReadingAt = findLastTimestamp(levelRecords, toTimestamp(untilMs));
  const readingsFrom = getHistoryStart(lastReadingAt);
  const isRecent = ({ at }) => at >= readingsFrom;
  if (levelRecords.filter(isRecent).length >= MIN_RECENT_READING_COUNT) {
    return filterHopperRecords(dataset, isRecent);
  }

  // With few readings, every span between them may matter, so only later refills are skipped.
  const refillsFrom = getHistoryStart(findLastTimestamp(dataset.refills, toTimestamp(untilMs)));
  return filterHopperRecords(dataset, ({ at }) => at >= refillsFrom || at <= lastReadingAt);
}
