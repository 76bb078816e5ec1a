import type { ScreenWakeLock } from "@/lib/ports/ScreenWakeLock";

export class FakeScreenWakeLock implements ScreenWakeLock {
  isHeld = false;

  acquire(): () => void {
    this.isHeld = true;
    return () => {
      this.isHeld = false;
    };
  }
}
