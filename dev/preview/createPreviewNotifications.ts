import type { ExactAlarmDefault, NotificationAccess } from "@/lib/ports/Notifications";

import { createDevSetting } from "../createObservable";
import { devClock } from "../devClock";
import { simulateForeground } from "../devSettings";
import { NotificationSimulator } from "../NotificationSimulator";
import { createPreviewDialogs } from "./createPreviewDialogs";

export const notificationAccess = createDevSetting<NotificationAccess>(
  "notificationAccess",
  "granted",
);
export const exactAlarmDefault = createDevSetting<ExactAlarmDefault>("exactAlarms", "allowed");

async function askToAllow(title: string, message: string): Promise<boolean> {
  const answer = await createPreviewDialogs().chooseAction({
    title,
    message,
    cancelLabel: "Don’t allow",
    actions: [{ id: "allow", label: "Allow" }],
  });
  return answer === "allow";
}

async function askForAccess(message: string): Promise<void> {
  const isAllowed = await askToAllow("Allow Ebbline to send you notifications?", message);
  notificationAccess.setValue(isAllowed ? "granted" : "blocked");
  simulateForeground();
}

class PreviewNotifications extends NotificationSimulator {
  requestPermission(): Promise<void> {
    return askForAccess("A phone shows Android’s permission prompt here.");
  }

  openNotificationSettings(): Promise<void> {
    return askForAccess("A phone opens Android’s notification settings here.");
  }

  getExactAlarmDefault(): ExactAlarmDefault {
    return exactAlarmDefault.getValue();
  }

  openExactAlarmSettings(): Promise<boolean> {
    return askToAllow("Allow alarms and reminders?", "A phone opens Android’s setting here.");
  }

  protected readAccess(): NotificationAccess {
    return notificationAccess.getValue();
  }
}

export const previewNotifications = new PreviewNotifications(devClock);

export function createPreviewNotifications(): NotificationSimulator {
  return previewNotifications;
}
