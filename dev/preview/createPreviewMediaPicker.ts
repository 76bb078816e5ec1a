import type { MediaPicker } from "@/lib/ports/MediaPicker";

export function createPreviewMediaPicker(): MediaPicker {
  return {};
}
