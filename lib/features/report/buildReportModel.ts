import { listRecentDoseCycles } from "@/lib/domain/doseCycles/listRecentDoseCycles";
import { listTreatments, type Treatment } from "@/lib/domain/report/listTreatments";
import { hasSection, type ReportSource } from "@/lib/domain/report/ReportSource";
import { summarizeSymptoms, type SymptomSummary } from "@/lib/domain/report/summarizeSymptoms";
import { formatFullDate, formatMonthDay } from "@/lib/i18n/format";
import { createTranslate, type Translate } from "@/lib/i18n/translate";
import { countDays, countDaysBetween, type LocalDate } from "@/lib/time/localDate";

/** What the summary in the app shares with the PDF. */
export type ReportSummary = SymptomSummary & {
  source: ReportSource;
  t: Translate;
  /** `Dec 18`, with the year wherever a reader could mistake it. */
  formatDate: (date: LocalDate) => string;
};

/** The figures that several parts of the PDF share. */
export type ReportModel = ReportSummary & {
  treatments: Treatment[];
  doseCycles: ReturnType<typeof listRecentDoseCycles>;
};

/** Within eleven months of the last day, a month and day name only one plausible date. */
const MAX_DAYS_WITHOUT_YEAR = 330;

export function buildReportSummary(source: ReportSource): ReportSummary {
  const { range, profile } = source;
  const isShortRange = countDays(range) <= MAX_DAYS_WITHOUT_YEAR;
  return {
    ...summarizeSymptoms(source),
    source,
    t: createTranslate(profile.role),
    formatDate: (date) =>
      isShortRange && Math.abs(countDaysBetween(date, range.endDate)) <= MAX_DAYS_WITHOUT_YEAR
        ? formatMonthDay(date)
        : formatFullDate(date),
  };
}

export function buildReportModel(source: ReportSource): ReportModel {
  const { range, medications, doseEvents, checkIns } = source;
  const summary = buildReportSummary(source);
  const cycleInput = { doseEvents, checkIns, scoreType: summary.scoreType, date: range.endDate };
  return {
    ...summary,
    treatments: hasSection(source, "medications", "adherence") ? listTreatments(source) : [],
    doseCycles: hasSection(source, "betweenDoses")
      ? listRecentDoseCycles(medications, cycleInput)
      : [],
  };
}
