function toPastRevisionRow(householdId, { revision, revisionToken }) {
  return { household_id: householdId, revision, revision_token: revisionToken };
}

export async function hasPastRevision(database, householdId, revisionWithToken) {
  const row = await database("past_revisions")
    .where(toPastRevisionRow(householdId, revisionWithToken))
    .first("revision");
  return row !== undefined;
}

/** Archives the current revision of `household` and stores the next one. */
export async function advanceRevision(transaction, household, next) {
  await transaction("past_revisions").insert(toPastRevisionRow(household.id, household));
  await transaction("households").where({ id: household.id }).update({
    revision: next.revision,
    revision_token: next.revisionToken,
    record_count: next.recordCount,
  });
}
