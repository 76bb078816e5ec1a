import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from "expo/config-plugins";

import { withMainFiles } from "./withMainFiles";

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
  return withMainFiles(configWithAttribute, {
    [`res/xml/${RESOURCE_NAME}.xml`]: XML.format({
      "data-extraction-rules": { "cloud-backup": EXCLUSIONS, "device-transfer": EXCLUSIONS },
    }),
  });
};
