import { listRecords } from "../records/index.js";
import { BACKUP_FORMAT, BACKUP_PREFERENCE_NAMES, BACKUP_VERSION } from "./backupFormat.js";

/** Returns the text of a backup file with every record of `dataset`, soft-deleted ones included. */
export function createBackup({ dataset, preferences, now }) {
  return JSON.stringify({
    // The format is first, so that a truncated file is still recognized as a backup.
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    preferences: Object.fromEntries(
      BACKUP_PREFERENCE_NAMES.map((name) => [name, preferences[name]]),
    ),
    records: listRecords(dataset),
  });
}
