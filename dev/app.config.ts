import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import appConfig from "../app.config";

const config: ExpoConfig = { ...appConfig, platforms: ["android", "web"] };

export default config;
