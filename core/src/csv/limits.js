export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 100;
