export type AppLifecycle = {
  /** Reports each return to the foreground. Returns the unsubscribe function. */
  addForegroundListener(listener: () => void): () => void;
  /** Sets the task that the system runs about every six hours. Call it while the bundle loads. */
  definePeriodicTask(task: () => Promise<void>): void;
  /** Asks the system to run the periodic task. Repeating the call is harmless. */
  schedulePeriodicTask(): Promise<void>;
  hideSplashScreen(): void;
};
