import {
  AndroidConfig,
  withAndroidManifest,
  withStringsXml,
  type ConfigPlugin,
} from "expo/config-plugins";

import { RESTROOM_CARD_COLORS } from "../lib/ui/theme/restroomCardColors";
import { withLinkActivity } from "./withLinkActivity";
import { withMainFiles } from "./withMainFiles";

const METADATA_NAME = "android.app.shortcuts";
const ACTIVITY_CLASS_NAME = "RestroomShortcutActivity";
const LABEL_NAME = "restroom_shortcut_label";

/** A card with a medical cross, inside the safe zone of an adaptive icon. */
const ICON_XML = `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background>
    <color android:color="${RESTROOM_CARD_COLORS.gradientStart}" />
  </background>
  <foreground>
    <vector android:width="108dp" android:height="108dp"
      android:viewportWidth="108" android:viewportHeight="108">
      <path android:fillColor="${RESTROOM_CARD_COLORS.text}" android:fillType="evenOdd"
        android:pathData="M38,39h32a5,5 0 0 1 5,5v20a5,5 0 0 1 -5,5h-32a5,5 0 0 1 -5,-5v-20a5,5 0 0 1 5,-5zM51,45v6h-6v6h6v6h6v-6h6v-6h-6v-6z" />
    </vector>
  </foreground>
</adaptive-icon>
`;

function buildShortcutsXml(packageName: string): string {
  return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut android:shortcutId="restroom-card" android:enabled="true"
    android:icon="@drawable/restroom_shortcut" android:shortcutShortLabel="@string/${LABEL_NAME}">
    <intent android:action="android.intent.action.VIEW"
      android:targetPackage="${packageName}" android:targetClass="${packageName}.${ACTIVITY_CLASS_NAME}" />
  </shortcut>
</shortcuts>
`;
}

const withShortcutFiles: ConfigPlugin = (config) => {
  const packageName = config.android?.package;
  if (!packageName) throw new Error("withRestroomShortcut requires android.package");
  return withMainFiles(config, {
    "res/xml/shortcuts.xml": buildShortcutsXml(packageName),
    "res/drawable-anydpi-v26/restroom_shortcut.xml": ICON_XML,
  });
};

const withShortcutLabel: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Strings.setStringItem(
      [AndroidConfig.Resources.buildResourceItem({ name: LABEL_NAME, value: "Restroom card" })],
      modConfig.modResults,
    );
    return modConfig;
  });

const withShortcutMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    // Expo's type for an activity omits `meta-data`, which Android allows there.
    const activity: AndroidConfig.Manifest.ManifestActivity & {
      "meta-data"?: AndroidConfig.Manifest.ManifestMetaData[];
    } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity["meta-data"] = [
      ...(activity["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== METADATA_NAME),
      { $: { "android:name": METADATA_NAME, "android:resource": "@xml/shortcuts" } },
    ];
    return modConfig;
  });

/**
 * Adds "Restroom card" to the menu that a long press on the app's icon opens. Android clears the
 * task of a shortcut's target, so targeting the main activity would discard an open form.
 */
export const withRestroomShortcut: ConfigPlugin = (config) =>
  withLinkActivity(withShortcutMetadata(withShortcutLabel(withShortcutFiles(config))), {
    className: ACTIVITY_CLASS_NAME,
    url: "ebbline://restroom-card",
  });
