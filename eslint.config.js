const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescript = require("typescript-eslint");

/** The directories of `lib/` that each layer may import, besides its own. */
const ALLOWED_IMPORTS = {
  app: ["features", "data", "domain", "contracts", "time", "ui", "i18n", "ports"],
  "lib/features": ["data", "domain", "contracts", "time", "ui", "i18n", "ports"],
  "lib/data": ["domain", "contracts", "time", "ports"],
  "lib/domain": ["contracts", "time"],
  "lib/contracts": ["time"],
  "lib/time": [],
  "lib/ui": [],
  "lib/i18n": ["contracts", "time"],
  "lib/ports": ["contracts", "time"],
  "lib/integrations": ["ports", "contracts", "time"],
  "services/functions": ["contracts", "time"],
};

const DEVICE_SDKS = [
  "expo-*",
  "!expo-font",
  "!expo-status-bar",
  "@react-native-async-storage/*",
  "@react-native-community/datetimepicker",
  "@react-native-community/netinfo",
  "@sentry/*",
  "/firebase",
  "react-native-health-connect",
];

const TEST_FILES = ["**/__tests__/**", "test/**"];

const layerZones = Object.entries(ALLOWED_IMPORTS).flatMap(([layer, allowed]) => [
  { target: layer, from: "lib", except: [...allowed, layer.replace("lib/", "")] },
  { target: layer, from: layer === "app" ? ["dev", "test"] : ["app", "dev", "test"] },
]);

function restrictPackages(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "screenshots"]),
  expoConfig,
  {
    settings: { "import/ignore": ["node_modules"] },
    // TypeScript already checks what these rules check, and they parse every dependency.
    rules: { "import/namespace": "off", "import/no-named-as-default-member": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: "index.ts", from: ["dev", "test"] }] },
      ],
    },
  },
  restrictPackages(
    ["app/**", "lib/{features,data,ports,i18n}/**"],
    DEVICE_SDKS,
    "Only lib/integrations imports device SDKs. Use a port.",
  ),
  restrictPackages(
    ["lib/ui/**"],
    [...DEVICE_SDKS, "@react-navigation/*", "react-redux"],
    "lib/ui knows no device SDK, navigator or store.",
  ),
  restrictPackages(
    ["lib/{domain,contracts,time}/**"],
    [...DEVICE_SDKS, "react", "react-*", "@reduxjs/*"],
    "Domain rules use no React and no I/O.",
  ),
]);
