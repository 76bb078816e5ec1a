import { useMemo, type ReactElement } from "react";

import { getDoseCycleRange } from "@/lib/domain/doseCycles/getDoseCycleRange";
import {
  listCycleMedications,
  listRecentDoseCycles,
} from "@/lib/domain/doseCycles/listRecentDoseCycles";
import { getScoreType } from "@/lib/domain/scoring/scoreBands";
import { getDoseEventRange } from "@/lib/domain/trends/takenDoses";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useDocument, useProfile, useToday } from "@/lib/features/shell/storeHooks";
import { combineStatuses, useRecords } from "@/lib/features/shell/useRecords";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { buildDoseCycleModel } from "./buildDoseCycleModel";
import { DoseCycleCard } from "./DoseCycleCard";

/** Between Doses, with one card for each biologic on an interval. */
export function DoseCycleSection(): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  const scoreType = getScoreType(useProfile().condition);
  const medications = useDocument("medications");
  const cycleMedications = listCycleMedications(medications, today);
  const range = getDoseCycleRange(cycleMedications, today);
  const checkIns = useRecords("checkIns", range);
  const doseEvents = useRecords("doseEvents", getDoseEventRange(range));
  const cycles = useMemo(() => {
    const records = { checkIns: checkIns.records, doseEvents: doseEvents.records };
    return listRecentDoseCycles(medications, { ...records, scoreType, date: today });
  }, [medications, checkIns, doseEvents, scoreType, today]);

  if (cycles.length === 0) return null;
  const status = combineStatuses(checkIns, doseEvents);
  if (status !== "ready") return <RangePlaceholder status={status} />;
  return (
    <>
      {cycles.map((cycle) => (
        <DoseCycleCard key={cycle.medication.id} model={buildDoseCycleModel(cycle, scoreType, t)} />
      ))}
    </>
  );
}
