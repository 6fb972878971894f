export { MAX_BACKUP_BYTES } from "./backupFormat.js";
export { createBackup } from "./createBackup.js";
export { parseBackup } from "./parseBackup.js";
