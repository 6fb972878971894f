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

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.{js,jsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 120_000 };
