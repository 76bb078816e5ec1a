import type { AppState, AppStore } from "../store";
import { watchStore } from "../watchStore";

function selectWatchedValues({ storage, clock }: AppState): unknown[] {
  const { profile, medications, appointments, reminderSettings } = storage.documents;
  return [
    storage.status,
    profile?.role,
    medications,
    appointments,
    reminderSettings,
    storage.collections.doseEvents,
    storage.collections.checkIns,
    clock.timeZone,
    clock.today,
  ];
}

/** Calls `listener` after each change of the store that can change a reminder. */
export function watchReminderSources(store: AppStore, listener: () => void): void {
  watchStore(store, selectWatchedValues, listener);
}
