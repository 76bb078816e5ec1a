import { useState } from "react";

import type { Appointment } from "@/lib/contracts/records";
import { SECTION_DOCUMENTS } from "@/lib/data/reports/loadReportSource";
import { isDocumentUnreadable } from "@/lib/data/storage/storageSelectors";
import type { StorageState } from "@/lib/data/storage/storageSlice";
import {
  findLastVisit,
  findReportAppointment,
} from "@/lib/domain/appointments/appointmentTimeline";
import { listCycleMedications } from "@/lib/domain/doseCycles/listRecentDoseCycles";
import {
  findRangeProblem,
  getRangeSinceVisit,
  type RangeProblem,
} from "@/lib/domain/report/reportRange";
import {
  REPORT_SECTIONS,
  type ReportRequest,
  type ReportSection,
} from "@/lib/domain/report/ReportSource";
import { useAppSelector, useToday } from "@/lib/features/shell/storeHooks";
import { getTrailingRange, type DateRange, type LocalDate } from "@/lib/time/localDate";

const PRESET_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 };
const PRESETS = ["lastVisit", "week", "month", "quarter", "year", "custom"] as const;
export type RangePreset = (typeof PRESETS)[number];

export type ReportOptions = {
  request: ReportRequest;
  appointment: Appointment | null;
  rangeProblem: RangeProblem | null;
  presets: RangePreset[];
  preset: RangePreset;
  selectPreset: (preset: RangePreset) => void;
  setCustomRange: (range: DateRange) => void;
  availableSections: ReportSection[];
  setSectionIncluded: (section: ReportSection, isIncluded: boolean) => void;
};

/** Leaves out a section whose feature is not in use. One that is unreadable stays, and fails. */
function listAvailableSections(
  storage: StorageState,
  appointment: Appointment | null,
  today: LocalDate,
): ReportSection[] {
  const { customSymptoms, medications, labReports, wearableLink } = storage.documents;
  const isInUse: Partial<Record<ReportSection, boolean>> = {
    questions: Boolean(appointment?.questions.length),
    customSymptoms: customSymptoms.length > 0,
    medications: medications.length > 0,
    adherence: medications.length > 0,
    betweenDoses: listCycleMedications(medications, today).length > 0,
    wearables: wearableLink !== null,
    labs: labReports.some(({ values }) => values.length > 0),
  };
  return REPORT_SECTIONS.filter((section) => {
    const name = SECTION_DOCUMENTS[section];
    return !name || isInUse[section] || isDocumentUnreadable(storage, name);
  });
}

/** The period starts at the last visit, if there was one, and every section starts included. */
export function useReportOptions(appointmentId: string | undefined): ReportOptions {
  const today = useToday();
  const storage = useAppSelector((state) => state.storage);
  const { appointments } = storage.documents;
  const appointment = findReportAppointment(appointments, today, appointmentId);
  const lastVisit = findLastVisit(appointments, today, appointment);
  const [preset, setPreset] = useState<RangePreset>(lastVisit ? "lastVisit" : "quarter");
  const [customRange, setCustomRange] = useState(getTrailingRange(today, 1));
  const [excludedSections, setExcludedSections] = useState<ReportSection[]>([]);

  function getRange(): DateRange {
    if (preset === "custom") return customRange;
    if (preset === "lastVisit") return getRangeSinceVisit(lastVisit?.date ?? today, today);
    return getTrailingRange(today, PRESET_DAY_COUNTS[preset]);
  }

  const range = getRange();
  const availableSections = listAvailableSections(storage, appointment, today);
  const sections = availableSections.filter((section) => !excludedSections.includes(section));
  return {
    request: { range, sections, appointmentId },
    appointment,
    rangeProblem: findRangeProblem(range, today),
    presets: PRESETS.filter((candidate) => candidate !== "lastVisit" || lastVisit),
    preset,
    selectPreset(nextPreset) {
      setCustomRange(range);
      setPreset(nextPreset);
    },
    setCustomRange,
    availableSections,
    setSectionIncluded: (section, isIncluded) =>
      setExcludedSections((excluded) =>
        isIncluded ? excluded.filter((other) => other !== section) : [...excluded, section],
      ),
  };
}
