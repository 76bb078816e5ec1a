import { useEffect } from "react";

import { refreshClock } from "@/lib/data/clock/refreshClock";
import type { AppRuntime } from "@/lib/features/shell/FeatureTasks";
import { useAppSelector } from "@/lib/features/shell/storeHooks";
import { MINUTE_MS } from "@/lib/time/localDate";

import { runFeatureTasks } from "./startRuntime";

/** Keeps the clock in Redux current, and runs each feature's foreground task. */
export function useForegroundTasks(runtime: AppRuntime): void {
  const isStorageReady = useAppSelector((state) => state.storage.status === "ready");

  useEffect(() => {
    if (!isStorageReady) return;
    const { store, services } = runtime;
    const runTasks = (): void => void runFeatureTasks(runtime, "runOnForeground");
    runTasks();
    services.lifecycle
      .schedulePeriodicTask()
      .catch((error: unknown) => services.crashReporter.reportError(error));
    const removeListener = services.lifecycle.addForegroundListener(runTasks);
    const timer = setInterval(() => void store.dispatch(refreshClock()), MINUTE_MS);
    return () => {
      removeListener();
      clearInterval(timer);
    };
  }, [runtime, isStorageReady]);
}
