import type { Reminder } from "@/lib/contracts/reminder";
import type { Instant } from "@/lib/time/zonedTime";

export type ReminderChange = {
  /** `alert` displays the reminder with a sound, and `update` replaces a displayed one silently. */
  operation: "schedule" | "cancel" | "alert" | "update" | "dismiss";
  reminder: Reminder;
};

type Comparison = {
  planned: readonly Reminder[];
  scheduled: readonly Reminder[];
  displayed: readonly Reminder[];
  now: Instant;
  /** False when the stored requests may have lost their alarms, as after a force stop. */
  areAlarmsArmed: boolean;
};

function serializeContent({ title, body, target }: Reminder): string {
  return JSON.stringify([title, body, target.kind === "dose" && target.medicationIds]);
}

function hasSameContent(first: Reminder, second: Reminder): boolean {
  return serializeContent(first) === serializeContent(second);
}

function indexById(reminders: readonly Reminder[]): Map<string, Reminder> {
  return new Map(reminders.map((reminder) => [reminder.id, reminder]));
}

function listChangesForPlanned(
  reminder: Reminder,
  scheduled: Reminder | undefined,
  displayed: Reminder | undefined,
  { now, areAlarmsArmed }: Comparison,
): ReminderChange["operation"][] {
  const isScheduledAsPlanned =
    areAlarmsArmed &&
    scheduled?.triggerAt === reminder.triggerAt &&
    hasSameContent(scheduled, reminder);

  if (reminder.triggerAt > now) {
    const operations: ReminderChange["operation"][] = isScheduledAsPlanned ? [] : ["schedule"];
    return displayed ? ["dismiss", ...operations] : operations;
  }
  // A due reminder that is still scheduled was never shown. An inexact alarm will still show it,
  // but a changed one cannot be scheduled in the past.
  if (scheduled) return isScheduledAsPlanned ? [] : ["cancel", "alert"];
  // A due reminder in neither list was swiped away, or was due before it was first planned.
  return displayed && !hasSameContent(displayed, reminder) ? ["update"] : [];
}

/** The changes that make Android match `planned`. Removals come first, to free their alarms. */
export function listReminderChanges(comparison: Comparison): ReminderChange[] {
  const { planned, scheduled, displayed } = comparison;
  const plannedById = indexById(planned);
  const scheduledById = indexById(scheduled);
  const displayedById = indexById(displayed);
  const isObsolete = ({ id }: Reminder): boolean => !plannedById.has(id);

  return [
    ...displayed
      .filter(isObsolete)
      .map((reminder) => ({ operation: "dismiss" as const, reminder })),
    ...scheduled.filter(isObsolete).map((reminder) => ({ operation: "cancel" as const, reminder })),
    ...planned.flatMap((reminder) =>
      listChangesForPlanned(
        reminder,
        scheduledById.get(reminder.id),
        displayedById.get(reminder.id),
        comparison,
      ).map((operation) => ({ operation, reminder })),
    ),
  ];
}
