import type { FileSharing } from "@/lib/ports/FileSharing";

export function createExpoFileSharing(): FileSharing {
  return {};
}
