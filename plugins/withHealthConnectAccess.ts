import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";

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

function buildRationaleActivitySource(packageName: string): string {
  return `package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

/** Forwards the privacy policy link of Health Connect to ${PRIVACY_POLICY_URL}. */
class ${RATIONALE_CLASS_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val policyUri = Uri.parse("${PRIVACY_POLICY_URL}")
    val policyIntent = Intent(Intent.ACTION_VIEW, policyUri, this, MainActivity::class.java)
    startActivity(policyIntent.addFlags(Intent.FLAG_ACTIVITY_NEW_TASK))
    finish()
  }
}
`;
}

const withRationaleActivitySource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const packageName = AndroidConfig.Package.getPackage(modConfig);
      if (!packageName) throw new Error("withHealthConnectAccess requires android.package");
      const sourceDirectory = join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/java",
        ...packageName.split("."),
      );
      await mkdir(sourceDirectory, { recursive: true });
      await writeFile(
        join(sourceDirectory, `${RATIONALE_CLASS_NAME}.kt`),
        buildRationaleActivitySource(packageName),
      );
      return modConfig;
    },
  ]);

/**
 * The library sends both rationale intents to the main activity, where they carry no URL and open
 * Home. This moves them to the rationale activity: the action through Android 13, and the alias
 * from Android 14.
 */
const withRationaleActivityIntents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activityName = `.${RATIONALE_CLASS_NAME}`;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);

    mainActivity["intent-filter"] = (mainActivity["intent-filter"] ?? []).filter(
      ({ action }) => !action?.some(({ $ }) => $["android:name"] === RATIONALE_ACTION),
    );
    application.activity = [
      ...(application.activity ?? []).filter(({ $ }) => $["android:name"] !== activityName),
      {
        $: {
          "android:name": activityName,
          "android:exported": "true",
          "android:theme": "@android:style/Theme.Translucent.NoTitleBar",
        },
        "intent-filter": [{ action: [{ $: { "android:name": RATIONALE_ACTION } }] }],
      },
    ];

    const alias = application["activity-alias"]?.find(
      ({ $ }) => $?.["android:name"] === PERMISSION_USAGE_ALIAS,
    );
    if (!alias?.$) throw new Error(`The manifest has no activity-alias ${PERMISSION_USAGE_ALIAS}`);
    alias.$["android:targetActivity"] = activityName;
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
  return withRationaleActivityIntents(withRationaleActivitySource(permitted));
};
