import { z } from "zod";

import {
  MAX_MEDICATION_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  medicationClassSchema,
  type MedicationPhase,
} from "@/lib/contracts/medication";
import type { MedicationDraft } from "@/lib/data/medications/medicationThunks";
import {
  buildStepPhases,
  buildTaperSteps,
  countTaperSteps,
  type ScheduleStep,
} from "@/lib/domain/doses/buildStepPhases";
import { formatFullDate } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import type { LocalTime } from "@/lib/time/zonedTime";

import { FieldParser } from "./FieldParser";
import {
  DAYS_PER_UNIT,
  getTaperMode,
  MAX_INTERVAL_DAYS,
  MAX_STEP_COUNT,
  type MedicationValues,
  type ScheduleValues,
} from "./MedicationValues";

function parseTimes({ scheduleType, times }: ScheduleValues, parser: FieldParser): LocalTime[] {
  if (scheduleType === "asNeeded") return [];
  if (scheduleType === "interval") return times.slice(0, 1);
  times.forEach((time, index) => {
    if (times.indexOf(time) === index) return;
    parser.addIssue(["times", index], parser.t("medications.errors.duplicateTime"));
  });
  return [...times].sort();
}

function parseIntervalDays(
  path: (string | number)[],
  text: string,
  { intervalUnit }: ScheduleValues,
  parser: FieldParser,
): number {
  const unitDayCount = DAYS_PER_UNIT[intervalUnit];
  return unitDayCount * parser.parseCount(path, text, Math.floor(MAX_INTERVAL_DAYS / unitDayCount));
}

function parseEvenTaper(values: ScheduleValues, parser: FieldParser): ScheduleStep[] {
  const taper = {
    startDose: parser.parseDose(["dose"], values.dose),
    decrement: parser.parseDose(["taperDecrement"], values.taperDecrement),
    dayCount: parser.parseCount(["taperDayCount"], values.taperDayCount, MAX_INTERVAL_DAYS),
  };
  if (countTaperSteps(taper) > MAX_STEP_COUNT) {
    const message = parser.t("medications.errors.tooManySteps", { max: MAX_STEP_COUNT });
    parser.addIssue(["taperDecrement"], message);
  }
  return parser.hasIssues ? [] : buildTaperSteps(taper);
}

function parseCustomTaper({ taperSteps }: ScheduleValues, parser: FieldParser): ScheduleStep[] {
  return taperSteps.map(({ dose, duration }, index) => {
    const isOngoing = index === taperSteps.length - 1 && duration.trim() === "";
    return {
      dose: parser.parseDose(["taperSteps", index, "dose"], dose),
      dayCount: isOngoing
        ? undefined
        : parser.parseCount(["taperSteps", index, "duration"], duration, MAX_INTERVAL_DAYS),
    };
  });
}

function parseSteps(values: ScheduleValues, parser: FieldParser): ScheduleStep[] {
  if (getTaperMode(values) === "even") return parseEvenTaper(values, parser);
  if (getTaperMode(values) === "custom") return parseCustomTaper(values, parser);

  const dose = parser.parseDose(["dose"], values.dose);
  if (values.scheduleType !== "interval") return [{ dose }];
  const inductionSteps = values.inductionSteps.map((step, index) => ({
    dose: step.dose.trim() ? parser.parseDose(["inductionSteps", index, "dose"], step.dose) : dose,
    dayCount: parseIntervalDays(
      ["inductionSteps", index, "duration"],
      step.duration,
      values,
      parser,
    ),
  }));
  return [...inductionSteps, { dose }];
}

function parsePhases(values: ScheduleValues, parser: FieldParser): MedicationPhase[] {
  const { scheduleType, startDate } = values;
  const endDate = getTaperMode(values) === "none" ? values.endDate : null;
  const steps = parseSteps(values, parser);
  const unitRequired = parser.t("medications.errors.unitRequired");
  const template = {
    scheduleType,
    startDate,
    unit: parser.parseText(["unit"], values.unit, MAX_UNIT_LENGTH, unitRequired),
    times: parseTimes(values, parser),
    ...(endDate && { endDate }),
    ...(scheduleType === "interval" && {
      intervalDays: parseIntervalDays(["intervalCount"], values.intervalCount, values, parser),
    }),
  };
  if (parser.hasIssues) return [];

  const phases = buildStepPhases(template, steps);
  const lastStartDate = phases.at(-1)?.startDate ?? startDate;
  if (endDate && endDate < lastStartDate) {
    const date = formatFullDate(lastStartDate);
    parser.addIssue(["endDate"], parser.t("medications.errors.endBeforeStart", { date }));
  }
  return phases;
}

export function buildScheduleSchema(t: Translate): z.ZodType<MedicationPhase[], ScheduleValues> {
  return z
    .custom<ScheduleValues>()
    .transform((values, context) => parsePhases(values, new FieldParser(context, t)));
}

/** Without `hasSchedule`, the schedule fields are hidden and the draft has no phases. */
export function buildMedicationSchema(
  t: Translate,
  hasSchedule: boolean,
): z.ZodType<MedicationDraft, MedicationValues> {
  const nameRequired = t("medications.errors.nameRequired");
  return z
    .object({
      name: z
        .string()
        .transform((text, context) =>
          new FieldParser(context, t).parseText([], text, MAX_MEDICATION_NAME_LENGTH, nameRequired),
        ),
      medicationClass: medicationClassSchema,
      schedule: hasSchedule
        ? buildScheduleSchema(t)
        : z.custom<ScheduleValues>().transform((): MedicationPhase[] => []),
    })
    .transform(({ name, medicationClass, schedule }) => ({
      name,
      class: medicationClass,
      phases: schedule,
    }));
}
