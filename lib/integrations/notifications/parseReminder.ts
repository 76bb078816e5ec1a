import type { NotificationRequest } from "expo-notifications";

import { reminderSchema, type Reminder } from "@/lib/contracts/reminder";

/** The background task gets `data` as JSON text in `dataString`, which the SDK's type omits. */
function readData(content: NotificationRequest["content"] & { dataString?: string }): unknown {
  return content.data ?? JSON.parse(content.dataString ?? "null");
}

/** Null for a notification that is not a reminder, such as Android's group summary. */
export function parseReminder({ identifier, content }: NotificationRequest): Reminder | null {
  const fields = { id: identifier, title: content.title, body: content.body };
  return reminderSchema.safeParse(Object.assign(fields, readData(content))).data ?? null;
}

export function parseReminders(requests: NotificationRequest[]): Reminder[] {
  return requests.flatMap((request) => parseReminder(request) ?? []);
}
