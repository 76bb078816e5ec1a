import type { ConfigPlugin } from "expo/config-plugins";

export const withDataExtractionRules: ConfigPlugin = (config) => config;
