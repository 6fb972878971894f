import { cp } from "node:fs/promises";
import path from "node:path";
import configPlugins from "expo/config-plugins.js";

const { AndroidConfig, withAndroidManifest, withDangerousMod, withInfoPlist, withPlugins } =
  configPlugins;

function includeAsyncStorageOnIos(modConfig) {
  modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
  return modConfig;
}

function referenceAndroidRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$["android:fullBackupContent"] = "@xml/backup_rules";
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return modConfig;
}

async function copyAndroidRules(modConfig) {
  const { projectRoot, platformProjectRoot } = modConfig.modRequest;
  await cp(
    path.join(projectRoot, "plugins/backupRules"),
    path.join(platformProjectRoot, "app/src/main/res/xml"),
    { recursive: true },
  );
  return modConfig;
}

/**
 * Includes AsyncStorage in the iCloud and Google backups. The Android rules include only its
 * database, RKStorage, which excludes the shared preferences that hold the session token.
 */
export default function withDeviceBackup(config) {
  return withPlugins(config, [
    [withInfoPlist, includeAsyncStorageOnIos],
    [withAndroidManifest, referenceAndroidRules],
    [withDangerousMod, ["android", copyAndroidRules]],
  ]);
}
