export { decodeText } from "./encoding.js";
export { formatExportCsv } from "./formatExportCsv.js";
export * from "./limits.js";
export { assignImportColumn, parseImportCsv, parseImportCsvInBatches } from "./parseImportCsv.js";
export { planImport } from "./planImport.js";
