import type { StoolEntry } from "@/lib/contracts/checkIn";
import { toInstant, toLocalDateTime } from "@/lib/time/zonedTime";

import { readClock } from "../clock/clockSlice";
import { runTransaction } from "../storage/runTransaction";
import type { AppThunk } from "../store";

export function saveStoolEntry(entry: StoolEntry): AppThunk<Promise<void>> {
  return runTransaction((transaction) => transaction.putRecords("stoolEntries", [entry]));
}

export function deleteStoolEntry(entry: StoolEntry): AppThunk<Promise<void>> {
  return runTransaction((transaction) => transaction.removeRecords("stoolEntries", [entry]));
}

/** Stores an entry for the current time, with no details. */
export function logStool(): AppThunk<Promise<StoolEntry>> {
  return async (dispatch, _getState, { clock, idGenerator }) => {
    const { now, timeZone } = readClock(clock);
    const entry: StoolEntry = {
      ...toLocalDateTime(now, timeZone),
      id: idGenerator.createId(),
      loggedAt: toInstant(now),
      isLiquid: false,
      isNocturnal: false,
      blood: 0,
      urgency: 0,
    };
    await dispatch(saveStoolEntry(entry));
    return entry;
  };
}
