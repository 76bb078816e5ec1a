import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

/** Writes each text to its path, which is relative to `android/app/src/main`. */
export const withMainFiles: ConfigPlugin<Record<string, string>> = (config, textsByPath) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      for (const [relativePath, text] of Object.entries(textsByPath)) {
        const path = join(modConfig.modRequest.platformProjectRoot, "app/src/main", relativePath);
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, text);
      }
      return modConfig;
    },
  ]);
