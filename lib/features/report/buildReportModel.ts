import { listRecentDoseCycles } from "@/lib/domain/doseCycles/listRecentDoseCycles";
import { listTreatments, type Treatment } from "@/lib/domain/report/listTreatments";
import { hasSection, type ReportSource } from "@/lib/domain/report/ReportSource";
import { summarizeSymptoms, type SymptomSummary } from "@/lib/domain/report/summarizeSymptoms";
import { formatFullDate, formatMonthDay } from "@/lib/i18n/format";
import { createTranslate, type TextKey, type Translate } from "@/lib/i18n/translate";
import { countDays, countDaysBetween, type LocalDate } from "@/lib/time/localDate";

/** What the summary in the app shares with the PDF. */
export type ReportSummary = SymptomSummary & {
  source: ReportSource;
  t: Translate;
  /** `Dec 18`, with the year unless the date is within eleven months of the last day. */
  formatRecentDate: (date: LocalDate) => string;
  /** `formatRecentDate`, but always with the year in a report of more than eleven months. */
  formatDate: (date: LocalDate) => string;
};

/** The figures that several parts of the PDF share. */
export type ReportModel = ReportSummary & {
  treatments: Treatment[];
  doseCycles: ReturnType<typeof listRecentDoseCycles>;
};

const MAX_DAYS_WITHOUT_YEAR = 330;

/** The daily table asks for the same few words thousands of times, and each lookup is slow. */
function cacheFixedText(t: Translate): Translate {
  const textsByKey = new Map<TextKey, string>();
  return (key, values) => {
    if (values) return t(key, values);
    const text = textsByKey.get(key) ?? t(key);
    textsByKey.set(key, text);
    return text;
  };
}

export function buildReportSummary(source: ReportSource): ReportSummary {
  const { range, profile } = source;
  const formatRecentDate = (date: LocalDate): string =>
    Math.abs(countDaysBetween(date, range.endDate)) <= MAX_DAYS_WITHOUT_YEAR
      ? formatMonthDay(date)
      : formatFullDate(date);
  return {
    ...summarizeSymptoms(source),
    source,
    t: cacheFixedText(createTranslate(profile.role)),
    formatRecentDate,
    formatDate: countDays(range) <= MAX_DAYS_WITHOUT_YEAR ? formatRecentDate : formatFullDate,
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
