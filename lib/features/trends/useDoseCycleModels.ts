import { useMemo } from "react";

import type { RangeStatus } from "@/lib/data/storage/storageSelectors";
import { getDoseCycleRange } from "@/lib/domain/doseCycles/getDoseCycleRange";
import {
  listCycleMedications,
  listRecentDoseCycles,
} from "@/lib/domain/doseCycles/listRecentDoseCycles";
import { getScoreType } from "@/lib/domain/scoring/scoreBands";
import { getDoseEventRange } from "@/lib/domain/trends/takenDoses";
import { useDocument, useProfile, useToday } from "@/lib/features/shell/storeHooks";
import { combineStatuses, useRecords } from "@/lib/features/shell/useRecords";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { buildDoseCycleModel, type DoseCycleModel } from "./buildDoseCycleModel";

/** One model for each biologic on an interval. Their figures are incomplete unless `ready`. */
export function useDoseCycleModels(): { status: RangeStatus; models: DoseCycleModel[] } {
  const t = useTranslate();
  const today = useToday();
  const scoreType = getScoreType(useProfile().condition);
  const medications = useDocument("medications");
  const range = getDoseCycleRange(listCycleMedications(medications, today), today);
  const checkIns = useRecords("checkIns", range);
  const doseEvents = useRecords("doseEvents", getDoseEventRange(range));
  return useMemo(() => {
    const records = { checkIns: checkIns.records, doseEvents: doseEvents.records };
    const cycles = listRecentDoseCycles(medications, { ...records, scoreType, date: today });
    return {
      status: combineStatuses(checkIns, doseEvents),
      models: cycles.map((cycle) => buildDoseCycleModel(cycle, scoreType, t)),
    };
  }, [medications, checkIns, doseEvents, scoreType, today, t]);
}
