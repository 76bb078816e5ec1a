import type { Notifications } from "@/lib/ports/Notifications";

export function createPreviewNotifications(): Notifications {
  return {};
}
