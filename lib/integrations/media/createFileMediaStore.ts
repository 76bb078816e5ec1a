import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

import type { MediaStore } from "@/lib/ports/MediaStore";

import { copyFile, deleteIfPresent } from "./fileOperations";

export function createFileMediaStore(): MediaStore {
  const getFile = (path: string): File => new File(Paths.document, path);
  return {
    async save(uri) {
      const source = new File(uri);
      const path = `media/${randomUUID()}${source.extension}`;
      await copyFile(source, getFile(path));
      return path;
    },
    read: async (path) => getFile(path).bytes(),
    remove: async (path) => deleteIfPresent(getFile(path)),
    async getUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
  };
}
