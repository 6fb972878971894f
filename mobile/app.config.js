import { BLOCKED_ANDROID_PERMISSIONS } from "./plugins/blockedAndroidPermissions.js";
import { readBuildSettings } from "./plugins/buildSettings.js";
import { IOS_PRIVACY_MANIFEST } from "./plugins/iosPrivacyManifest.js";
import { darkPalette, lightPalette } from "./src/constants/theme/palettes.js";

const APP_ID = "com.hopperwise.app";

export default {
  name: "Hopperwise",
  slug: "hopperwise",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: lightPalette.primary,
  icon: "./assets/images/icon.png",
  extra: readBuildSettings(process.env),
  ios: {
    bundleIdentifier: APP_ID,
    icon: {
      light: "./assets/images/icon.png",
      dark: "./assets/images/icon-dark.png",
      tinted: "./assets/images/icon-tinted.png",
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: IOS_PRIVACY_MANIFEST,
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-foreground.png",
      monochromeImage: "./assets/images/adaptive-monochrome.png",
      backgroundColor: lightPalette.primary,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    "./plugins/withAsyncStorageSize.js",
    "./plugins/withDeviceBackup.js",
    "./plugins/withoutUnusedIosCapabilities.js",
    [
      "./plugins/withAndroidAccentColor.js",
      { light: lightPalette.primary, dark: darkPalette.primary },
    ],
    "expo-background-task",
    "expo-iap",
    ["expo-localization", { supportedLocales: ["en", "de", "fr"] }],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: lightPalette.primary },
    ],
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 160,
        backgroundColor: lightPalette.background,
        dark: { image: "./assets/images/splash-dark.png", backgroundColor: darkPalette.background },
      },
    ],
  ],
};
