const INSERT_RECORDS_SQL = `
  INSERT INTO records (household_id, id, revision, data)
  SELECT :householdId, id, :baseRevision + position, data
  FROM ROWS FROM (unnest(CAST(:recordIds AS text[])), json_array_elements(:records))
    WITH ORDINALITY AS batch (id, data, position)`;

function queryStoredVersions(database, householdId, records) {
  const recordIds = records.map((record) => record.id);
  return database("records")
    .where({ household_id: householdId })
    .whereRaw("id = ANY(?)", [recordIds]);
}

export function listStoredVersions(database, householdId, records) {
  return queryStoredVersions(database, householdId, records).pluck("data");
}

export async function deleteStoredVersions(transaction, householdId, records) {
  if (records.length > 0) await queryStoredVersions(transaction, householdId, records).delete();
}

/** Returns `{ revision, data }` rows with afterRevision < revision <= maxRevision, oldest first. */
export async function listRecordsByRevision(
  database,
  householdId,
  { afterRevision, maxRevision, limit },
) {
  if (afterRevision >= maxRevision) return [];
  return database("records")
    .where({ household_id: householdId })
    .whereBetween("revision", [afterRevision + 1, maxRevision])
    .orderBy("revision")
    .limit(limit)
    .select("revision", "data");
}

/** Gives `records` the revisions that follow `household.revision`. */
export function insertRecords(transaction, household, records) {
  return transaction.raw(INSERT_RECORDS_SQL, {
    householdId: household.id,
    baseRevision: household.revision,
    recordIds: records.map((record) => record.id),
    records: JSON.stringify(records),
  });
}
