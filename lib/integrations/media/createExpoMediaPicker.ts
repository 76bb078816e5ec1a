import type { MediaPicker } from "@/lib/ports/MediaPicker";

export function createExpoMediaPicker(): MediaPicker {
  return {};
}
