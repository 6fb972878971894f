import { randomUUID } from "node:crypto";
import { createDatabase } from "@hopperwise/backend/src/database.js";
import { createMemoryLogger } from "./memoryLogger.js";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/hopperwise_dev";
const UNKNOWN_DATABASE_CODE = "3D000";

export const developmentDatabaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

function buildDatabaseUrl(databaseName) {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl, sql, bindings = []) {
  const database = createDatabase({ databaseUrl, logger: createMemoryLogger() });
  try {
    await database.raw(sql, bindings);
  } finally {
    await database.destroy();
  }
}

/** Runs `sql` in the server's maintenance database. */
export function runAdminStatement(sql, bindings) {
  return runStatement(buildDatabaseUrl("postgres"), sql, bindings);
}

export async function ensureDevelopmentDatabase() {
  try {
    await runStatement(developmentDatabaseUrl, "SELECT 1");
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const databaseName = decodeURIComponent(new URL(developmentDatabaseUrl).pathname.slice(1));
    await runAdminStatement("CREATE DATABASE ??", [databaseName]);
  }
}

/** Creates an empty database on the development database's server. */
export async function createTemporaryDatabase() {
  const name = `hopperwise_test_${randomUUID().replaceAll("-", "")}`;
  await runAdminStatement("CREATE DATABASE ??", [name]);
  return {
    url: buildDatabaseUrl(name),
    drop: () => runAdminStatement("DROP DATABASE IF EXISTS ?? WITH (FORCE)", [name]),
  };
}
