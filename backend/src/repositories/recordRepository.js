const UPSERT_RECORDS_SQL = `
  INSERT INTO records (household_id, id, revision, data)
  SELECT :householdId, data ->> 'id', :baseRevision + position, data
  FROM jsonb_array_elements(:records) WITH ORDINALITY AS batch (data, position)
  ON CONFLICT (household_id, id) DO UPDATE SET revision = excluded.revision, data = excluded.data`;

export function listRecordsByIds(database, householdId, recordIds) {
  return database("records")
    .where({ household_id: householdId })
    .whereRaw("id = ANY(?)", [recordIds])
    .pluck("data");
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

/** Gives `records`, whose ids must be distinct, the revisions that follow `household.revision`. */
export function upsertRecords(transaction, household, records) {
  return transaction.raw(UPSERT_RECORDS_SQL, {
    householdId: household.id,
    baseRevision: household.revision,
    records: JSON.stringify(records),
  });
}
