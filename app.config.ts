import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import packageJson from "./package.json";
import { withAsyncStorageSize } from "./plugins/withAsyncStorageSize";
import { withDataExtractionRules } from "./plugins/withDataExtractionRules";
import { withHealthConnectAccess } from "./plugins/withHealthConnectAccess";
import { withRestroomShortcut } from "./plugins/withRestroomShortcut";
import { withSystemTheme } from "./plugins/withSystemTheme";
import { COLORS } from "./lib/ui/theme/colors";

const config: ExpoConfig = {
  name: "Ebbline",
  slug: "ebbline",
  scheme: "ebbline",
  version: packageJson.version,
  platforms: ["android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${__dirname}/assets/icon.png`,
  android: {
    package: "app.ebbline",
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      monochromeImage: `${__dirname}/assets/adaptive-icon.png`,
      backgroundColor: COLORS.dark.accentFill,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-build-properties", { android: { minSdkVersion: 26, usesCleartextTraffic: false } }],
    ["expo-camera", { recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ["expo-image-picker", { microphonePermission: false }],
    [
      "expo-notifications",
      { icon: `${__dirname}/assets/notification-icon.png`, color: COLORS.dark.accentFill },
    ],
    [
      "expo-splash-screen",
      {
        image: `${__dirname}/assets/splash-icon.png`,
        imageWidth: 112,
        backgroundColor: COLORS.light.background,
        dark: { backgroundColor: COLORS.dark.background },
      },
    ],
    "expo-background-task",
    // The interface is English, so it is not mirrored on a right-to-left phone.
    ["expo-localization", { supportsRTL: false }],
    "expo-mail-composer",
    // It uploads the source map of a release build, and fails that build without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
  ],
};

export default [
  withAsyncStorageSize,
  withDataExtractionRules,
  withHealthConnectAccess,
  withRestroomShortcut,
  withSystemTheme,
].reduce((currentConfig, applyPlugin) => applyPlugin(currentConfig), config);
