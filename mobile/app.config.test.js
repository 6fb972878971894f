import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";
import { MAX_RECORD_COUNT } from "@hopperwise/core";
import { darkPalette } from "./src/constants/theme/palettes.js";

const MAX_RECORD_SIZE_BYTES = 2_500;

function readProjectFile(relativePath) {
  return readFileSync(path.join(__dirname, relativePath), "utf8");
}

/** Runs the config plugins and returns the native files that they generate, parsed. */
function introspectNativeProjects() {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: __dirname,
      env: { ...process.env, ...parseEnv(readProjectFile(".env.example")), EXPO_OFFLINE: "1" },
      stdio: "pipe",
    },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectNativeProjects();
const { manifest } = android.manifest;
const applicationAttributes = manifest.application[0].$;

describe("the iOS project", () => {
  test("includes AsyncStorage in the iCloud backup", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("has no entitlements", () => {
    expect(ios.entitlements).toEqual({});
  });

  test("declares only the processing background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["processing"]);
  });

  test("declares no usage description", () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual(
      [],
    );
  });
});

describe("the Android project", () => {
  test("allows backup", () => {
    expect(applicationAttributes["android:allowBackup"]).toBe("true");
  });

  test.each(["android:fullBackupContent", "android:dataExtractionRules"])(
    "backs up only the AsyncStorage database through %s",
    (attribute) => {
      const resourceName = applicationAttributes[attribute].replace("@xml/", "");
      const includeRules = readProjectFile(`plugins/backupRules/${resourceName}.xml`).match(
        /<include .*>/g,
      );

      expect([...new Set(includeRules)]).toEqual([
        '<include domain="database" path="RKStorage" />',
      ]);
    },
  );

  test("lets AsyncStorage hold the maximum record count twice", () => {
    const { value } = android.gradleProperties.find(
      ({ key }) => key === "AsyncStorage_db_size_in_MB",
    );

    expect(value * 2 ** 20).toBeGreaterThan(2 * MAX_RECORD_COUNT * MAX_RECORD_SIZE_BYTES);
  });

  test("declares only the internet, vibration and billing permissions in its own manifest", () => {
    const permissionNames = manifest["uses-permission"]
      .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }) => attributes["android:name"]);

    expect(permissionNames.sort()).toEqual([
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
      "com.android.vending.BILLING",
    ]);
  });

  test("uses the dark palette's primary color as its night accent", () => {
    expect(android.colorsNight.resources.color).toContainEqual({
      $: { name: "colorAccent" },
      _: darkPalette.primary,
    });
  });
});
