import type { MedicationPhase } from "@/lib/contracts/medication";
import type { Treatment } from "@/lib/domain/report/listTreatments";
import {
  listMedicationChanges,
  type MedicationChange,
} from "@/lib/domain/report/medicationHistory";
import { describeSchedule } from "@/lib/features/medications/describeSchedule";
import { MISSING_VALUE } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";

import type { ReportModel } from "../buildReportModel";
import { html, isolateText, type Html, type HtmlContent } from "./html";
import { renderHeading, renderMuted, renderName, renderTable } from "./renderTable";

export function describePhase(phase: MedicationPhase, t: Translate): string {
  return describeSchedule({ ...phase, unit: isolateText(phase.unit) }, t);
}

function describeChange(change: MedicationChange, t: Translate): string {
  return t(`report.pdf.changes.${change.kind}`, {
    ...("phase" in change && { schedule: describePhase(change.phase, t) }),
    ...("previousPhase" in change && { previousSchedule: describePhase(change.previousPhase, t) }),
  });
}

export function renderMedicationChanges(model: ReportModel): Html | null {
  const { source, t, formatDate } = model;
  const changes = listMedicationChanges(source.medications, source.range);
  if (changes.length === 0) return null;
  const columns = [
    { label: t("report.pdf.date"), share: 14 },
    { label: t("report.pdf.treatment.medicine"), share: 28 },
    { label: t("report.pdf.changes.change"), share: 58 },
  ];
  const rows = changes.map((change) => [
    formatDate(change.date),
    renderName(change.medication.name),
    describeChange(change, t),
  ]);
  return html`<section>
    ${renderHeading(t("report.pdf.changes.title"))} ${renderTable(columns, rows)}
  </section>`;
}

function listAdherenceRows(treatment: Treatment, { t, formatDate }: ReportModel): HtmlContent[][] {
  const { medication, adherence, doses } = treatment;
  const name = renderName(medication.name);
  const rows: HtmlContent[][] = [];
  if (adherence) {
    const { takenCount, skippedCount, missedCount, percent } = adherence;
    const lastNotTaken = doses.findLast(({ status }) => ["skipped", "missed"].includes(status));
    const meter = html`<span class="meter"><span style="width:${percent}%"></span></span>`;
    rows.push([
      name,
      takenCount,
      skippedCount,
      missedCount,
      html`${meter}<b>${percent}%</b>`,
      lastNotTaken ? formatDate(lastNotTaken.date) : MISSING_VALUE,
    ]);
  }
  const asNeededCount = doses.filter(
    ({ scheduleType, status }) => scheduleType === "asNeeded" && status === "taken",
  ).length;
  if (asNeededCount > 0) {
    const label = renderMuted(t("report.pdf.adherence.asNeeded"));
    rows.push([name, asNeededCount, MISSING_VALUE, MISSING_VALUE, label, MISSING_VALUE]);
  }
  return rows;
}

export function renderAdherence(model: ReportModel): Html | null {
  const { treatments, t } = model;
  const rows = treatments.flatMap((treatment) => listAdherenceRows(treatment, model));
  if (rows.length === 0) return null;
  const columns = [
    { label: t("report.pdf.treatment.medicine"), share: 30 },
    { label: t("report.pdf.adherence.taken"), share: 10 },
    { label: t("report.pdf.adherence.skipped"), share: 10 },
    { label: t("report.pdf.adherence.missed"), share: 10 },
    { label: t("report.pdf.adherence.percent"), share: 24 },
    { label: t("report.pdf.adherence.lastNotTaken"), share: 16 },
  ];
  return html`<section class="block">
    ${renderHeading(t("report.pdf.adherence.title"), t("report.pdf.adherence.note"))}
    ${renderTable(columns, rows)}
  </section>`;
}
