import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import Joi from "joi";

export class SettingsError extends Error {}

function parsePrivateKey(pem, expectedType) {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== expectedType) {
    throw new Error(`Key type must be ${expectedType}, received ${key.asymmetricKeyType}`);
  }
  return key;
}

const readAppStoreKey = (path) => parsePrivateKey(readFileSync(path), "ec");

function readServiceAccount(path) {
  const { client_email: clientEmail, private_key: pem } = JSON.parse(readFileSync(path, "utf8"));
  if (!clientEmail) throw new Error("client_email is required");
  return { clientEmail, privateKey: parsePrivateKey(pem, "rsa") };
}

// An environment file sets a variable that is left blank to "".
const textSchema = Joi.string().empty("");
const integerSchema = Joi.number().integer().min(0).empty("");

// No message may quote a value or a file's content, because these hold secrets.
const environmentSchema = Joi.object({
  DATABASE_URL: textSchema.uri({ scheme: ["postgres", "postgresql"] }).required(),
  SMTP_URL: textSchema.uri({ scheme: ["smtp", "smtps"] }).required(),
  EMAIL_FROM: textSchema.email({ tlds: false }).required(),
  HOST: textSchema.hostname(),
  PORT: integerSchema.port().default(4000),
  TRUSTED_PROXY_COUNT: integerSchema.default(0),
  LOG_LEVEL: textSchema.valid("info", "warn", "error", "silent").default("info"),
  PRO_PRODUCT_ID: textSchema.default("hopperwise_pro"),
  APP_STORE_BUNDLE_ID: textSchema,
  APP_STORE_ISSUER_ID: textSchema,
  APP_STORE_KEY_ID: textSchema,
  APP_STORE_KEY_FILE: textSchema
    .custom(readAppStoreKey)
    .message("{#label} must be the path of a readable .p8 file with an EC private key"),
  PLAY_STORE_PACKAGE_NAME: textSchema,
  PLAY_STORE_KEY_FILE: textSchema
    .custom(readServiceAccount)
    .message("{#label} must be the path of a readable service account JSON key"),
})
  .and("APP_STORE_BUNDLE_ID", "APP_STORE_ISSUER_ID", "APP_STORE_KEY_ID", "APP_STORE_KEY_FILE")
  .and("PLAY_STORE_PACKAGE_NAME", "PLAY_STORE_KEY_FILE")
  .messages({ "object.and": "{#missingWithLabels} must be set together with {#presentWithLabels}" })
  .prefs({
    abortEarly: false,
    stripUnknown: true,
    errors: { wrap: { label: false, array: false } },
  });

function toStoreSettings(values) {
  const appStore = {
    bundleId: values.APP_STORE_BUNDLE_ID,
    issuerId: values.APP_STORE_ISSUER_ID,
    keyId: values.APP_STORE_KEY_ID,
    privateKey: values.APP_STORE_KEY_FILE,
  };
  const playStore = {
    packageName: values.PLAY_STORE_PACKAGE_NAME,
    serviceAccount: values.PLAY_STORE_KEY_FILE,
  };
  return {
    productId: values.PRO_PRODUCT_ID,
    appStore: appStore.bundleId ? appStore : null,
    playStore: playStore.packageName ? playStore : null,
  };
}

/** Throws a SettingsError with one line for each missing or invalid variable. */
export function readSettings(environment) {
  const { value: values, error } = environmentSchema.validate({ ...environment });
  if (error) {
    const lines = error.details.map(({ message }) => `  ${message}`);
    throw new SettingsError(["Invalid settings:", ...lines].join("\n"));
  }
  return {
    databaseUrl: values.DATABASE_URL,
    mail: { smtpUrl: values.SMTP_URL, senderAddress: values.EMAIL_FROM },
    listener: { host: values.HOST, port: values.PORT },
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    logLevel: values.LOG_LEVEL,
    stores: toStoreSettings(values),
  };
}
