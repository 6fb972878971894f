import configPlugins from "expo/config-plugins.js";

const { withEntitlementsPlist, withInfoPlist } = configPlugins;

// expo-notifications adds the push entitlement, but every notification here is local.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

// expo-task-manager adds the "fetch" mode, but expo-background-task uses only "processing".
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
}

export default function withoutUnusedIosCapabilities(config) {
  return withoutBackgroundFetch(withoutPushEntitlement(config));
}
