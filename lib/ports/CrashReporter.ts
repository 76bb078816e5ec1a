export type CrashReporter = {
  /** False in a build that sends no reports. */
  isEnabled(): boolean;
  /** Records an unexpected error. Only its type and stack positions leave the phone. */
  reportError(error: unknown): void;
};
