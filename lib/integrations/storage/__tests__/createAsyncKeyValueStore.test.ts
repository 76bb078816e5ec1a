import { NativeModules } from "react-native";

import type * as Adapter from "../createAsyncKeyValueStore";

type Callback = (error: { message: string } | null, result?: unknown) => void;

const rows = new Map<string, string>();
const unreadableKeys = new Set<string>();

// A double of AsyncStorageModule.java, beneath the library's real JavaScript.
NativeModules.RNCAsyncStorage = {
  multiGet(keys: string[], callback: Callback) {
    if (keys.some((key) => unreadableKeys.has(key))) callback({ message: "Row too big" });
    else
      callback(
        null,
        keys.map((key) => [key, rows.get(key) ?? null]),
      );
  },
  multiSet(entries: [string, string][], callback: Callback) {
    for (const [key, value] of entries) rows.set(key, value);
    callback(null);
  },
  multiRemove(keys: string[], callback: Callback) {
    for (const key of keys) rows.delete(key);
    callback(keys.length === 0 ? { message: "Invalid key" } : null);
  },
  getAllKeys: (callback: Callback) => callback(null, [...rows.keys()]),
};

// The library looks up its native module while it loads.
const store = jest
  .requireActual<typeof Adapter>("../createAsyncKeyValueStore")
  .createAsyncKeyValueStore();

beforeEach(async () => {
  rows.clear();
  unreadableKeys.clear();
  await store.multiSet([
    ["first", "1"],
    ["second", "2"],
  ]);
});

test("a stored value is read back", async () => {
  expect(await store.getItem("second")).toBe("2");
});

test("a missing key reads as null", async () => {
  expect(await store.getItem("third")).toBeNull();
});

test("a removed key is no longer listed", async () => {
  await store.multiRemove(["first"]);
  expect(await store.getAllKeys()).toEqual(["second"]);
});

test("an unreadable row rejects its own read, and not a concurrent one", async () => {
  unreadableKeys.add("first");
  expect(await Promise.allSettled([store.getItem("first"), store.getItem("second")])).toMatchObject(
    [{ status: "rejected" }, { value: "2" }],
  );
});

test.each(["multiSet", "multiRemove"] as const)("%s accepts an empty list", async (methodName) => {
  await expect(store[methodName]([])).resolves.toBeUndefined();
});
