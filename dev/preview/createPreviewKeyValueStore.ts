import { createStore, delMany, get, keys, setMany } from "idb-keyval";

import type { KeyValueStore } from "@/lib/ports/KeyValueStore";

/** IndexedDB, because AsyncStorage in a browser is `localStorage`, which ten years overflow. */
export function createPreviewKeyValueStore(): KeyValueStore {
  const store = createStore("ebbline-storage", "items");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    getAllKeys: () => keys<string>(store),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}
