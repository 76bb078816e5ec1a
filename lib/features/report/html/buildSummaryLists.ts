import { findReportAppointment } from "@/lib/domain/appointments/appointmentTimeline";
import { getCanonicalUnit } from "@/lib/domain/labs/labUnits";
import { listLabSeries, type LabResult } from "@/lib/domain/labs/listLabResults";
import type { Treatment } from "@/lib/domain/report/listTreatments";
import { hasSection } from "@/lib/domain/report/ReportSource";
import { formatDoseAmount } from "@/lib/features/medications/describeSchedule";
import { formatLabNumber, getLabTestName } from "@/lib/features/records/formatLabValue";
import { formatFullDate, MISSING_VALUE } from "@/lib/i18n/format";
import { countDays, type LocalDate } from "@/lib/time/localDate";

import type { ReportModel } from "../buildReportModel";
import { describeDates } from "../describeFigures";
import { isolateText } from "./html";
import { describePhase } from "./renderMedications";
import type { SummaryCell, SummaryList, SummaryLists } from "./SummaryList";

const NO_BREAK_SPACE = "\u00A0";

function describeDose({ medication, status, phase, taper }: Treatment, { t }: ReportModel): string {
  if (!phase) return MISSING_VALUE;
  const schedule = describePhase(medication, phase, t);
  if (!taper) return schedule;
  const { stepNumber, stepCount, stepDoses } = taper;
  if (status === "ended") {
    const amount = formatDoseAmount({
      dose: Math.max(...stepDoses),
      unit: isolateText(phase.unit),
    });
    return t("report.pdf.treatment.endedTaper", { schedule, amount });
  }
  return t("report.pdf.treatment.taper", { schedule, stepNumber, stepCount });
}

function describeDosesTaken({ adherence, doses }: Treatment, { t }: ReportModel): string {
  if (adherence) {
    const { takenCount: taken, dueCount: due, percent } = adherence;
    return t("report.pdf.treatment.adherence", { taken, due, percent });
  }
  const count = doses.filter(({ status }) => status === "taken").length;
  return count > 0 ? t("report.pdf.treatment.asNeeded", { count }) : MISSING_VALUE;
}

function describeStatus(treatment: Treatment, model: ReportModel): SummaryCell {
  const { t, formatDate, formatRecentDate } = model;
  const { status, phase, course, lastTakenDate, nextDoseDate } = treatment;
  const describe = (key: "starts" | "ends" | "ended" | "last", date?: LocalDate): string =>
    date ? t(`report.pdf.treatment.${key}`, { date: formatDate(date) }) : "";

  if (status === "paused") return { strong: t("report.pdf.treatment.paused") };
  if (status === "planned") return { strong: describe("starts", course?.startDate) };
  if (status === "ended") {
    return { strong: describe("ended", course?.endDate) || describe("last", lastTakenDate) };
  }
  if (phase?.scheduleType === "daily") return { text: describe("ends", course?.endDate) };
  if (!nextDoseDate) return { text: describe("last", lastTakenDate) };
  const lastDay = lastTakenDate ? formatRecentDate(lastTakenDate) : MISSING_VALUE;
  return { text: `${lastDay} / ${formatRecentDate(nextDoseDate)}` };
}

function buildTreatmentList(model: ReportModel): SummaryList {
  const { source, treatments, t } = model;
  const hasAdherence = hasSection(source, "adherence");
  return {
    title: t("report.pdf.treatment.title"),
    emptyText: t("report.pdf.treatment.empty"),
    columns: [
      { label: t("report.pdf.treatment.medicine"), share: hasAdherence ? 20 : 32 },
      { label: t("report.pdf.treatment.dose"), share: hasAdherence ? 29 : 36 },
      { label: t("report.pdf.treatment.since"), share: 13 },
      ...(hasAdherence ? [{ label: t("report.pdf.treatment.taken"), share: 19 }] : []),
      { label: t("report.pdf.treatment.status"), share: 19 },
    ],
    rows: treatments.map((treatment) => {
      const { medication, course, status } = treatment;
      return [
        { strong: medication.name },
        { text: describeDose(treatment, model) },
        { text: course && status !== "planned" ? formatFullDate(course.startDate) : MISSING_VALUE },
        ...(hasAdherence ? [{ text: describeDosesTaken(treatment, model) }] : []),
        describeStatus(treatment, model),
      ];
    }),
  };
}

/** The latest result may be older than the range, because it is still the one a doctor asks for. */
function buildLabList({ source, t, formatRecentDate }: ReportModel): SummaryList {
  const labReports = source.labReports.filter(({ date }) => date <= source.range.endDate);
  const describeDate = ({ date }: LabResult): string =>
    `(${formatRecentDate(date).replaceAll(" ", NO_BREAK_SPACE)})`;
  const describePrevious = (result: LabResult | undefined): SummaryCell =>
    result
      ? { text: formatLabNumber(result), muted: describeDate(result) }
      : { text: MISSING_VALUE };
  return {
    title: t("report.pdf.labs.title"),
    emptyText: t("report.pdf.labs.empty"),
    columns: [
      { label: t("report.pdf.labs.test"), share: 42 },
      { label: t("report.pdf.labs.latest"), share: 29 },
      { label: t("report.pdf.labs.previous"), share: 29 },
    ],
    rows: listLabSeries(labReports).map(({ results, latest }) => [
      { text: isolateText(getLabTestName(latest, t)), muted: getCanonicalUnit(latest.test) },
      { strong: formatLabNumber(latest), muted: describeDate(latest) },
      describePrevious(results.at(-2)),
    ]),
  };
}

/** The latest episode of each sign has priority, so that a frequent sign cannot hide a rare one. */
function buildWarningList(model: ReportModel): SummaryList {
  const { warningEpisodes, loggedDays, t } = model;
  const signs = warningEpisodes.map(({ sign }) => sign);
  const latestIndexes = [...new Set(signs)].map((sign) => signs.indexOf(sign));
  const rows = warningEpisodes.map((episode) => {
    const values = { count: countDays(episode), stoolCount: episode.maxStoolCount };
    return [
      { text: describeDates(episode, model) },
      { text: t(`report.pdf.warnings.signs.${episode.sign}`, values) },
    ];
  });
  return {
    title: t("report.pdf.warnings.title"),
    emptyText: t(loggedDays.length > 0 ? "report.pdf.warnings.empty" : "report.pdf.noEntries"),
    columns: [
      { label: t("report.pdf.date"), share: 39 },
      { label: t("report.pdf.warnings.entry"), share: 61 },
    ],
    rows,
    priorityRows: rows.filter((_row, index) => latestIndexes.includes(index)),
  };
}

function buildQuestionList({ source, t, formatDate }: ReportModel): SummaryList | undefined {
  const appointment = findReportAppointment(
    source.appointments,
    source.today,
    source.appointmentId,
  );
  if (!appointment || appointment.questions.length === 0) return undefined;
  return {
    title: t("report.pdf.questions.title", { date: formatDate(appointment.date) }),
    columns: [{ share: 4 }, { share: 96 }],
    rows: appointment.questions.map((text, index) => [
      { muted: `${index + 1}.` },
      { text: isolateText(text) },
    ]),
  };
}

export function buildSummaryLists(model: ReportModel): SummaryLists {
  const { source } = model;
  return {
    treatment: hasSection(source, "medications") ? buildTreatmentList(model) : undefined,
    labs: hasSection(source, "labs") ? buildLabList(model) : undefined,
    warnings: buildWarningList(model),
    questions: hasSection(source, "questions") ? buildQuestionList(model) : undefined,
  };
}
