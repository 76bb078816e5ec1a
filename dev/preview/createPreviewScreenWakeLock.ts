import type { ScreenWakeLock } from "@/lib/ports/ScreenWakeLock";

export function createPreviewScreenWakeLock(): ScreenWakeLock {
  return {};
}
