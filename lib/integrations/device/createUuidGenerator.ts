import { getRandomValues } from "expo-crypto";
import { v4 as createUuid } from "uuid";

import type { IdGenerator } from "@/lib/ports/IdGenerator";

export function createUuidGenerator(): IdGenerator {
  // Hermes has no `crypto` global, so uuid cannot find random bytes by itself.
  return { createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }) };
}
