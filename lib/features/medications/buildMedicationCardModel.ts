import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { getTakenDate } from "@/lib/domain/doses/Dose";
import { findCurrentPhase, findPhaseOnDate } from "@/lib/domain/doses/findPhase";
import { findTaperProgress, type TaperProgress } from "@/lib/domain/doses/findTaperProgress";
import { getIntervalDays } from "@/lib/domain/doses/listScheduledDoses";
import type { TextContext } from "@/lib/features/doses/useTextContext";
import { formatDate, formatWeekdayDate } from "@/lib/i18n/format";
import { countDaysBetween } from "@/lib/time/localDate";

import { describeRegimen, formatDoseAmount } from "./describeSchedule";

export type CountdownModel = {
  /** The elapsed share of the wait since the previous dose. */
  fraction: number;
  isOverdue: boolean;
  remainingText: string;
  dateText: string;
};
export type TaperModel = Pick<TaperProgress, "stepNumber" | "stepDoses"> & { nextText: string };

export type MedicationCardModel = {
  title: string;
  subtitle: string;
  countdown?: CountdownModel | undefined;
  taper?: TaperModel;
};

function buildCountdown(
  { doses, nextOpenDate }: MedicationState,
  phase: MedicationPhase,
  { t, today }: TextContext,
): CountdownModel | undefined {
  if (phase.scheduleType !== "interval" || !nextOpenDate) return undefined;
  const dayCount = countDaysBetween(today, nextOpenDate);
  const date = formatWeekdayDate(nextOpenDate, today);
  const previousDose = doses.findLast((dose) => dose.date < nextOpenDate);
  const waitDayCount =
    previousDose?.event?.status === "taken"
      ? countDaysBetween(getTakenDate(previousDose.event), nextOpenDate)
      : getIntervalDays(phase);
  const isOverdue = dayCount < 0;
  const remainingKey = isOverdue ? "overdue" : "dueIn";
  return {
    fraction: 1 - dayCount / Math.max(1, waitDayCount),
    isOverdue,
    remainingText:
      dayCount === 0
        ? t("medications.list.dueToday")
        : t(`medications.list.${remainingKey}`, { count: Math.abs(dayCount) }),
    dateText: t(`medications.list.${isOverdue ? "dueDate" : "nextDate"}`, { date }),
  };
}

function describeNextStep(
  { nextPhase, endDate }: TaperProgress,
  { t, today }: TextContext,
): string {
  if (!nextPhase)
    return t("medications.list.taperEnd", { date: formatDate(endDate ?? today, today) });
  const date = formatWeekdayDate(nextPhase.startDate, today);
  return t("medications.list.taperNext", { amount: formatDoseAmount(nextPhase), date });
}

function describeStatus(
  { medication, status }: MedicationState,
  { t, today }: TextContext,
): string {
  const statusText = t(`medications.statuses.${status}`);
  const endDate = medication.phases.at(-1)?.endDate;
  if (!endDate) return statusText;
  return t("medications.list.ended", { status: statusText, date: formatDate(endDate, today) });
}

function describeCardSchedule(
  medication: Medication,
  phase: MedicationPhase,
  taper: TaperProgress | null,
  { t, today }: TextContext,
): string {
  const startsLater = phase.scheduleType !== "interval" && phase.startDate > today;
  const date = formatDate(phase.startDate, today);
  if (taper && startsLater) return t("medications.list.taperStart", { date });
  if (taper) {
    const { stepNumber, stepCount } = taper;
    return t("medications.list.taperStep", { stepNumber, stepCount });
  }
  const regimen = describeRegimen(medication, phase, t);
  return startsLater ? t("medications.list.starts", { regimen, date }) : regimen;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function buildMedicationCardModel(
  state: MedicationState,
  context: TextContext,
): MedicationCardModel {
  const { t, today } = context;
  const { medication, status, nextOpenDate } = state;
  const currentPhase = findCurrentPhase(medication, today);
  if (status !== "current" || !currentPhase) {
    return { title: medication.name, subtitle: describeStatus(state, context) };
  }

  // An interval medication shows the dose that its countdown leads to.
  const showsNextDose = currentPhase.scheduleType === "interval" && nextOpenDate !== undefined;
  const phase = (showsNextDose && findPhaseOnDate(medication, nextOpenDate)) || currentPhase;
  const title = `${medication.name} ${formatDoseAmount(phase)}`;
  const className =
    medication.class === "other" ? [] : [t(`medications.classes.${medication.class}`)];
  const taper = findTaperProgress(medication, today);
  const schedule = describeCardSchedule(medication, phase, taper, context);
  const subtitle = capitalizeText([...className, schedule].join(" · "));

  if (taper)
    return { title, subtitle, taper: { ...taper, nextText: describeNextStep(taper, context) } };
  return { title, subtitle, countdown: buildCountdown(state, phase, context) };
}
