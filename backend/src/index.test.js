import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createTemporaryDatabase } from "@hopperwise/dev/backend/localDatabase.js";
import { startLocalSmtpServer } from "@hopperwise/dev/backend/localSmtpServer.js";
import { activatePro, createOwnerWithoutPro, formatOutcome, signIn } from "../test/apiClient.js";
import { startFailingServer } from "../test/servers.js";

/** Runs the script at `relativePath` with `environment` as its only variables. */
function spawnScript(relativePath, environment) {
  const scriptPath = fileURLToPath(new URL(relativePath, import.meta.url));
  const child = spawn(process.execPath, [scriptPath], { env: environment });
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (output.stdout += chunk));
  child.stderr.on("data", (chunk) => (output.stderr += chunk));
  const result = once(child, "close").then(([exitCode]) => ({ exitCode, ...output }));
  onTestFinished(() => child.kill("SIGKILL"));
  return { child, output, result };
}

async function spawnBackend(databaseUrl) {
  const emails = [];
  const smtpServer = await startLocalSmtpServer((email) => emails.push(email));
  onTestFinished(smtpServer.stop);
  const script = spawnScript("./index.js", {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpServer.url,
    EMAIL_FROM: "sign-in@example.com",
    HOST: "127.0.0.1",
    PORT: "0",
  });
  return { ...script, waitForLoginCode: async () => emails.at(-1).code };
}

async function startProductionBackend() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const backend = await spawnBackend(database.url);
  const findPort = () => /"port":(\d+)/.exec(backend.output.stdout)?.[1];
  const port = await vi.waitUntil(findPort, { timeout: 50_000 });
  return { ...backend, url: `http://127.0.0.1:${port}` };
}

describe("the production entry", { timeout: 60_000 }, () => {
  test("exits with 1 and names a missing setting", async () => {
    expect(await spawnScript("./index.js", {}).result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("SMTP_URL is required"),
    });
  });

  test("exits with 1 and names DATABASE_URL when the database is down", async () => {
    const backend = await spawnBackend(`postgres://user@${await startFailingServer()}/hopperwise`);
    expect(await backend.result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("Cannot connect to DATABASE_URL"),
    });
  });

  test("migrates an empty database and signs a user in over SMTP", async () => {
    const user = await signIn(await startProductionBackend(), "upstairs@example.com");
    expect(user.displayName).toBe("upstairs");
  });

  test("does not accept a fake receipt", async () => {
    const owner = await createOwnerWithoutPro(await startProductionBackend());
    expect(formatOutcome(await activatePro(owner))).toBe("503 storeUnavailable");
  });

  test.each(["SIGTERM", "SIGINT"])(
    "closes its connections and exits with 0 on %s",
    async (signal) => {
      const backend = await startProductionBackend();
      await signIn(backend);
      backend.child.kill(signal);
      expect(await backend.result).toMatchObject({ exitCode: 0, stderr: "" });
    },
  );
});

test("the development entry prints one line and exits with 0 when the database is down", async () => {
  const DATABASE_URL = `postgres://user@${await startFailingServer()}/hopperwise`;
  expect(await spawnScript("../../dev/backend/index.js", { DATABASE_URL }).result).toEqual({
    exitCode: 0,
    stdout: expect.stringMatching(/^.*set DATABASE_URL=.*\n$/),
    stderr: "",
  });
});
