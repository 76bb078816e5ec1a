import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

import { withLinkActivity } from "./withLinkActivity";

const HEALTH_PERMISSIONS = [
  "READ_ACTIVE_CALORIES_BURNED",
  "READ_BODY_TEMPERATURE",
  "READ_EXERCISE",
  "READ_HEALTH_DATA_HISTORY",
  "READ_HEALTH_DATA_IN_BACKGROUND",
  "READ_HEART_RATE",
  "READ_HEART_RATE_VARIABILITY",
  "READ_OXYGEN_SATURATION",
  "READ_RESTING_HEART_RATE",
  "READ_SKIN_TEMPERATURE",
  "READ_SLEEP",
  "READ_STEPS",
].map((name) => `android.permission.health.${name}`);

const RATIONALE_ACTION = "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE";
const RATIONALE_CLASS_NAME = "HealthPermissionsRationaleActivity";
const PERMISSION_USAGE_ALIAS = "ViewPermissionUsageActivity";
const PRIVACY_POLICY_URL = "ebbline://privacy";

/**
 * The library sends both rationale intents to the main activity, where they carry no URL and open
 * Home. This moves them to the rationale activity: the action through Android 13, and the alias
 * from Android 14.
 */
const withRationaleActivityIntents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);

    mainActivity["intent-filter"] = (mainActivity["intent-filter"] ?? []).filter(
      ({ action }) => !action?.some(({ $ }) => $["android:name"] === RATIONALE_ACTION),
    );

    const alias = application["activity-alias"]?.find(
      ({ $ }) => $?.["android:name"] === PERMISSION_USAGE_ALIAS,
    );
    if (!alias?.$) throw new Error(`The manifest has no activity-alias ${PERMISSION_USAGE_ALIAS}`);
    alias.$["android:targetActivity"] = `.${RATIONALE_CLASS_NAME}`;
    return modConfig;
  });

/**
 * Expo registers the mods of `plugins` after these and runs the last registered mod first, so
 * `withRationaleActivityIntents` receives the manifest that the library's plugin has written.
 */
export const withHealthConnectAccess: ConfigPlugin = (config) => {
  const plugins = [...(config.plugins ?? []), "react-native-health-connect"];
  const permitted = AndroidConfig.Permissions.withPermissions(
    { ...config, plugins },
    HEALTH_PERMISSIONS,
  );
  return withLinkActivity(withRationaleActivityIntents(permitted), {
    className: RATIONALE_CLASS_NAME,
    url: PRIVACY_POLICY_URL,
    action: RATIONALE_ACTION,
  });
};
