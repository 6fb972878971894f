const SYNCED_TABLES = ["records", "past_revisions"];

/**
 * Copies one household's records and revisions, and returns a function that restores them. To its
 * devices this equals a restore of the database, and other schedules can run at the same time.
 */
export async function createHouseholdBackup(database, householdId) {
  const householdFilter = { household_id: householdId };
  const revisionColumns = await database("households")
    .where({ id: householdId })
    .first("revision", "revision_token", "record_count");
  const rowsByTable = new Map();
  for (const table of SYNCED_TABLES) {
    rowsByTable.set(table, await database(table).where(householdFilter));
  }

  return function restoreBackup() {
    return database.transaction(async (transaction) => {
      await transaction("households").where({ id: householdId }).update(revisionColumns);
      for (const [table, rows] of rowsByTable) {
        await transaction(table).where(householdFilter).delete();
        await transaction.batchInsert(table, rows);
      }
    });
  };
}
