export { assignImportColumn, resolveImportMapping } from "./columns/mapping.js";
export { decodeText } from "./encoding.js";
export { formatExportCsv } from "./formatExportCsv.js";
export * from "./limits.js";
export { parseImportCsv, parseImportCsvInBatches } from "./parseImportCsv.js";
export { planImport } from "./planImport.js";
export { planImportUndo } from "./planImportUndo.js";
export { summarizeHistory } from "./summarizeHistory.js";
