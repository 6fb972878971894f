import { once } from "node:events";
import { pino } from "pino";
import { createApp } from "./app.js";
import { createDatabase, migrateDatabase, pingDatabase } from "./database.js";
import { createMailer } from "./mail/mailer.js";
import { startServer } from "./server.js";
import { readSettings, SettingsError } from "./settings.js";
import { createReceiptVerifier } from "./stores/receiptVerifier.js";
import { startScheduler } from "./tasks/scheduler.js";
import { systemClock } from "./utils/time.js";

function createDependencies(settings) {
  const logger = pino({ level: settings.logLevel });
  for (const store of ["appStore", "playStore"]) {
    if (!settings.stores[store]) logger.warn(`${store} has no credentials, so it cannot grant Pro`);
  }
  return {
    logger,
    clock: systemClock,
    database: createDatabase({ databaseUrl: settings.databaseUrl, logger }),
    mailer: createMailer(settings.mail),
    receiptVerifier: createReceiptVerifier(settings.stores),
  };
}

async function assertDatabaseReachable(database) {
  try {
    await pingDatabase(database);
  } catch (error) {
    throw new SettingsError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  }
}

async function serveUntilSignal(dependencies, { trustedProxyCount, listener }) {
  const { database, logger } = dependencies;
  await assertDatabaseReachable(database);
  await migrateDatabase(database);
  const server = await startServer(createApp({ ...dependencies, trustedProxyCount }), listener);
  const scheduler = startScheduler(dependencies);
  const shutdownSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  logger.info({ port: server.port }, "Listening");

  await shutdownSignal;
  logger.info("Shutting down");
  await Promise.all([server.stop(), scheduler.stop()]);
}

async function runBackend() {
  const settings = readSettings(process.env);
  const dependencies = createDependencies(settings);
  try {
    await serveUntilSignal(dependencies, settings);
  } finally {
    dependencies.mailer.close();
    await dependencies.database.destroy();
  }
}

runBackend().catch((error) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
});
