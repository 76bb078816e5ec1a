import type { DoseEvent } from "@/lib/contracts/medication";
import type { ReminderTarget } from "@/lib/contracts/reminder";
import { listDoseRanges } from "@/lib/domain/reminders/planDoseReminders";
import type { ReminderSources } from "@/lib/domain/reminders/planReminders";
import { getMonthKey, listMonths, type LocalDate, type MonthKey } from "@/lib/time/localDate";

import {
  type CollectionName,
  type CollectionRecords,
  type DocumentName,
} from "../storage/registry";
import { isDocumentUnreadable } from "../storage/storageSelectors";
import { readStoredPartition } from "../storage/storedValues";
import type { AppThunk } from "../store";

type ReadResult = {
  sources: ReminderSources;
  /** False for a reminder that the sources say nothing about, which must be left as it is. */
  isCovered: (target: ReminderTarget) => boolean;
};

/**
 * Null when the partition is unreadable. A month that Redux lacks, such as a later one with a dose
 * taken early, is not loaded into it, so that planning reminders renders nothing.
 */
function readMonth<Name extends CollectionName>(
  name: Name,
  month: MonthKey,
): AppThunk<Promise<readonly CollectionRecords[Name][] | null>> {
  return async (_dispatch, getState, { keyValueStore }) =>
    getState().storage.collections[name][month] ??
    readStoredPartition(keyValueStore, name, month).catch(() => null);
}

/** An unreadable month counts as having no records: an extra reminder is safer than none. */
export function readReminderSources(today: LocalDate): AppThunk<Promise<ReadResult>> {
  return async (dispatch, getState) => {
    const { storage } = getState();
    const { medications, appointments, reminderSettings } = storage.documents;
    const isReadable = (name: DocumentName): boolean => !isDocumentUnreadable(storage, name);

    const doseRanges = medications.flatMap((medication) => listDoseRanges(medication, today));
    const doseEvents: DoseEvent[] = [];
    const unreadableMonths: MonthKey[] = [];
    for (const month of new Set(doseRanges.flatMap(listMonths))) {
      const events = await dispatch(readMonth("doseEvents", month));
      if (events) doseEvents.push(...events);
      else unreadableMonths.push(month);
    }
    const checkIns = await dispatch(readMonth("checkIns", getMonthKey(today)));

    function isCovered(target: ReminderTarget): boolean {
      switch (target.kind) {
        case "dose": {
          const isSnoozeUnreadable =
            target.isSnoozed && unreadableMonths.includes(getMonthKey(target.date));
          return isReadable("medications") && !isSnoozeUnreadable;
        }
        case "windowEnd":
          return isReadable("medications");
        case "checkIn":
          return isReadable("reminderSettings");
        case "appointment":
          return isReadable("appointments");
        case "saveFailure":
        case "test":
          return false;
      }
    }

    const { checkInReminderTime } = reminderSettings;
    const hasCheckInToday = checkIns?.some(({ date }) => date === today) ?? false;
    return {
      sources: { medications, doseEvents, appointments, checkInReminderTime, hasCheckInToday },
      isCovered,
    };
  };
}
