import { getDoseCycleRange } from "@/lib/domain/doseCycles/getDoseCycleRange";
import { listCycleMedications } from "@/lib/domain/doseCycles/listRecentDoseCycles";
import { listDoses } from "@/lib/domain/doses/listDoses";
import { filterGrantedSamples } from "@/lib/domain/health/filterGrantedSamples";
import { getScoreType } from "@/lib/domain/scoring/scoreBands";
import { chooseTip, findShownTip } from "@/lib/domain/tips/chooseTip";
import { evaluateTipRules, getTipRange } from "@/lib/domain/tips/evaluateTipRules";
import type { TipInput } from "@/lib/domain/tips/TipRule";
import { getDoseEventRange } from "@/lib/domain/trends/takenDoses";
import type { DateRange } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import { readClock, type ClockState } from "../clock/clockSlice";
import { loadRange } from "../storage/loadStorage";
import type { CollectionName, CollectionRecords } from "../storage/registry";
import { updateDocument } from "../storage/runTransaction";
import {
  isDocumentUnreadable,
  selectRangeStatus,
  selectRecords,
} from "../storage/storageSelectors";
import type { AppThunk } from "../store";

/** Resolves to null when a month of `range` is unreadable. */
function loadRecords<Name extends CollectionName>(
  name: Name,
  range: DateRange,
): AppThunk<Promise<CollectionRecords[Name][] | null>> {
  return async (dispatch, getState) => {
    await dispatch(loadRange([name], range));
    const isReady = selectRangeStatus(getState(), [name], range) === "ready";
    return isReady ? selectRecords(getState(), name, range) : null;
  };
}

/** Resolves to null when some of the records are unreadable, because a tip would then be wrong. */
function loadTipInput({ today, now, timeZone }: ClockState): AppThunk<Promise<TipInput | null>> {
  return async (dispatch, getState) => {
    const { profile, customSymptoms, medications, wearableLink } = getState().storage.documents;
    const range = getTipRange(today);
    const cycleMedications = listCycleMedications(medications, today);
    const hasCycles = cycleMedications.length > 0;
    const cycleRange = hasCycles ? getDoseCycleRange(cycleMedications, today) : range;

    const [checkIns, healthSamples, cycleCheckIns, doseEvents] = await Promise.all([
      dispatch(loadRecords("checkIns", range)),
      dispatch(loadRecords("healthSamples", range)),
      dispatch(loadRecords("checkIns", cycleRange)),
      dispatch(loadRecords("doseEvents", hasCycles ? getDoseEventRange(cycleRange) : range)),
    ]);
    if (!profile || !checkIns || !healthSamples || !cycleCheckIns || !doseEvents) return null;
    return {
      date: today,
      scoreType: getScoreType(profile.condition),
      customSymptoms,
      medications,
      checkIns,
      healthSamples: filterGrantedSamples(healthSamples, wearableLink),
      doses: listDoses(medications, doseEvents, { ...range, timeZone, now }),
      cycleRecords: { checkIns: cycleCheckIns, doseEvents },
    };
  };
}

/** Stores today's tip with its numbers, unless today already has one or no rule holds. */
export function chooseDailyTip(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const reading = readClock(clock);
    const { storage } = getState();
    // Unreadable tips hide which ones were dismissed.
    if (isDocumentUnreadable(storage, "tips")) return;
    if (findShownTip(storage.documents.tips, reading.today)) return;

    const input = await dispatch(loadTipInput(reading));
    const tip = input && chooseTip(evaluateTipRules(input), getState().storage.documents.tips);
    if (!tip) return;
    const shownTip = {
      ...tip,
      shownAt: toInstant(reading.now),
      shownDate: reading.today,
      dismissed: false,
    };
    await dispatch(
      updateDocument("tips", (tips) =>
        findShownTip(tips, reading.today)
          ? tips
          : [...tips.filter(({ id }) => id !== tip.id), shownTip],
      ),
    );
  };
}

export function setTipDismissed(tipId: string, dismissed: boolean): AppThunk<Promise<void>> {
  return updateDocument("tips", (tips) =>
    tips.map((tip) => (tip.id === tipId ? { ...tip, dismissed } : tip)),
  );
}
