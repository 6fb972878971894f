// Fails when a production bundle holds development code. Run it after this command in mobile/:
// npx expo export --platform ios --platform android --source-maps
import { readFileSync } from "node:fs";

const EXPORT_DIRECTORY = new URL("../mobile/dist/", import.meta.url);
// Source maps give module paths from the repository root.
const APP_MODULE_PATH = "/mobile/src/App.jsx";
const FORBIDDEN_PATH_PATTERN = /^\/dev\/|\/node_modules\/(@hopperwise\/dev|react-native-web)\//;

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(new URL(relativePath, EXPORT_DIRECTORY), "utf8"));
}

function checkBundle(platform) {
  const { bundle } = readExportedJson("metadata.json").fileMetadata[platform];
  const modulePaths = readExportedJson(`${bundle}.map`).sources;

  // Otherwise a change in the path format would let every module pass the pattern.
  if (!modulePaths.includes(APP_MODULE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${APP_MODULE_PATH}`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_PATH_PATTERN.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle holds development code:\n${forbiddenPaths.join("\n")}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or react-native-web`);
}

checkBundle("ios");
checkBundle("android");
