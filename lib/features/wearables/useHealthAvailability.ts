import { useCallback, useEffect, useState } from "react";

import { useServices } from "@/lib/features/shell/useServices";
import type { HealthAvailability } from "@/lib/ports/HealthData";

export type AvailabilityStatus = HealthAvailability | "loading" | "failed";

/** Queries again on each return to the foreground, which is how an installation ends. */
export function useHealthAvailability(): { status: AvailabilityStatus; refresh: () => void } {
  const { healthData, lifecycle, crashReporter } = useServices();
  const [status, setStatus] = useState<AvailabilityStatus>("loading");

  const refresh = useCallback(() => {
    healthData.getAvailability().then(setStatus, (error: unknown) => {
      crashReporter.reportError(error);
      setStatus("failed");
    });
  }, [healthData, crashReporter]);

  useEffect(() => {
    refresh();
    return lifecycle.addForegroundListener(refresh);
  }, [lifecycle, refresh]);

  return { status, refresh };
}
