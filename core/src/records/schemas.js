import Joi from "joi";
import { SETTINGS_ID } from "./dataset.js";
import {
  MAX_AMOUNT_KG,
  MAX_COST_MINOR,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RECORD_YEAR,
  MAX_REPEAT_MONTHS,
  MAX_THRESHOLD_DAYS,
  MIN_RECORD_YEAR,
} from "./limits.js";

// PostgreSQL's text cannot hold NUL or unpaired surrogates. With the u flag, the surrogate range
// matches only unpaired code units.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:[0-5]\d\.\d{3}Z$/;

/** True if `text` is the `toISOString()` form of an instant within the supported years. */
function isCanonicalInstant(text) {
  if (!INSTANT_PATTERN.test(text)) return false;
  const date = new Date(text);
  const year = date.getUTCFullYear();
  // Date accepts 30 February and 24:00, and moves them to a later day.
  const isExistingDay = date.getUTCDate() === Number(text.slice(8, 10));
  return isExistingDay && year >= MIN_RECORD_YEAR && year <= MAX_RECORD_YEAR;
}

// Instants and calendar dates have one spelling, so string order equals chronological order.
const instant = Joi.string().custom((value, helpers) =>
  isCanonicalInstant(value) ? value : helpers.error("string.isoDate"),
);
const calendarDate = Joi.string().custom((value, helpers) =>
  isCanonicalInstant(`${value}T00:00:00.000Z`) ? value : helpers.error("string.isoDate"),
);
const id = Joi.string().pattern(/^[\w-]{1,64}$/);
const text = Joi.string().pattern(UNSTORABLE_CHARACTER_PATTERN, { invert: true });
const name = text.max(MAX_NAME_LENGTH);
const note = text.max(MAX_NOTE_LENGTH).allow("");
const phone = name.allow("");
const currency = Joi.string().pattern(/^[A-Z]{3}$/);
const nonNegativeKg = Joi.number().min(0).max(MAX_AMOUNT_KG);
const positiveKg = Joi.number().greater(0).max(MAX_AMOUNT_KG);
const createIntegerSchema = (min, max) => Joi.number().integer().min(min).max(max);
const costMinor = createIntegerSchema(0, MAX_COST_MINOR);
const thresholdDays = createIntegerSchema(0, MAX_THRESHOLD_DAYS);
const thresholdPercent = createIntegerSchema(0, 99);
const repeatMonths = createIntegerSchema(1, MAX_REPEAT_MONTHS);

/** Field rules shared by the record schemas, the app's forms and the backend's request schemas. */
export const FIELD_SCHEMAS = {
  id,
  name,
  note,
  phone,
  nonNegativeKg,
  positiveKg,
  costMinor,
  thresholdDays,
  thresholdPercent,
  repeatMonths,
};

const FIELDS_BY_RECORD_TYPE = {
  settings: {
    id: Joi.valid(SETTINGS_ID),
    unit: Joi.valid("kg", "lb"),
    bagSize: positiveKg,
    hopperCapacity: positiveKg,
    startingInventoryKg: nonNegativeKg,
    preferredAlertHour: createIntegerSchema(0, 23),
    preferredAlertMinute: createIntegerSchema(0, 59),
    hopperSoonDays: thresholdDays,
    hopperNowPct: thresholdPercent,
    orderSoonDays: thresholdDays,
    orderNowDays: thresholdDays,
    seasonStartMonth: createIntegerSchema(1, 12),
    levelCheckEnabled: Joi.boolean(),
  },
  reading: { at: instant, level: nonNegativeKg },
  refill: { at: instant, amount: positiveKg, levelAfterKg: positiveKg.allow(null) },
  delivery: {
    date: calendarDate,
    amount: positiveKg,
    costMinor,
    currency,
    supplierId: id.allow(null),
    note,
  },
  supplier: { name, phone, note, archived: Joi.boolean() },
  serviceReminder: {
    title: name,
    dueDate: calendarDate,
    repeatMonths: repeatMonths.allow(null),
    lastDoneAt: calendarDate.allow(null),
  },
  storageCount: { at: instant, date: calendarDate, amountKg: nonNegativeKg },
  boilerPause: { startedAt: instant, endedAt: instant.allow(null) },
};

export const RECORD_TYPES = Object.keys(FIELDS_BY_RECORD_TYPE);

const commonSchema = Joi.object({
  type: Joi.valid(...RECORD_TYPES),
  // Records are stored by id, so another type with this id would replace the settings.
  id: id.invalid(SETTINGS_ID),
  householdId: id.allow(null),
  createdBy: id,
  createdAt: instant,
  updatedAt: instant,
  changeId: id,
  deleted: Joi.boolean(),
}).prefs({ presence: "required", convert: false });

const schemaByRecordType = new Map(
  RECORD_TYPES.map((type) => [type, commonSchema.keys(FIELDS_BY_RECORD_TYPE[type])]),
);

/** Returns null for a valid record, otherwise a message that names the first invalid field. */
export function findRecordError(record) {
  // JSON.parse can create this own key. joi makes it the prototype, and so accepts missing fields.
  if (record && Object.keys(record).includes("__proto__")) return '"__proto__" is not allowed';
  const schema = schemaByRecordType.get(record?.type) ?? commonSchema;
  return schema.validate(record).error?.message ?? null;
}
