import type { MediaStore } from "@/lib/ports/MediaStore";

export function createFileMediaStore(): MediaStore {
  return {};
}
