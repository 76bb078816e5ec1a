import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "@/lib/ports/KeyValueStore";

export function createAsyncKeyValueStore(): KeyValueStore {
  return {
    // `getItem` is its own native call. In a `multiGet`, one unreadable row would fail every key.
    getItem: (key) => AsyncStorage.getItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
    // AsyncStorage throws on an empty list.
    async multiSet(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async multiRemove(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
