import type { MediaStore } from "@/lib/ports/MediaStore";

export function createPreviewMediaStore(): MediaStore {
  return {};
}
