import type { FileSharing } from "@/lib/ports/FileSharing";

export function createPreviewFileSharing(): FileSharing {
  return {};
}
