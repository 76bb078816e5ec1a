import { createStore, del, get, keys, set, type UseStore } from "idb-keyval";

let store: UseStore | undefined;

/** Opened on first use, because a phone also loads this module and has no IndexedDB. */
function getStore(): UseStore {
  store ??= createStore("ebbline-files", "files");
  return store;
}

/** The preview's document directory, keyed by relative path. */
export const previewFiles = {
  readFile: (path: string): Promise<Blob | undefined> => get<Blob>(path, getStore()),
  writeFile: (path: string, content: Blob): Promise<void> => set(path, content, getStore()),
  removeFile: (path: string): Promise<void> => del(path, getStore()),
  listPaths: (): Promise<string[]> => keys<string>(getStore()),
};
