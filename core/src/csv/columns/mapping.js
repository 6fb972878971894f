const FIELDS_BY_RECORD_TYPE = {
  delivery: ["date", "amount", "unit", "bagSize", "cost", "price", "currency", "supplier", "note"],
  refill: ["date", "time", "amount", "unit", "bagSize", "filledToTop", "levelAfter", "exactTime"],
  reading: ["date", "time", "level", "unit", "exactTime"],
};
const ALL_FIELDS = [...new Set(Object.values(FIELDS_BY_RECORD_TYPE).flat())];

function listMappableFields(mapping, recordType) {
  const fields = Number.isInteger(mapping.type) ? ALL_FIELDS : FIELDS_BY_RECORD_TYPE[recordType];
  return [...(fields ?? ALL_FIELDS), "type"];
}

function listMissingFields(mapping, recordType) {
  const isMissing = (field) => mapping[field] === undefined;
  const hasLevelsOnly = isMissing("type") ? recordType === "reading" : !isMissing("level");
  const requiredFields = ["date", hasLevelsOnly ? "level" : "amount"];
  if (!FIELDS_BY_RECORD_TYPE[recordType]) requiredFields.push("type");
  return requiredFields.filter(isMissing);
}

/** Returns `{ mapping, mappableFields, missingFields }`, without the fields that do not apply. */
export function resolveImportMapping(requestedMapping, recordType) {
  const mappableFields = listMappableFields(requestedMapping, recordType);
  const mapping = Object.fromEntries(
    Object.entries(requestedMapping).filter(([field]) => mappableFields.includes(field)),
  );
  return { mapping, mappableFields, missingFields: listMissingFields(mapping, recordType) };
}

/** Returns `mapping` with the column assigned to `field` alone. A null `field` ignores the column. */
export function assignImportColumn(mapping, columnIndex, field) {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(field ? [...otherEntries, [field, columnIndex]] : otherEntries);
}
