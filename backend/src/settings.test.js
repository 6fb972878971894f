import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseEnv } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "./settings.js";

const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: "postgres://user:p%40ssword@db.example.com/hopperwise?sslmode=verify-full",
  SMTP_URL: "smtps://user%40example.com:password@smtp.example.com",
  EMAIL_FROM: "sign-in@example.com",
};
const APP_STORE_IDS = {
  APP_STORE_BUNDLE_ID: "com.example.app",
  APP_STORE_ISSUER_ID: "issuer",
  APP_STORE_KEY_ID: "key",
};

const readSettingsWith = (overrides) => readSettings({ ...REQUIRED_ENVIRONMENT, ...overrides });

function writeTemporaryFile(content) {
  const directory = mkdtempSync(join(tmpdir(), "hopperwise-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, "key");
  writeFileSync(path, content);
  return path;
}

function generatePem(type) {
  const { privateKey } = generateKeyPairSync(type, { namedCurve: "P-256", modulusLength: 2048 });
  return privateKey.export({ type: "pkcs8", format: "pem" });
}

test("applies defaults to blank and missing optional variables", () => {
  expect(readSettingsWith({ PORT: "" })).toMatchObject({
    listener: { port: 4000 },
    trustedProxyCount: 0,
    stores: { productId: "hopperwise_pro", appStore: null, playStore: null },
  });
});

test("accepts .env.example", () => {
  const text = readFileSync(new URL("../.env.example", import.meta.url), "utf8");
  expect(readSettings(parseEnv(text)).trustedProxyCount).toBe(1);
});

test("names every missing variable", () => {
  expect(() => readSettings({})).toThrow(
    "Invalid settings:\n  DATABASE_URL is required\n  SMTP_URL is required\n  EMAIL_FROM is required",
  );
});

test.each([
  ["DATABASE_URL", "mysql://user:secret@db.example.com/hopperwise"],
  ["SMTP_URL", "user:secret@smtp.example.com"],
  ["EMAIL_FROM", "sign-in"],
  ["PORT", "70000"],
  ["TRUSTED_PROXY_COUNT", "true"],
  ["LOG_LEVEL", "verbose"],
  ["APP_STORE_KEY_FILE", "missing.p8"],
  ["PLAY_STORE_KEY_FILE", "missing.json"],
])("names an invalid %s without quoting its value", (name, value) => {
  const readInvalidSettings = () => readSettingsWith({ [name]: value });
  expect(readInvalidSettings).toThrow(`${name} must`);
  expect(readInvalidSettings).not.toThrow(value);
});

test("names the missing part of a store's credentials", () => {
  expect(() => readSettingsWith(APP_STORE_IDS)).toThrow("APP_STORE_KEY_FILE must be set together");
});

test("loads the App Store key", () => {
  const APP_STORE_KEY_FILE = writeTemporaryFile(generatePem("ec"));
  expect(readSettingsWith({ ...APP_STORE_IDS, APP_STORE_KEY_FILE }).stores.appStore).toMatchObject({
    bundleId: "com.example.app",
    issuerId: "issuer",
    keyId: "key",
    privateKey: { asymmetricKeyType: "ec" },
  });
});

test("refuses an App Store key of the wrong type", () => {
  const APP_STORE_KEY_FILE = writeTemporaryFile(generatePem("ed25519"));
  expect(() => readSettingsWith({ ...APP_STORE_IDS, APP_STORE_KEY_FILE })).toThrow(
    "EC private key",
  );
});

test("loads the Google Play service account", () => {
  const serviceAccount = { client_email: "verifier@example.com", private_key: generatePem("rsa") };
  const { stores } = readSettingsWith({
    PLAY_STORE_PACKAGE_NAME: "com.example.app",
    PLAY_STORE_KEY_FILE: writeTemporaryFile(JSON.stringify(serviceAccount)),
  });
  expect(stores.playStore).toMatchObject({
    packageName: "com.example.app",
    serviceAccount: {
      clientEmail: "verifier@example.com",
      privateKey: { asymmetricKeyType: "rsa" },
    },
  });
});
