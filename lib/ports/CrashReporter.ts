export type CrashReporter = {
  /** Records an unexpected error. Only its type and stack frames leave the phone. */
  reportError(error: unknown): void;
};
