import type { ConfigPlugin } from "expo/config-plugins";

export const withRestroomShortcut: ConfigPlugin = (config) => config;
