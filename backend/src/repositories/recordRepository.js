const INSERT_RECORDS_SQL = `
  INSERT INTO records (household_id, id, revision, data)
  SELECT :householdId, data ->> 'id', :baseRevision + position, data
  FROM jsonb_array_elements(:records) WITH ORDINALITY AS batch (data, position)`;

function queryStoredVersions(database, householdId, records) {
  const recordIds = records.map((record) => record.id);
  return database("records")
    .where({ household_id: householdId })
    .whereRaw("id = ANY(?)", [recordIds]);
}

export function listStoredVersions(database, householdId, records) {
  return queryStoredVersions(database, householdId, records).pluck("data");
}

export function deleteStoredVersions(transaction, householdId, records) {
  return queryStoredVersions(transaction, householdId, records).delete();
}

/** Returns `{ revision, data }` rows with afterRevision < revision <= maxRevision, oldest first. */
export function listRecordsByRevision(
  database,
  householdId,
  { afterRevision, maxRevision, limit },
) {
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
    records: JSON.stringify(records),
  });
}
