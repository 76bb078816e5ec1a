import type { AppState, AppStore } from "../store";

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
  let previousValues = selectWatchedValues(store.getState());
  store.subscribe(() => {
    const values = selectWatchedValues(store.getState());
    if (values.every((value, index) => value === previousValues[index])) return;
    previousValues = values;
    listener();
  });
}
