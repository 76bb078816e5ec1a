import { isRecorded, SNOOZE_MINUTES, type DoseIdentity } from "@/lib/domain/doses/Dose";
import { MINUTE_MS } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import type { AppThunk } from "../store";
import { changeDoses, type DoseChange } from "./changeDoses";

type RecordDosesRequest = {
  doses: readonly DoseIdentity[];
  status: "taken" | "skipped";
  /** Leaves a taken or skipped dose as it is, so that a stale reminder cannot overwrite it. */
  onlyIfUnrecorded?: boolean;
};

/** Records the doses as of now. A repeated call changes nothing and resolves to no changes. */
export function recordDoses({
  doses,
  status,
  onlyIfUnrecorded = false,
}: RecordDosesRequest): AppThunk<Promise<DoseChange[]>> {
  return changeDoses(doses, (event, { now, today }) => {
    if (event.status === status || (onlyIfUnrecorded && isRecorded(event))) return null;
    return { ...event, status, actedAt: toInstant(now), actedDate: today, snoozedUntil: undefined };
  });
}

/** Keeps the doses pending. It ignores a dose that is recorded or whose snooze is still running. */
export function snoozeDoses({
  doses,
}: {
  doses: readonly DoseIdentity[];
}): AppThunk<Promise<DoseChange[]>> {
  return changeDoses(doses, (event, { now }) => {
    const isSnoozed = event.snoozedUntil !== undefined && Date.parse(event.snoozedUntil) > now;
    if (isRecorded(event) || isSnoozed) return null;
    const snoozedUntil = toInstant(now + SNOOZE_MINUTES * MINUTE_MS);
    return { ...event, status: "pending", snoozedUntil };
  });
}
