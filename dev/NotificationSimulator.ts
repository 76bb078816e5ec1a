import {
  REMINDER_PRESENTATION,
  type Reminder,
  type ReminderAction,
  type ReminderChannel,
  type ReminderTarget,
} from "@/lib/contracts/reminder";
import type { Clock } from "@/lib/ports/Clock";
import type {
  ExactAlarmDefault,
  NotificationAccess,
  NotificationLabels,
  Notifications,
  ReminderResponse,
} from "@/lib/ports/Notifications";
import { compareChronologically } from "@/lib/time/localDate";
import { toInstant, type Instant } from "@/lib/time/zonedTime";

import { createObservable } from "./createObservable";

export type DisplayedReminder = { reminder: Reminder; displayedAt: Instant };

/**
 * Android's alarms and notification drawer in memory, for the preview and for tests. A subclass
 * supplies the permission prompt and the system settings.
 */
export abstract class NotificationSimulator implements Notifications {
  labels: NotificationLabels | null = null;
  /** Oldest first. */
  readonly drawer = createObservable<DisplayedReminder[]>([]);
  protected readonly requests = new Map<string, Reminder>();
  private actionHandler: ((response: ReminderResponse) => Promise<void>) | null = null;
  private openListener: ((target: ReminderTarget) => void) | null = null;
  private undeliveredTarget: ReminderTarget | null = null;

  constructor(protected readonly clock: Clock) {}

  protected abstract readAccess(channel: ReminderChannel): NotificationAccess;
  abstract requestPermission(): Promise<void>;
  abstract openNotificationSettings(): Promise<void>;
  abstract getExactAlarmDefault(): ExactAlarmDefault;
  abstract openExactAlarmSettings(): Promise<boolean>;

  async configure(labels: NotificationLabels): Promise<void> {
    this.labels = labels;
  }

  async getAccess(channel: ReminderChannel): Promise<NotificationAccess> {
    return this.readAccess(channel);
  }

  async listScheduled(): Promise<Reminder[]> {
    this.deliverDueReminders();
    return this.listRequests();
  }

  async listDisplayed(): Promise<Reminder[]> {
    this.deliverDueReminders();
    return this.drawer.getValue().map(({ reminder }) => reminder);
  }

  async schedule(reminder: Reminder): Promise<void> {
    if (reminder.triggerAt < toInstant(this.clock.getNow())) this.requests.delete(reminder.id);
    else this.requests.set(reminder.id, reminder);
  }

  async display(reminder: Reminder, { isSilent }: { isSilent: boolean }): Promise<void> {
    this.postNotification({ reminder, displayedAt: toInstant(this.clock.getNow()) }, isSilent);
  }

  async cancelScheduled(id: string): Promise<void> {
    this.requests.delete(id);
  }

  async dismissDisplayed(id: string): Promise<void> {
    this.swipeAway(id);
  }

  async clearAll(): Promise<void> {
    this.requests.clear();
    this.drawer.setValue([]);
    this.undeliveredTarget = null;
  }

  setActionHandler(handler: (response: ReminderResponse) => Promise<void>): void {
    this.actionHandler = handler;
  }

  addOpenListener(listener: (target: ReminderTarget) => void): () => void {
    this.openListener = listener;
    if (this.undeliveredTarget) listener(this.undeliveredTarget);
    this.undeliveredTarget = null;
    return () => {
      if (this.openListener === listener) this.openListener = null;
    };
  }

  /** Fires each alarm that the clock has reached. */
  deliverDueReminders(): void {
    const now = toInstant(this.clock.getNow());
    for (const reminder of this.listRequests()) {
      if (reminder.triggerAt > now || !this.hasAlarm(reminder.id)) continue;
      this.requests.delete(reminder.id);
      this.postNotification({ reminder, displayedAt: reminder.triggerAt }, false);
    }
  }

  /** As on Android, the notification stays until the app dismisses it. */
  async pressAction({ reminder }: DisplayedReminder, action: ReminderAction): Promise<void> {
    await this.actionHandler?.({ reminder, action });
  }

  pressBody({ reminder }: DisplayedReminder): void {
    this.swipeAway(reminder.id);
    if (this.openListener) this.openListener(reminder.target);
    else this.undeliveredTarget = reminder.target;
  }

  swipeAway(id: string): void {
    this.drawer.setValue(this.drawer.getValue().filter(({ reminder }) => reminder.id !== id));
  }

  protected hasAlarm(id: string): boolean {
    return this.requests.has(id);
  }

  /** Returns whether the notification made a sound. */
  protected postNotification(notification: DisplayedReminder, isSilent: boolean): boolean {
    const { id, target } = notification.reminder;
    if (this.readAccess(REMINDER_PRESENTATION[target.kind].channel) !== "granted") return false;
    this.swipeAway(id);
    this.drawer.setValue([...this.drawer.getValue(), notification]);
    return !isSilent;
  }

  private listRequests(): Reminder[] {
    return [...this.requests.values()].sort((first, second) =>
      compareChronologically(first.triggerAt, second.triggerAt),
    );
  }
}
