import { useCallback, useEffect, useState } from "react";

import type { ReminderChannel } from "@/lib/contracts/reminder";
import { useServices } from "@/lib/features/shell/useServices";
import type { NotificationAccess } from "@/lib/ports/Notifications";

export type AccessState = {
  channel: ReminderChannel;
  /** `granted` until the first answer, so that no warning flashes. */
  access: NotificationAccess;
  refreshAccess: () => void;
};

/** Android's prompt and its settings both end with a return to the foreground. */
export function useNotificationAccess(channel: ReminderChannel): AccessState {
  const { notifications, lifecycle, crashReporter } = useServices();
  const [access, setAccess] = useState<NotificationAccess>("granted");

  const refreshAccess = useCallback(() => {
    notifications
      .getAccess(channel)
      .then(setAccess, (error: unknown) => crashReporter.reportError(error));
  }, [notifications, crashReporter, channel]);

  useEffect(() => {
    refreshAccess();
    return lifecycle.addForegroundListener(refreshAccess);
  }, [lifecycle, refreshAccess]);

  return { channel, access, refreshAccess };
}
