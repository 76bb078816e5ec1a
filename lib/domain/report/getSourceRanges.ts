import type { Medication } from "@/lib/contracts/medication";
import { addDays, getEarlierDate, getTrailingRange, type DateRange } from "@/lib/time/localDate";

import { getDoseCycleRange } from "../doseCycles/getDoseCycleRange";
import { listCycleMedications } from "../doseCycles/listRecentDoseCycles";
import { hasSection, type ReportRequest } from "./ReportSource";
import { getComparedRanges } from "./summarizeSymptoms";
import { STEROID_WINDOW_DAYS } from "./summarizeSteroidUse";

/** A dose is stored under its scheduled date, and can be taken before or after that date. */
const DOSE_MARGIN_DAYS = 31;

/** Null for a collection that the report does not read. */
export type SourceRanges = {
  checkIns: DateRange;
  stoolEntries: DateRange;
  doseEvents: DateRange | null;
  healthSamples: DateRange | null;
};

/** The dates that a report reads: its range, and a bounded period before it for comparisons. */
export function getSourceRanges(
  request: ReportRequest,
  medications: readonly Medication[],
): SourceRanges {
  const { range } = request;
  const { endDate } = range;
  const cycleMedications = hasSection(request, "betweenDoses")
    ? listCycleMedications(medications, endDate)
    : [];
  const startDate =
    cycleMedications.length > 0
      ? getEarlierDate(range.startDate, getDoseCycleRange(cycleMedications, endDate).startDate)
      : range.startDate;
  const doseStartDate = hasSection(request, "medications")
    ? getEarlierDate(startDate, getTrailingRange(endDate, STEROID_WINDOW_DAYS).startDate)
    : startDate;
  const hasDoses =
    medications.length > 0 && hasSection(request, "medications", "adherence", "betweenDoses");

  return {
    checkIns: {
      startDate: getEarlierDate(startDate, getComparedRanges(range).previous.startDate),
      endDate,
    },
    stoolEntries: range,
    doseEvents: hasDoses
      ? {
          startDate: addDays(doseStartDate, -DOSE_MARGIN_DAYS),
          endDate: addDays(endDate, DOSE_MARGIN_DAYS),
        }
      : null,
    healthSamples: hasSection(request, "wearables") ? range : null,
  };
}
