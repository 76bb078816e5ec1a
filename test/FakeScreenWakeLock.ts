import type { ScreenWakeLock } from "@/lib/ports/ScreenWakeLock";

export class FakeScreenWakeLock implements ScreenWakeLock {}
