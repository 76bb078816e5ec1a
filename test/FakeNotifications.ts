import { NotificationSimulator, type DisplayedReminder } from "@/dev/NotificationSimulator";
import type { Reminder, ReminderChannel } from "@/lib/contracts/reminder";
import type { ExactAlarmDefault, NotificationAccess } from "@/lib/ports/Notifications";

/** Reminders are delivered when a list is read after the clock has reached them. */
export class FakeNotifications extends NotificationSimulator {
  permission: Exclude<NotificationAccess, "channelBlocked"> = "granted";
  /** What `permission` becomes when the user answers the prompt. */
  promptAnswer: typeof this.permission = "granted";
  blockedChannels: ReminderChannel[] = [];
  exactAlarmDefault: ExactAlarmDefault = "allowed";
  allowsExactAlarms = true;
  promptCount = 0;
  settingsOpenCount = 0;
  /** Every notification that made a sound, oldest first. */
  readonly alerts: DisplayedReminder[] = [];
  /** Every call that changed a scheduled or displayed reminder, such as `schedule <id>`. */
  readonly changeLog: string[] = [];
  /** Runs before each `schedule`. Throw in it to fail the call, or await in it to delay the call. */
  beforeSchedule: (reminder: Reminder) => Promise<void> | void = () => undefined;
  private readonly idsWithoutAlarm = new Set<string>();

  async requestPermission(): Promise<void> {
    this.promptCount += 1;
    this.permission = this.promptAnswer;
  }

  async openNotificationSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  getExactAlarmDefault(): ExactAlarmDefault {
    return this.exactAlarmDefault;
  }

  async openExactAlarmSettings(): Promise<boolean> {
    return this.allowsExactAlarms;
  }

  override async schedule(reminder: Reminder): Promise<void> {
    await this.beforeSchedule(reminder);
    this.changeLog.push(`schedule ${reminder.id}`);
    this.idsWithoutAlarm.delete(reminder.id);
    await super.schedule(reminder);
  }

  override async display(reminder: Reminder, options: { isSilent: boolean }): Promise<void> {
    this.changeLog.push(`display ${reminder.id}`);
    await super.display(reminder, options);
  }

  override async cancelScheduled(id: string): Promise<void> {
    this.changeLog.push(`cancel ${id}`);
    await super.cancelScheduled(id);
  }

  override async dismissDisplayed(id: string): Promise<void> {
    this.changeLog.push(`dismiss ${id}`);
    await super.dismissDisplayed(id);
  }

  /** What a force stop does: the requests stay stored, and none fires until it is scheduled again. */
  dropAlarms(): void {
    for (const id of this.requests.keys()) this.idsWithoutAlarm.add(id);
  }

  /** The newest notification in the drawer. */
  getLatestNotification(): DisplayedReminder {
    this.deliverDueReminders();
    const notification = this.drawer.getValue().at(-1);
    if (!notification) throw new Error("Expected a displayed reminder, but the drawer is empty");
    return notification;
  }

  protected readAccess(channel: ReminderChannel): NotificationAccess {
    if (this.permission !== "granted") return this.permission;
    return this.blockedChannels.includes(channel) ? "channelBlocked" : "granted";
  }

  protected override hasAlarm(id: string): boolean {
    return !this.idsWithoutAlarm.has(id);
  }

  protected override postNotification(notification: DisplayedReminder, isSilent: boolean): boolean {
    const hasAlerted = super.postNotification(notification, isSilent);
    if (hasAlerted) this.alerts.push(notification);
    return hasAlerted;
  }
}
