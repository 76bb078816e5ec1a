import type { ConfigPlugin } from "expo/config-plugins";

export const withHealthConnectAccess: ConfigPlugin = (config) => config;
