import { excludeDeleted, getSeason, sortNewestFirst, toCalendarDate } from "@hopperwise/core";
import { startOfMonth } from "date-fns/startOfMonth";

/**
 * Splits records, sorted newest first by `timeField`, into consecutive periods.
 * `getPeriod(time)` returns `{ startDate, startTime }`, with `startTime` in the field's format.
 */
function groupByPeriod(records, timeField, getPeriod) {
  const groups = [];
  for (const record of sortNewestFirst(excludeDeleted(records), timeField)) {
    const time = record[timeField];
    if (groups.length === 0 || time < groups.at(-1).startTime) {
      groups.push({ ...getPeriod(time), records: [] });
    }
    groups.at(-1).records.push(record);
  }
  return groups;
}

function getMonthPeriod(instant) {
  const start = startOfMonth(new Date(instant));
  return { startDate: toCalendarDate(start), startTime: start.toISOString() };
}

function listGroups(dataset, tabType) {
  if (tabType === "delivery") {
    return groupByPeriod(dataset.deliveries, "date", (date) => {
      const season = getSeason(date, dataset.settings.seasonStartMonth);
      return { ...season, startTime: season.startDate };
    });
  }
  if (tabType === "refill") return groupByPeriod(dataset.refills, "at", getMonthPeriod);

  const pauses = dataset.boilerPauses.map((pause) => ({ ...pause, at: pause.startedAt }));
  return groupByPeriod(
    [...dataset.readings, ...dataset.storageCounts, ...pauses],
    "at",
    getMonthPeriod,
  );
}

/**
 * Returns the flat list of one History tab, newest first: a header item for each season or month,
 * then a row item for each of its records. The "reading" tab includes storage counts and pauses.
 */
export function listHistoryItems(dataset, tabType) {
  return listGroups(dataset, tabType).flatMap((group) => [
    { kind: "header", key: group.startDate, group },
    ...group.records.map((record, index) => ({
      kind: "row",
      key: record.id,
      record,
      isFirst: index === 0,
      isLast: index === group.records.length - 1,
    })),
  ]);
}
