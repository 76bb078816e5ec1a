import type { ReactElement } from "react";

export function NotificationOverlay(): ReactElement | null {
  return null;
}
