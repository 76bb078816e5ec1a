import { refreshClock } from "@/lib/data/clock/refreshClock";
import { hydrateStorage, loadStartupMonths } from "@/lib/data/storage/loadStorage";
import { createAppStore } from "@/lib/data/store";
import { billingTasks } from "@/lib/features/billing/billingTasks";
import { clinicTasks } from "@/lib/features/clinic/clinicTasks";
import { privacyTasks } from "@/lib/features/privacy/privacyTasks";
import { reminderTasks } from "@/lib/features/reminders/reminderTasks";
import type { AppRuntime, FeatureTasks } from "@/lib/features/shell/FeatureTasks";
import { wearableTasks } from "@/lib/features/wearables/wearableTasks";
import type { AppServices } from "@/lib/ports/AppServices";
import { MINUTE_MS } from "@/lib/time/localDate";
import { withTimeout } from "@/lib/time/withTimeout";

const FEATURE_TASKS: FeatureTasks[] = [
  reminderTasks,
  wearableTasks,
  billingTasks,
  clinicTasks,
  privacyTasks,
];

/** Android schedules the next periodic run only after this one settles, and allows ten minutes. */
const PERIODIC_TASK_TIMEOUT_MS = 8 * MINUTE_MS;

export async function runFeatureTasks(
  { store, services, hydration }: AppRuntime,
  trigger: "runOnForeground" | "runPeriodically",
): Promise<void> {
  await hydration;
  await store.dispatch(refreshClock());
  if (store.getState().storage.status !== "ready") return;
  await store.dispatch(loadStartupMonths());
  const thunks = FEATURE_TASKS.flatMap((tasks) => tasks[trigger]?.() ?? []);
  for (const result of await Promise.allSettled(thunks.map((thunk) => store.dispatch(thunk)))) {
    if (result.status === "rejected") services.crashReporter.reportError(result.reason);
  }
}

export function startRuntime(services: AppServices): AppRuntime {
  const store = createAppStore(services);
  const runtime = { services, store, hydration: store.dispatch(hydrateStorage()) };
  for (const tasks of FEATURE_TASKS) tasks.registerHandlers?.(runtime);
  services.lifecycle.definePeriodicTask(() =>
    withTimeout(runFeatureTasks(runtime, "runPeriodically"), PERIODIC_TASK_TIMEOUT_MS),
  );
  return runtime;
}
