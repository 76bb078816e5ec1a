import type {
  Reminder,
  ReminderAction,
  ReminderChannel,
  ReminderTarget,
} from "@/lib/contracts/reminder";

/** `requestable` means that Android would still show its permission prompt. */
export type NotificationAccess = "granted" | "requestable" | "blocked" | "channelBlocked";

/**
 * The initial state of Android's "Alarms & reminders" setting: `absent` before Android 12,
 * `allowed` on 12 and 13, and `denied` from 14. The current state cannot be read.
 */
export type ExactAlarmDefault = "absent" | "allowed" | "denied";

export type NotificationLabels = {
  channels: Record<ReminderChannel, string>;
  actions: Record<ReminderAction, string>;
};

export type ReminderResponse = { reminder: Reminder; action: ReminderAction };

export type Notifications = {
  /** Creates the channels and action buttons. Repeating the call is harmless. */
  configure(labels: NotificationLabels): Promise<void>;

  getAccess(channel: ReminderChannel): Promise<NotificationAccess>;
  /** Shows Android's permission prompt, and resolves when the user has answered it. */
  requestPermission(): Promise<void>;
  /** Opens this app's notification settings, and resolves when the user has returned. */
  openNotificationSettings(): Promise<void>;
  getExactAlarmDefault(): ExactAlarmDefault;
  /** Resolves when the user has returned, to whether exact alarms are allowed. */
  openExactAlarmSettings(): Promise<boolean>;

  /** The stored requests. After a force stop they are still listed, but have no alarm. */
  listScheduled(): Promise<Reminder[]>;
  listDisplayed(): Promise<Reminder[]>;
  /** A `triggerAt` in the past shows nothing, and removes the request with the same `id`. */
  schedule(reminder: Reminder): Promise<void>;
  /** Shows `reminder` now, whatever its `triggerAt`. */
  display(reminder: Reminder, options: { isSilent: boolean }): Promise<void>;
  cancelScheduled(id: string): Promise<void>;
  dismissDisplayed(id: string): Promise<void>;
  /** Removes every scheduled and displayed reminder, and any response that is not yet delivered. */
  clearAll(): Promise<void>;

  /**
   * Sets the handler of the action buttons. Call it while the bundle loads. One tap can reach it up
   * to three times, and with no screen mounted the process lives only until it settles.
   */
  setActionHandler(handler: (response: ReminderResponse) => Promise<void>): void;
  /**
   * Reports each tap on the body of a reminder, starting with one that happened while there was no
   * listener. Returns the unsubscribe function.
   */
  addOpenListener(listener: (target: ReminderTarget) => void): () => void;
};
