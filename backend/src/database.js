import { fileURLToPath } from "node:url";
import createKnex from "knex";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;
// Releases the locks of an instance that disappears during a transaction. Requests that wait for
// those locks would otherwise exhaust the other instances' pools.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
// The operating system's default first probes a connection after two hours.
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createDatabase({ databaseUrl, logger }) {
  const logWarning = (message) => logger.warn(message);
  return createKnex({
    client: "pg",
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 2 * CONNECTION_TIMEOUT_MS,
    // Keeps bound values, such as email addresses and records, out of logged errors.
    compileSqlOnError: false,
    migrations: { directory: MIGRATIONS_DIRECTORY },
    log: { warn: logWarning, error: logWarning, deprecate: logWarning },
  });
}

/** Rejects if the database does not respond, also on a connection that is already open. */
export async function pingDatabase(database) {
  await database.raw("SELECT 1").timeout(CONNECTION_TIMEOUT_MS);
}

/** Serializes instances that start together. Knex's own lock does not cover an empty database. */
export function migrateDatabase(database) {
  return database.transaction(async (transaction) => {
    // This transaction is idle while the migrations run on another connection.
    await transaction.raw("SET LOCAL idle_in_transaction_session_timeout = 0");
    await transaction.raw("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await database.migrate.latest();
  });
}
