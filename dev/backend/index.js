import { once } from "node:events";
import { startScheduler } from "@hopperwise/backend/src/tasks/scheduler.js";
import { systemClock } from "@hopperwise/backend/src/utils/time.js";
import { developmentDatabaseUrl, ensureDevelopmentDatabase } from "./localDatabase.js";
import { startLocalBackend } from "./startLocalBackend.js";

const PORT = 4000;

async function runBackend() {
  // Listens on every interface, so that a phone on the same network can connect.
  const backend = await startLocalBackend({
    databaseUrl: developmentDatabaseUrl,
    port: PORT,
    clock: systemClock,
    logger: console,
    onEmail: ({ address, code }) => console.log(`Sign-in code for ${address}: ${code}`),
  });
  const scheduler = startScheduler(backend.dependencies);
  console.log(`Backend running at http://localhost:${PORT}. Sign-in codes are printed here.`);

  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  await scheduler.stop();
  await backend.stop();
}

// The exit status stays 0, because the app runs without a backend.
function reportUnavailableDatabase(error) {
  console.log(
    `Household sharing is off, because PostgreSQL is not usable (${error.message || error.code}). ` +
      "Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/hopperwise_dev.",
  );
}

await ensureDevelopmentDatabase().then(runBackend, reportUnavailableDatabase);
