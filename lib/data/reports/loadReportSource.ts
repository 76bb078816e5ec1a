import { filterGrantedSamples } from "@/lib/domain/health/filterGrantedSamples";
import { getSourceRanges } from "@/lib/domain/report/getSourceRanges";
import type { ReportRequest, ReportSection, ReportSource } from "@/lib/domain/report/ReportSource";
import { listMonths } from "@/lib/time/localDate";

import { readClock } from "../clock/clockSlice";
import { loadRange } from "../storage/loadStorage";
import {
  COLLECTION_NAMES,
  getDocumentKey,
  getPartitionKey,
  type DocumentName,
} from "../storage/registry";
import { UnreadableDataError } from "../storage/storageErrors";
import { selectProfile, selectRecords } from "../storage/storageSelectors";
import type { AppThunk } from "../store";

/** The document that a section reads. While it is unreadable, Redux holds an empty default. */
export const SECTION_DOCUMENTS: Partial<Record<ReportSection, DocumentName>> = {
  questions: "appointments",
  customSymptoms: "customSymptoms",
  medications: "medications",
  adherence: "medications",
  betweenDoses: "medications",
  wearables: "wearableLink",
  labs: "labReports",
};

/** Rejects with `UnreadableDataError` when anything that the report would read is unreadable. */
export function loadReportSource(request: ReportRequest): AppThunk<Promise<ReportSource>> {
  return async (dispatch, getState, { clock }) => {
    const ranges = getSourceRanges(request, getState().storage.documents.medications);
    const requiredKeys = request.sections.flatMap((section) => {
      const name = SECTION_DOCUMENTS[section];
      return name ? [getDocumentKey(name)] : [];
    });
    const loads: Promise<void>[] = [];
    for (const name of COLLECTION_NAMES) {
      const range = ranges[name];
      if (!range) continue;
      requiredKeys.push(...listMonths(range).map((month) => getPartitionKey(name, month)));
      loads.push(dispatch(loadRange([name], range)));
    }
    // The loads were queued together, so no restore can reset the store between two of them.
    await Promise.all(loads);

    const state = getState();
    const { documents, unreadableKeys } = state.storage;
    const unreadableKey = requiredKeys.find((key) => unreadableKeys.includes(key));
    if (unreadableKey) throw new UnreadableDataError(unreadableKey, undefined);

    const { customSymptoms, medications, labReports, appointments, wearableLink } = documents;
    const healthSamples = ranges.healthSamples
      ? selectRecords(state, "healthSamples", ranges.healthSamples)
      : [];
    return {
      ...request,
      ...readClock(clock),
      profile: selectProfile(state),
      customSymptoms,
      medications,
      labReports,
      appointments,
      checkIns: selectRecords(state, "checkIns", ranges.checkIns),
      stoolEntries: selectRecords(state, "stoolEntries", ranges.stoolEntries),
      doseEvents: ranges.doseEvents ? selectRecords(state, "doseEvents", ranges.doseEvents) : [],
      healthSamples: filterGrantedSamples(healthSamples, wearableLink),
    };
  };
}
