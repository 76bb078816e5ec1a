import { mkdir } from "node:fs/promises";
import { join } from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const EXCLUSIONS = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };

/**
 * From Android 12, `allowBackup="false"` no longer stops a device-to-device transfer, which would
 * copy the health data and the Firebase credential. These rules exclude everything from both.
 */
export const withDataExtractionRules: ConfigPlugin = (config) => {
  const configWithAttribute = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
  return withDangerousMod(configWithAttribute, [
    "android",
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      await XML.writeXMLAsync({
        path: join(directory, `${RESOURCE_NAME}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": EXCLUSIONS, "device-transfer": EXCLUSIONS },
        },
      });
      return modConfig;
    },
  ]);
};
