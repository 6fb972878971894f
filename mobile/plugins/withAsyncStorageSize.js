import configPlugins from "expo/config-plugins.js";

const { AndroidConfig, withGradleProperties } = configPlugins;

// A limit, not an allocation; the default is 6 MB. A restore briefly holds 50,000 records twice,
// and a record with the longest note takes about 2 KB.
const MAX_DATABASE_SIZE_MB = 512;

export default function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(MAX_DATABASE_SIZE_MB),
    );
    return modConfig;
  });
}
