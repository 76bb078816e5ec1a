import type { CheckIn } from "@/lib/contracts/checkIn";
import type { Condition } from "@/lib/contracts/profile";
import { getEditableRange } from "@/lib/domain/checkIns/checkInDates";
import { toAnswers, type CheckInDraft } from "@/lib/domain/checkIns/checkInDraft";
import { calculateClinicalScore } from "@/lib/domain/scoring/calculateClinicalScore";
import { getMonthKey, isInRange, type LocalDate, type MonthKey } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import { readClock } from "../clock/clockSlice";
import { loadStartupMonths } from "../storage/loadStorage";
import { runTransaction } from "../storage/runTransaction";
import { listStoredMonths } from "../storage/storedValues";
import type { AppThunk } from "../store";

export class CheckInDateError extends Error {
  constructor(date: LocalDate, today: LocalDate) {
    super(`Check-in date is outside the editable range: date=${date}, today=${today}`);
    this.name = "CheckInDateError";
  }
}

export type CheckInSubmission = {
  date: LocalDate;
  draft: CheckInDraft;
  condition: Condition;
  source: CheckIn["source"];
  /** The date on which the form was opened. Midnight or a flight since then invalidates nothing. */
  openedDate?: LocalDate;
};

/** Stores the check-in of `date`, or edits the one that the date already has. */
export function saveCheckIn(submission: CheckInSubmission): AppThunk<Promise<CheckIn>> {
  return async (dispatch, _getState, { clock, idGenerator }) => {
    const { now, today } = readClock(clock);
    const { date, draft, condition, source, openedDate = today } = submission;
    if (![today, openedDate].some((day) => isInRange(date, getEditableRange(day)))) {
      throw new CheckInDateError(date, today);
    }
    const answers = toAnswers(draft, condition);
    const { score, scoreType } = calculateClinicalScore(condition, answers);
    const note = draft.note.trim();

    return dispatch(
      runTransaction(async (transaction) => {
        const storedCheckIns = await transaction.readPartition("checkIns", getMonthKey(date));
        const checkIn: CheckIn = {
          ...answers,
          ...(note && { note }),
          id: storedCheckIns.find((stored) => stored.date === date)?.id ?? idGenerator.createId(),
          date,
          customValues: draft.customValues,
          source,
          score,
          scoreType,
          updatedAt: toInstant(now),
        };
        await transaction.putRecords("checkIns", [checkIn]);
        return checkIn;
      }),
    );
  };
}

export function deleteCheckIn(checkIn: CheckIn): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      runTransaction((transaction) => transaction.removeRecords("checkIns", [checkIn])),
    );
    // With one check-in fewer, an older month may decide whether wellness is provisional.
    await dispatch(loadStartupMonths());
  };
}

/** The stored months of check-ins and of stool entries. A month that has both is listed twice. */
export function listEntryMonths(): AppThunk<Promise<MonthKey[]>> {
  return async (_dispatch, _getState, { keyValueStore }) => [
    ...(await listStoredMonths(keyValueStore, "checkIns")),
    ...(await listStoredMonths(keyValueStore, "stoolEntries")),
  ];
}
