import { findRecordError } from "@hopperwise/core";

const DATE_SOURCE = "(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])";
const DATE_PATTERN = new RegExp(`^${DATE_SOURCE}$`);
const INSTANT_PATTERN = new RegExp(`^${DATE_SOURCE}T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$`);
const CURRENCY_PATTERN = /^[A-Z]{3}$/;

function isDayInMonth(isoText) {
  const day = isoText.slice(8, 10);
  return day <= "28" || new Date(isoText).getUTCDate() === Number(day);
}

const isText = (value) => typeof value === "string";
const isQuantity = (value) => Number.isFinite(value) && value >= 0;
const isDate = (value) => isText(value) && DATE_PATTERN.test(value) && isDayInMonth(value);
const isInstant = (value) => isText(value) && INSTANT_PATTERN.test(value) && isDayInMonth(value);

const SHAPE_CHECK_BY_RECORD_TYPE = new Map(
  Object.entries({
    settings: (record) => findRecordError(record) === null,
    reading: ({ at, level }) => isInstant(at) && isQuantity(level),
    refill: ({ at, amount, levelAfterKg }) =>
      isInstant(at) && isQuantity(amount) && isQuantity(levelAfterKg ?? 0),
    delivery: ({ date, amount, costMinor, currency, note }) =>
      isDate(date) &&
      isQuantity(amount) &&
      isQuantity(costMinor) &&
      CURRENCY_PATTERN.test(currency) &&
      isText(note),
    supplier: ({ name, phone, note }) => isText(name) && isText(phone) && isText(note),
    serviceReminder: ({ title, dueDate, repeatMonths, lastDoneAt }) =>
      isText(title) &&
      isDate(dueDate) &&
      isQuantity(repeatMonths ?? 0) &&
      (lastDoneAt === null || isDate(lastDoneAt)),
    storageCount: ({ at, date, amountKg }) => isInstant(at) && isDate(date) && isQuantity(amountKg),
    boilerPause: ({ startedAt, endedAt }) =>
      isInstant(startedAt) && (endedAt === null || isInstant(endedAt)),
  }),
);

/**
 * True if calculations and screens can read `record`. Every record passed its joi schema before it
 * was stored, and repeating that at start-up takes seconds without a JIT, so this only finds damage.
 */
export function hasReadableShape(record) {
  const checkShape = SHAPE_CHECK_BY_RECORD_TYPE.get(record.type);
  return (
    checkShape !== undefined &&
    isInstant(record.createdAt) &&
    isInstant(record.updatedAt) &&
    isText(record.changeId) &&
    checkShape(record)
  );
}
