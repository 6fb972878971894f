import Joi from "joi";
import { exceedsByteLimit } from "../csv/encoding.js";
import { summarizeHistory } from "../csv/summarizeHistory.js";
import {
  createDataset,
  excludeDeleted,
  findRecordError,
  MAX_RECORD_COUNT,
} from "../records/index.js";
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from "./backupFormat.js";

const VALIDATION_BATCH_SIZE = 100;
const FORMAT_MARKER_PATTERN = new RegExp(`^\\s*\\{\\s*"format":\\s*"${BACKUP_FORMAT}"`);

const fileSchema = Joi.object({
  format: Joi.valid(BACKUP_FORMAT),
  version: Joi.valid(BACKUP_VERSION),
  createdAt: Joi.string().isoDate(),
  preferences: Joi.object({
    appearance: Joi.valid("system", "light", "dark").optional(),
    language: Joi.valid("system", "en", "de", "fr").optional(),
  }),
  records: Joi.array(),
}).prefs({ presence: "required", convert: false });

const buildFailure = (code) => ({ error: { code } });
const buildDamageFailure = (detail) => ({ error: { code: "damaged", detail } });

/** Returns `{ file }` if everything but the individual records is valid, else `{ error }`. */
function parseFile(text) {
  if (exceedsByteLimit(text, MAX_BACKUP_BYTES)) return buildFailure("fileTooLarge");
  let file;
  try {
    // trimStart also removes a byte order mark.
    file = JSON.parse(text.trimStart());
  } catch (error) {
    const isBackup = FORMAT_MARKER_PATTERN.test(text);
    return isBackup ? buildDamageFailure(error.message) : buildFailure("notBackup");
  }
  if (file?.format !== BACKUP_FORMAT) return buildFailure("notBackup");
  if (Number.isInteger(file.version) && file.version > BACKUP_VERSION) {
    return buildFailure("newerFormat");
  }
  const { error } = fileSchema.validate(file);
  if (error) return buildDamageFailure(error.message);
  return file.records.length > MAX_RECORD_COUNT ? buildFailure("tooManyRecords") : { file };
}

/** Resolves to a message that names the first invalid record, or to null. */
async function findRecordsError(records, onProgress) {
  const ids = new Set();
  for (const [index, record] of records.entries()) {
    const message = findRecordError(record);
    if (message) return `records[${index}]: ${message}`;
    if (ids.has(record.id)) return `records[${index}]: id ${record.id} is not unique`;
    ids.add(record.id);
    if (ids.size % VALIDATION_BATCH_SIZE === 0 || ids.size === records.length) {
      await onProgress?.(ids.size / records.length);
    }
  }
  return records.some(({ type }) => type === "settings") ? null : "records has no settings record";
}

function summarizeRecords(records) {
  const dataset = createDataset(records);
  return {
    ...summarizeHistory(dataset),
    supplierCount: excludeDeleted(dataset.suppliers).length,
    serviceReminderCount: excludeDeleted(dataset.serviceReminders).length,
  };
}

/**
 * Validates a whole backup file. Resolves to `{ records, preferences, createdAt, summary }` with a
 * null `error`, or to `{ error: { code } }`.
 *
 * `onProgress(fraction)` is awaited after each batch of records. A screen stays responsive by
 * returning a promise that a timer resolves.
 */
export async function parseBackup(text, { onProgress } = {}) {
  const { file, error } = parseFile(text);
  if (error) return { error };
  const { records, preferences, createdAt } = file;
  const message = await findRecordsError(records, onProgress);
  if (message) return buildDamageFailure(message);
  return { records, preferences, createdAt, summary: summarizeRecords(records), error: null };
}
