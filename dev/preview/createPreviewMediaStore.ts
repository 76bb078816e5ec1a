import type { MediaStore } from "@/lib/ports/MediaStore";

import { createDevSetting } from "../createObservable";
import { previewFiles } from "./previewFiles";

export const isMediaSaveFailing = createDevSetting("isMediaSaveFailing", false);

export function createPreviewMediaStore(): MediaStore {
  return {
    async save(uri) {
      if (isMediaSaveFailing.getValue()) throw new Error("Save failed: isMediaSaveFailing=true");
      const content = await (await fetch(uri)).blob();
      const extension = content.type === "image/jpeg" ? "jpg" : content.type.split("/")[1];
      const path = `media/${crypto.randomUUID()}.${extension}`;
      await previewFiles.writeFile(path, content);
      return path;
    },
    async read(path) {
      const content = await previewFiles.readFile(path);
      if (!content) throw new Error(`File does not exist: path=${path}`);
      return new Uint8Array(await content.arrayBuffer());
    },
    remove: previewFiles.removeFile,
    async getUri(path) {
      const content = await previewFiles.readFile(path);
      return content ? URL.createObjectURL(content) : null;
    },
  };
}
