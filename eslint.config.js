import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TEST_FILES = ["**/*.test.{js,jsx}", "**/test/**"];

/** Imports point one way: dev → mobile and backend → core. */
function restrictImports(workspace, forbiddenWorkspaces) {
  const names = forbiddenWorkspaces.join("|");
  const pattern = {
    regex: `^(@hopperwise/|(\\.\\./)+)(${names})(/|$)`,
    message: `Production code in ${workspace}/ must not import this workspace.`,
  };
  return {
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [pattern] }] },
  };
}

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "e2e/output/"]),
  expoConfig,
  {
    rules: {
      curly: ["error", "multi-line"],
      "no-nested-ternary": "error",
      "no-shadow": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["{.ci,backend,bench,e2e}/**", "dev/backend/**", "**/*.config.{js,cjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["mobile/**/*.test.{js,jsx}", "mobile/test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  restrictImports("core", ["mobile", "backend", "dev"]),
  restrictImports("mobile", ["backend", "dev"]),
  restrictImports("backend", ["mobile", "dev"]),
]);
