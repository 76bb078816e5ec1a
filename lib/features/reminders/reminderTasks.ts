import { watchReminderSources } from "@/lib/data/reminders/watchReminderSources";
import type { AppRuntime, FeatureTasks } from "@/lib/features/shell/FeatureTasks";

import { handleReminderAction } from "./handleReminderAction";
import { reconcileReminders } from "./reconcileReminders";

function registerHandlers({ services, store, hydration }: AppRuntime): void {
  const reportError = (error: unknown): void => services.crashReporter.reportError(error);

  services.notifications.setActionHandler((response) =>
    hydration.then(() => store.dispatch(handleReminderAction(response))).catch(reportError),
  );

  // Startup itself is no change: its reconciliation waits for the first screen.
  void hydration.then(() =>
    watchReminderSources(store, () => void store.dispatch(reconcileReminders()).catch(reportError)),
  );
}

export const reminderTasks: FeatureTasks = {
  registerHandlers,
  runOnForeground: reconcileReminders,
  runPeriodically: reconcileReminders,
};
