import configPlugins from "expo/config-plugins.js";

const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles, withPlugins } =
  configPlugins;

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: "colorAccent",
      value,
    });
    return modConfig;
  };
}

function addAccentToTheme(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: "colorAccent",
    value: "@color/colorAccent",
  });
  return modConfig;
}

/** Replaces Android's default teal in alerts, date and time dialogs and text selection handles. */
export default function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addAccentToTheme],
  ]);
}
