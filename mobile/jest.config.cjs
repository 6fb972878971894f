// These packages ship untranspiled React Native source or only ES modules.
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "jest-expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "d3-",
  "internmap",
  "color",
  "make-plural",
];

// Metro bundles this library's source. Jest would load its CommonJS build, which has no worklets.
const GESTURE_HANDLER_SOURCES = {
  "^react-native-gesture-handler$": "react-native-gesture-handler/src",
  "^react-native-gesture-handler/jest-utils$": "react-native-gesture-handler/src/jestUtils",
  "^react-native-gesture-handler/(ReanimatedSwipeable)$":
    "react-native-gesture-handler/src/components/$1",
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.{js,jsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    moduleNameMapper: GESTURE_HANDLER_SOURCES,
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 120_000,
  // A worker's heap grows with each file that renders the app.
  workerIdleMemoryLimit: "1GB",
};
