export type ScreenWakeLock = object;
