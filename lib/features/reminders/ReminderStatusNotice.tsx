import type { ReactElement } from "react";

export function ReminderStatusNotice(): ReactElement | null {
  return null;
}
