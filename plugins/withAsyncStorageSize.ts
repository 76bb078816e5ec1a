import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

/** The default is 6 MB, which ten years of daily records exceed. */
const DATABASE_SIZE_MB = 512;

export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
