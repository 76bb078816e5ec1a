import type { AppStore, AppThunk } from "@/lib/data/store";
import type { AppServices } from "@/lib/ports/AppServices";

/** What exists outside React, also when the system starts the app with no screen. */
export type AppRuntime = {
  services: AppServices;
  store: AppStore;
  /** Resolves when startup has read storage. Await it before any read of the store. */
  hydration: Promise<void>;
};

/** The work of one feature that no screen starts. A task that rejects is reported, not retried. */
export type FeatureTasks = {
  /** Runs once while the bundle loads, before hydration. It defines handlers and subscriptions. */
  registerHandlers?: (runtime: AppRuntime) => void;
  /**
   * Runs after the first screen has rendered, on each return to the foreground, and after storage
   * was replaced. Storage is ready, but there may be no profile.
   */
  runOnForeground?: () => AppThunk<Promise<unknown>>;
  /** Runs about every six hours, with or without a screen, under the same conditions. */
  runPeriodically?: () => AppThunk<Promise<unknown>>;
};
