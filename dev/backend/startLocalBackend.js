import { createApp } from "@hopperwise/backend/src/app.js";
import { createDatabase, migrateDatabase } from "@hopperwise/backend/src/database.js";
import { createMailer } from "@hopperwise/backend/src/mail/mailer.js";
import { startServer } from "@hopperwise/backend/src/server.js";
import cors from "cors";
import express from "express";
import { createFakeReceiptVerifier } from "./fakeReceiptVerifier.js";
import { startLocalSmtpServer } from "./localSmtpServer.js";

const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
  exposedHeaders: ["Retry-After"],
  maxAge: 600,
};

/** Runs the real app with a local SMTP server, the fake receipt verifier and CORS. */
export async function startLocalBackend(options) {
  const { databaseUrl, port, host, clock, logger, rateLimits, onEmail } = options;
  const database = createDatabase({ databaseUrl, logger });
  const smtpServer = await startLocalSmtpServer(onEmail);
  const mailer = createMailer({ smtpUrl: smtpServer.url, senderAddress: "sign-in@example.com" });
  const receiptVerifier = createFakeReceiptVerifier(clock);
  const dependencies = { database, clock, logger, mailer, receiptVerifier };
  let server;

  async function stop() {
    await server?.stop();
    mailer.close();
    await Promise.all([smtpServer.stop(), database.destroy()]);
  }

  try {
    await migrateDatabase(database);
    const app = createApp({ ...dependencies, rateLimits });
    server = await startServer(express().use(cors(PREVIEW_CORS_OPTIONS), app), { port, host });
  } catch (error) {
    await stop();
    throw error;
  }
  return { port: server.port, dependencies, stop };
}
