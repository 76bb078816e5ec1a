import { useMemo } from "react";

import type { RangeStatus } from "@/lib/data/storage/storageSelectors";
import {
  buildMedicationStates,
  getRecentDoseRange,
  type MedicationState,
} from "@/lib/domain/doses/buildMedicationStates";
import { getChangeContextRange } from "@/lib/domain/doses/changeSchedule";
import { useAppSelector, useDocument } from "@/lib/features/shell/storeHooks";
import { useRecords } from "@/lib/features/shell/useRecords";

/** The doses in `states` are incomplete unless `status` is `ready`. */
export function useMedicationStates(): { status: RangeStatus; states: MedicationState[] } {
  const clock = useAppSelector((state) => state.clock);
  const medications = useDocument("medications");
  const recentEvents = useRecords("doseEvents", getRecentDoseRange(clock.today));
  const currentEvents = useRecords("doseEvents", getChangeContextRange(clock.today));

  return useMemo(() => {
    // An unreadable earlier month must not keep the user from recording today's doses.
    const [{ status, records }, range] =
      recentEvents.status === "unreadable"
        ? [currentEvents, getChangeContextRange(clock.today)]
        : [recentEvents, getRecentDoseRange(clock.today)];
    return { status, states: buildMedicationStates(medications, records, clock, range) };
  }, [medications, recentEvents, currentEvents, clock]);
}

/** `state` is undefined when no medication has this ID. */
export function useMedicationState(medicationId: string | undefined): {
  status: RangeStatus;
  state: MedicationState | undefined;
} {
  const { status, states } = useMedicationStates();
  return { status, state: states.find(({ medication }) => medication.id === medicationId) };
}
