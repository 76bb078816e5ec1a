import type { StorageSeed } from "@/dev/samples/seedStorage";
import type { Appointment } from "@/lib/contracts/records";
import type { ReminderAction } from "@/lib/contracts/reminder";
import { readStoredPartition } from "@/lib/data/storage/storedValues";
import { hydrateStorage } from "@/lib/data/storage/loadStorage";
import { createAppStore } from "@/lib/data/store";
import { reconcileReminders } from "@/lib/features/reminders/reconcileReminders";
import { reminderTasks } from "@/lib/features/reminders/reminderTasks";
import { toLocalDateTime } from "@/lib/time/zonedTime";

import type { FakeServices } from "./createFakeServices";
import { createSeededServices } from "./startStore";

export const CHECK_IN_AT_20 = { showsMedicationNames: false, checkInReminderTime: "20:00" };

export const REMINDED_APPOINTMENT: Appointment = {
  id: "visit",
  date: "2027-01-20",
  time: "14:30",
  clinicianRole: "IBD nurse",
  notes: "",
  questions: ["Can the dose be lowered?"],
  photoPaths: [],
  hasReminder: true,
};

/** What Android starts for an action when the app was killed: handlers, and no screen. */
export function startHeadlessStore(services: FakeServices) {
  const store = createAppStore(services);
  const hydration = store.dispatch(hydrateStorage());
  reminderTasks.registerHandlers?.({ services, store, hydration });
  return { store, hydration };
}

/** Starts the app on `services`, and waits for its first reconciliation. */
export async function startReconciledStore(services: FakeServices) {
  const { store, hydration } = startHeadlessStore(services);
  await hydration;
  await store.dispatch(reconcileReminders());
  return store;
}

export async function startReminders(seed: StorageSeed) {
  const services = await createSeededServices(seed);
  const store = await startReconciledStore(services);
  return { services, store, clock: services.clock, notifications: services.notifications };
}

/** Waits for a reconciliation that a change of the store has started. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function pressLatestAction({ notifications }: FakeServices, action: ReminderAction) {
  return notifications.pressAction(notifications.getLatestNotification(), action);
}

export function readJanuaryDoseEvents({ keyValueStore }: FakeServices) {
  return readStoredPartition(keyValueStore, "doseEvents", "2027-01");
}

function formatLocally(instant: string, { clock }: FakeServices) {
  const { date, time } = toLocalDateTime(Date.parse(instant), clock.timeZone);
  return `${date} ${time}`;
}

/** The local date and time of each scheduled reminder, earliest first. */
export async function listScheduledTimes(services: FakeServices) {
  const reminders = await services.notifications.listScheduled();
  return reminders.map(({ triggerAt }) => formatLocally(triggerAt, services));
}

/** The local date and time of each notification that has made a sound so far. */
export function listAlertTimes(services: FakeServices) {
  services.notifications.deliverDueReminders();
  return services.notifications.alerts.map(({ displayedAt }) =>
    formatLocally(displayedAt, services),
  );
}
