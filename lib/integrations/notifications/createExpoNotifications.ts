import type { Notifications } from "@/lib/ports/Notifications";

export function createExpoNotifications(): Notifications {
  return {};
}
