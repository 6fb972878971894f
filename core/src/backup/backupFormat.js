export const BACKUP_FORMAT = "hopperwise-backup";
/** Increment when a record schema changes, and keep `parseBackup` reading every earlier version. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

/** Only these preferences leave the device. The others describe one installation. */
export const BACKUP_PREFERENCE_NAMES = ["appearance", "language"];
