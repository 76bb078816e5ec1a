import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import {
  listMedicationChanges,
  type MedicationChange,
} from "@/lib/domain/report/medicationHistory";
import { describeRegimen, formatDoseAmount } from "@/lib/features/medications/describeSchedule";
import type { Translate } from "@/lib/i18n/translate";

import type { ReportModel } from "../buildReportModel";
import { html, isolateText, type Html } from "./html";
import { renderHeading, renderName, renderTable } from "./renderTable";

export function describePhase(
  medication: Medication,
  phase: MedicationPhase,
  t: Translate,
): string {
  return t("medications.schedule.summary", {
    amount: formatDoseAmount({ dose: phase.dose, unit: isolateText(phase.unit) }),
    frequency: describeRegimen(medication, phase, t),
  });
}

function describeChange(change: MedicationChange, t: Translate): string {
  return t(`report.pdf.changes.${change.kind}`, {
    ...("phase" in change && { schedule: describePhase(change.medication, change.phase, t) }),
    ...("previousPhase" in change && {
      previousSchedule: describePhase(change.medication, change.previousPhase, t),
    }),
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
