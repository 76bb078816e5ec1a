import type { Medication } from "@/lib/contracts/medication";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import type { Dose } from "@/lib/domain/doses/Dose";
import { listDoses } from "@/lib/domain/doses/listDoses";
import { formatDoseAmount } from "@/lib/features/medications/describeSchedule";
import { formatRelativeDate } from "@/lib/i18n/format";
import { compareChronologically, HOUR_MS } from "@/lib/time/localDate";

import { describeDoseStatus, describeOverdueRisk } from "./describeDose";
import type { TextContext } from "./useTextContext";

const MAX_EARLY_TAP_MS = 4 * HOUR_MS;

export type NextDoseModel = {
  medication: Medication;
  dose: Dose;
  title: string;
  lines: string[];
  warning: string | undefined;
  /** False for a dose that is hours away, so that a second tap cannot record the following one. */
  canTake: boolean;
};

function findOpenDose(state: MedicationState, context: TextContext): Dose | undefined {
  const { medication, doses, overdueDose, nextOpenDate: date } = state;
  const dose = overdueDose ?? doses.find(({ status }) => status === "pending");
  if (dose || !date) return dose;
  return listDoses([medication], [], { ...context, startDate: date, endDate: date })[0];
}

function describeDueTime(dose: Dose, context: TextContext): string {
  const { t, now, today, formatTime } = context;
  if (dose.status === "missed") return describeDoseStatus(dose, today, context);
  const date = formatRelativeDate(dose.date, today, t);
  const key = Date.parse(dose.scheduledAt) <= now ? "due" : "next";
  return t(`medications.home.${key}`, { date, time: formatTime(dose.time) });
}

/** The earliest open dose. An overdue one gets a line of its own, so that it hides no other. */
export function buildNextDoseModel(
  states: readonly MedicationState[],
  context: TextContext,
): NextDoseModel[] {
  const openDoses = states
    .flatMap((state) => {
      const dose = findOpenDose(state, context);
      return dose ? [{ state, dose }] : [];
    })
    .sort((first, second) =>
      compareChronologically(first.dose.scheduledAt, second.dose.scheduledAt),
    );
  const overdueDoses = openDoses.filter(({ dose }) => dose.status === "missed");
  const [nextDose, ...laterDoses] = openDoses.filter(({ dose }) => dose.status === "pending");
  const concurrentCount = laterDoses.filter(
    ({ dose }) => dose.scheduledAt === nextDose?.dose.scheduledAt,
  ).length;

  return [...overdueDoses, ...(nextDose ? [nextDose] : [])].map(({ state, dose }) => {
    const hasConcurrentDoses = dose === nextDose?.dose && concurrentCount > 0;
    const concurrentText = context.t("medications.home.moreDoses", { count: concurrentCount });
    const remainingMs = Date.parse(dose.scheduledAt) - context.now;
    return {
      medication: state.medication,
      dose,
      title: `${state.medication.name} ${formatDoseAmount(dose)}`,
      lines: [describeDueTime(dose, context), ...(hasConcurrentDoses ? [concurrentText] : [])],
      warning: describeOverdueRisk(state, dose, context),
      canTake: dose.date <= context.today && remainingMs <= MAX_EARLY_TAP_MS,
    };
  });
}
