import type { Profile } from "@/lib/contracts/profile";
import { readClock } from "@/lib/data/clock/clockSlice";
import { readReminderSources } from "@/lib/data/reminders/readReminderSources";
import { SerialQueue } from "@/lib/data/storage/SerialQueue";
import type { AppState, AppThunk, ThunkContext } from "@/lib/data/store";
import {
  listReminderChanges,
  type ReminderChange,
} from "@/lib/domain/reminders/listReminderChanges";
import { planReminders } from "@/lib/domain/reminders/planReminders";
import { createTranslate } from "@/lib/i18n/translate";
import type { Notifications } from "@/lib/ports/Notifications";
import { toInstant } from "@/lib/time/zonedTime";

import { buildReminder } from "./buildReminder";
import { configureNotifications } from "./configureNotifications";

type ReconcilerState = {
  queue: SerialQueue;
  /** The run that has not started yet. Every request until its start shares it. */
  queuedRun: Promise<void> | null;
  /** False at each start of the process, because a force stop removes alarms without notice. */
  areAlarmsArmed: boolean;
};

const statesByContext = new WeakMap<ThunkContext, ReconcilerState>();

function getReconcilerState(context: ThunkContext): ReconcilerState {
  const state = statesByContext.get(context) ?? {
    queue: new SerialQueue(),
    queuedRun: null,
    areAlarmsArmed: false,
  };
  statesByContext.set(context, state);
  return state;
}

function selectReadyProfile({ storage }: AppState): Profile | null {
  return storage.status === "ready" ? storage.documents.profile : null;
}

function applyChange(
  notifications: Notifications,
  { operation, reminder }: ReminderChange,
): Promise<void> {
  switch (operation) {
    case "schedule":
      return notifications.schedule(reminder);
    case "cancel":
      return notifications.cancelScheduled(reminder.id);
    case "alert":
      return notifications.display(reminder, { isSilent: false });
    case "update":
      return notifications.display(reminder, { isSilent: true });
    case "dismiss":
      return notifications.dismissDisplayed(reminder.id);
  }
}

function findChanges(areAlarmsArmed: boolean): AppThunk<Promise<ReminderChange[]>> {
  return async (dispatch, getState, { notifications, clock, deviceInfo }) => {
    const scheduled = await notifications.listScheduled();
    const displayed = await notifications.listDisplayed();
    const profile = selectReadyProfile(getState());
    if (!profile) return [];
    const { reminderSettings } = getState().storage.documents;

    // Read after the lists, so that a reminder that has just fired counts as due.
    const clockState = readClock(clock);
    const { sources, isCovered } = await dispatch(readReminderSources(clockState.today));
    const wording = {
      t: createTranslate(profile.role),
      showsNames: reminderSettings.showsMedicationNames,
      uses24HourClock: deviceInfo.getLocale().uses24HourClock,
    };
    return listReminderChanges({
      planned: planReminders(sources, clockState).map((plan) => buildReminder(plan, wording)),
      scheduled: scheduled.filter(({ target }) => isCovered(target)),
      displayed: displayed.filter(({ target }) => isCovered(target)),
      now: toInstant(clockState.now),
      areAlarmsArmed,
    });
  };
}

function runReconciliation(state: ReconcilerState): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications }) => {
    if (getState().storage.status !== "ready") return;
    if (!selectReadyProfile(getState())) return notifications.clearAll();

    if (!state.areAlarmsArmed) await dispatch(configureNotifications());
    const errors: unknown[] = [];
    for (const change of await dispatch(findChanges(state.areAlarmsArmed))) {
      // A deletion or a restore has begun, and its end requests another run.
      if (!selectReadyProfile(getState())) return;
      await applyChange(notifications, change).catch((error: unknown) => errors.push(error));
    }
    // Android lists a request whose alarm it refused, so the next run repeats every request.
    state.areAlarmsArmed = errors.length === 0 && selectReadyProfile(getState()) !== null;
    if (errors.length > 0) throw errors[0];
  };
}

/** Makes Android's reminders match the stored data. Runs never overlap. */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) => {
    const state = getReconcilerState(context);
    state.queuedRun ??= state.queue.enqueue(() => {
      state.queuedRun = null;
      return dispatch(runReconciliation(state));
    });
    return state.queuedRun;
  };
}

/** Schedules every reminder again, since an alarm stays exact or inexact as it was set. */
export function rearmReminders(): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) => {
    const state = getReconcilerState(context);
    return state.queue.enqueue(() => {
      state.areAlarmsArmed = false;
      return dispatch(runReconciliation(state));
    });
  };
}
