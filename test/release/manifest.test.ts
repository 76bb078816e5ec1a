import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { COLORS } from "@/lib/ui/theme/colors";

type XmlElement = { $: Record<string, string> } & Record<string, XmlElement[]>;

let manifest: XmlElement;
let application: XmlElement;
let resources: Record<"colors" | "colorsNight" | "strings", { resources: XmlElement }>;
let gradleProperties: Record<string, string>;

// The manifest before Gradle merges those of the libraries. docs/privacy.md lists what they add.
beforeAll(() => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: join(__dirname, "../.."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  });
  const { android } = JSON.parse(output)._internal.modResults;
  manifest = android.manifest.manifest;
  application = manifest.application![0]!;
  resources = android;
  gradleProperties = Object.fromEntries(
    android.gradleProperties.map(({ key, value }: Record<string, string>) => [key, value]),
  );
});

function listPermissions({ isRemoved }: { isRemoved: boolean }) {
  return manifest["uses-permission"]!.filter(
    ({ $ }) => ($["tools:node"] === "remove") === isRemoved,
  )
    .map(({ $ }) => $["android:name"]!.replace("android.permission.", ""))
    .sort();
}

function listActivitiesWithAction(tag: "activity" | "activity-alias", action: string) {
  return application[tag]!.filter((activity) =>
    activity["intent-filter"]?.some((filter) =>
      filter.action?.some(({ $ }) => $["android:name"] === action),
    ),
  );
}

test("cloud backup and device transfer are off", () => {
  expect(application.$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

test("cleartext traffic is off", () => {
  expect(application.$["android:usesCleartextTraffic"]).toBe("false");
});

test("it requests exactly the permissions that the app uses", () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    "CAMERA",
    "INTERNET",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "health.READ_ACTIVE_CALORIES_BURNED",
    "health.READ_BODY_TEMPERATURE",
    "health.READ_EXERCISE",
    "health.READ_HEALTH_DATA_HISTORY",
    "health.READ_HEALTH_DATA_IN_BACKGROUND",
    "health.READ_HEART_RATE",
    "health.READ_HEART_RATE_VARIABILITY",
    "health.READ_OXYGEN_SATURATION",
    "health.READ_RESTING_HEART_RATE",
    "health.READ_SKIN_TEMPERATURE",
    "health.READ_SLEEP",
    "health.READ_STEPS",
  ]);
});

test("it removes the permissions that libraries add and the app does not use", () => {
  expect(listPermissions({ isRemoved: true })).toEqual([
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the minimum SDK is the one that Health Connect needs", () => {
  expect(gradleProperties["android.minSdkVersion"]).toBe("26");
});

test("the database may grow to 512 MB", () => {
  expect(gradleProperties.AsyncStorage_db_size_in_MB).toBe("512");
});

test("through Android 13, only the rationale activity receives Health Connect's policy link", () => {
  expect(
    listActivitiesWithAction("activity", "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE"),
  ).toMatchObject([{ $: { "android:name": ".HealthPermissionsRationaleActivity" } }]);
});

test("from Android 14, the permission usage alias leads to the rationale activity", () => {
  expect(
    listActivitiesWithAction("activity-alias", "android.intent.action.VIEW_PERMISSION_USAGE"),
  ).toMatchObject([{ $: { "android:targetActivity": ".HealthPermissionsRationaleActivity" } }]);
});

test("the launcher activity declares the restroom card shortcut", () => {
  const [launcher] = listActivitiesWithAction("activity", "android.intent.action.MAIN");

  expect(launcher!["meta-data"]).toContainEqual({
    $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" },
  });
});

test.each([
  ["colors", COLORS.light],
  ["colorsNight", COLORS.dark],
] as const)("system dialogs take the app's accent from %s", (resourceName, colors) => {
  expect(resources[resourceName].resources.color).toContainEqual({
    $: { name: "colorAccent" },
    _: colors.tones.accent.text,
  });
});

test("the layout is not mirrored on a right-to-left phone", () => {
  expect(resources.strings.resources.string).toContainEqual({
    $: { name: "ExpoLocalization_supportsRTL", translatable: "false" },
    _: "false",
  });
});
