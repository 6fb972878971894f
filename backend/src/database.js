import { fileURLToPath } from "node:url";
import createKnex from "knex";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;

export function createDatabase({ databaseUrl, logger }) {
  const logWarning = (message) => logger.warn(message);
  return createKnex({
    client: "pg",
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 2 * CONNECTION_TIMEOUT_MS,
    // Keeps bound values, such as email addresses and records, out of logged errors.
    compileSqlOnError: false,
    migrations: { directory: MIGRATIONS_DIRECTORY },
    log: { warn: logWarning, error: logWarning, deprecate: logWarning },
  });
}

/** Instances that start together take turns. Knex's own lock does not cover an empty database. */
export function migrateDatabase(database) {
  return database.transaction(async (transaction) => {
    await transaction.raw("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await database.migrate.latest();
  });
}
