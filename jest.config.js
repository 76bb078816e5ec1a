const ESM_PACKAGES = [
  "react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "standard-navigation",
  "@sentry",
  "@gorhom",
  "@reduxjs",
  "immer",
  "react-redux",
  "uuid",
];

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/.*dist/"],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
  setupFilesAfterEnv: ["<rootDir>/test/setup/failOnConsoleError.ts"],
};

module.exports = {
  // A hang guard, not a speed check: the first test of a file also compiles its imports.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "unit",
      testMatch: ["<rootDir>/{app,lib,dev,plugins}/**/*.test.ts", "<rootDir>/test/data/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/lib/integrations/"],
    },
    {
      ...sharedConfig,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/lib/integrations/**/*.test.ts"],
      setupFilesAfterEnv: [
        ...sharedConfig.setupFilesAfterEnv,
        "<rootDir>/test/setup/testingLibrary.ts",
      ],
      setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setup/nativeMocks.ts"],
    },
    {
      ...sharedConfig,
      displayName: "firebase",
      testMatch: ["<rootDir>/services/**/*.test.ts", "<rootDir>/test/firebase/*.test.ts"],
    },
    { ...sharedConfig, displayName: "e2e", testMatch: ["<rootDir>/test/e2e/*.test.ts"] },
    { ...sharedConfig, displayName: "release", testMatch: ["<rootDir>/test/release/*.test.ts"] },
  ],
};
