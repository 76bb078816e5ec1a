import type { MedicationPhase } from "@/lib/contracts/medication";
import { findPhaseOnDate } from "@/lib/domain/doses/findPhase";
import { isSingleDosePhase } from "@/lib/domain/doses/findPhaseAfterInduction";
import { listNextDoseDates } from "@/lib/domain/doses/listNextDoseDates";
import { listDoseDates } from "@/lib/domain/doses/listScheduledDoses";
import { calculateSum } from "@/lib/domain/statistics/descriptiveStatistics";
import type { TextContext } from "@/lib/features/doses/useTextContext";
import { formatDate, formatWeekdayDate } from "@/lib/i18n/format";

import { describeSchedule, formatDoseAmount } from "./describeSchedule";

const LISTED_DOSE_COUNT = 5;

export type ScheduleRow = { label: string; value: string };
export type ScheduleModel = { rows: ScheduleRow[]; notes: string[] };

export function buildPhaseRow(phase: MedicationPhase, { t, today }: TextContext): ScheduleRow {
  const date = formatDate(phase.startDate, today);
  if (isSingleDosePhase(phase)) return { label: date, value: formatDoseAmount(phase) };
  const value = describeSchedule(phase, t);
  if (!phase.endDate) return { label: t("medications.schedule.from", { date }), value };
  if (phase.endDate === phase.startDate) return { label: date, value };
  const label = `${formatDate(phase.startDate, phase.endDate)} – ${formatDate(phase.endDate, today)}`;
  return { label, value };
}

function listIntervalRows(phases: MedicationPhase[], { today }: TextContext): ScheduleRow[] {
  const dateCount = Math.max(LISTED_DOSE_COUNT, phases.length);
  return listNextDoseDates({ phases }, today, dateCount).flatMap((date) => {
    const phase = findPhaseOnDate({ phases }, date);
    return phase ? { label: formatWeekdayDate(date, today), value: formatDoseAmount(phase) } : [];
  });
}

/** The last dose and the total of a schedule that ends, or the interval of one that goes on. */
function describeEnd(phases: MedicationPhase[], { t, today }: TextContext): string | null {
  const [firstPhase, lastPhase] = [phases[0], phases.at(-1)];
  if (!firstPhase || !lastPhase) return t("medications.schedule.noDoses");
  if (!lastPhase.endDate) {
    const schedule = describeSchedule(lastPhase, t);
    return lastPhase.scheduleType === "interval"
      ? t("medications.schedule.continues", { schedule })
      : null;
  }

  const range = { startDate: firstPhase.startDate, endDate: lastPhase.endDate };
  const lastDate = listDoseDates(lastPhase, range).at(-1);
  if (!lastDate) return null;
  const date = formatDate(lastDate, today);
  const { unit } = lastPhase;
  if (phases.some((phase) => phase.unit !== unit))
    return t("medications.schedule.lastDose", { date });
  const dose = calculateSum(
    phases.map((phase) => phase.dose * phase.times.length * listDoseDates(phase, range).length),
  );
  return t("medications.schedule.courseTotal", { date, amount: formatDoseAmount({ dose, unit }) });
}

/** A row for each of the next doses of an interval schedule, or else a row for each phase. */
export function buildScheduleModel(phases: MedicationPhase[], context: TextContext): ScheduleModel {
  const isInterval = phases.every((phase) => phase.scheduleType === "interval");
  const times = phases[0]?.times.map(context.formatTime).join(", ");
  const notes = [
    describeEnd(phases, context),
    times && context.t("medications.schedule.times", { times }),
  ];
  return {
    rows: isInterval
      ? listIntervalRows(phases, context)
      : phases.map((phase) => buildPhaseRow(phase, context)),
    notes: notes.filter((note): note is string => Boolean(note)),
  };
}
