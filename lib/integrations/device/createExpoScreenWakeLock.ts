import type { ScreenWakeLock } from "@/lib/ports/ScreenWakeLock";

export function createExpoScreenWakeLock(): ScreenWakeLock {
  return {};
}
