import type { AppState } from "@/lib/data/store";
import { syncClinic } from "@/lib/data/sync/syncClinic";
import { watchStore } from "@/lib/data/watchStore";
import type { AppRuntime, FeatureTasks } from "@/lib/features/shell/FeatureTasks";

/** The clock changes each minute in the foreground, which is what ends a backoff. */
function selectSyncInputs({ storage, clock }: AppState): unknown[] {
  const { clinicLink, syncQueue, medications } = storage.documents;
  return [clinicLink, syncQueue, medications, clock.now];
}

function registerHandlers({ store, services }: AppRuntime): void {
  function startSync(ignoresBackoff: boolean): void {
    if (!store.getState().storage.documents.clinicLink) return;
    store
      .dispatch(syncClinic({ ignoresBackoff }))
      .catch((error: unknown) => services.crashReporter.reportError(error));
  }

  watchStore(store, selectSyncInputs, () => startSync(false));
  services.connectivity.addChangeListener((isOnline) => {
    if (isOnline) startSync(true);
  });
}

export const clinicTasks: FeatureTasks = {
  registerHandlers,
  runOnForeground: () => syncClinic({ ignoresBackoff: true }),
  runPeriodically: () => syncClinic({ ignoresBackoff: true }),
};
