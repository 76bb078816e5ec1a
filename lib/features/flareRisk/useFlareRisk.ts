import { useMemo } from "react";

import { getRecentEntryRange } from "@/lib/domain/checkIns/checkInDates";
import { getComparisonWindows } from "@/lib/domain/health/compareWithBaseline";
import { useDocument, useIsDocumentUnreadable, useToday } from "@/lib/features/shell/storeHooks";
import { combineStatuses, useRecords } from "@/lib/features/shell/useRecords";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { buildFlareRiskModel, type FlareRiskModel } from "./buildFlareRiskModel";

export type FlareRiskResult =
  { status: "loading" | "unreadable" } | { status: "ready"; model: FlareRiskModel };

export function useFlareRisk(): FlareRiskResult {
  const t = useTranslate();
  const date = useToday();
  const windows = getComparisonWindows(date);
  const entryRange = getRecentEntryRange(date);
  const checkIns = useRecords("checkIns", { ...windows.whole, endDate: entryRange.endDate });
  const stoolEntries = useRecords("stoolEntries", entryRange);
  const healthSamples = useRecords("healthSamples", windows.whole);
  const wearableLink = useDocument("wearableLink");
  const isLinkUnreadable = useIsDocumentUnreadable("wearableLink");

  return useMemo(() => {
    if (isLinkUnreadable) return { status: "unreadable" };
    const status = combineStatuses(checkIns, stoolEntries, healthSamples);
    if (status !== "ready") return { status };
    const records = {
      date,
      checkIns: checkIns.records,
      stoolEntries: stoolEntries.records,
      healthSamples: healthSamples.records,
      wearableLink,
    };
    return { status, model: buildFlareRiskModel(records, t) };
  }, [date, checkIns, stoolEntries, healthSamples, wearableLink, isLinkUnreadable, t]);
}
