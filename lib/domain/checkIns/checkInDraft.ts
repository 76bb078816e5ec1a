import type {
  CheckIn,
  CheckInAnswers,
  CustomSymptom,
  CustomValue,
  StoolEntry,
} from "@/lib/contracts/checkIn";
import type { Condition } from "@/lib/contracts/profile";

import { summarizeStoolEntries, type StoolSummary } from "../scoring/summarizeStoolEntries";

/** What a form holds. `abdominalMass` is null, not absent, while it is not assessed. */
export type CheckInDraft = Omit<CheckInAnswers, "abdominalMass"> & {
  abdominalMass: number | null;
  customValues: CustomValue[];
  note: string;
};

export type StoolCountName = "stools" | "liquidStools" | "nightStools";
export type StoolCounts = Pick<CheckInAnswers, StoolCountName>;

export const SYMPTOM_FREE_DRAFT: CheckInDraft = {
  wellbeing: 0,
  energy: 10,
  pain: 0,
  stools: 0,
  liquidStools: 0,
  nightStools: 0,
  urgency: 0,
  blood: 0,
  abdominalMass: null,
  complications: [],
  extraIntestinal: [],
  customValues: [],
  note: "",
};

const STOOL_ANSWER_NAMES = ["stools", "liquidStools", "nightStools", "urgency", "blood"] as const;

export function toDraft(checkIn: CheckIn): CheckInDraft {
  const { id, date, source, score, scoreType, updatedAt, ...answers } = checkIn;
  return { ...answers, abdominalMass: answers.abdominalMass ?? null, note: answers.note ?? "" };
}

/** Another day's answers as a starting point, without its note or its archived symptoms. */
export function copyAnswers(checkIn: CheckIn, activeSymptoms: CustomSymptom[]): CheckInDraft {
  const customValues = checkIn.customValues.filter(({ symptomId }) =>
    activeSymptoms.some(({ id }) => id === symptomId),
  );
  return { ...toDraft(checkIn), customValues, note: "" };
}

/** Raises each answer that the stool entries exceed, and lowers none. */
export function raiseToStoolLog(draft: CheckInDraft, entries: readonly StoolEntry[]): CheckInDraft {
  const logged = summarizeStoolEntries(entries);
  const raisedDraft = { ...draft };
  for (const name of STOOL_ANSWER_NAMES) raisedDraft[name] = Math.max(draft[name], logged[name]);
  return raisedDraft;
}

/** For a new check-in: a day that has stool entries takes its counts from them. */
export function prefillFromStoolLog(
  draft: CheckInDraft,
  entries: readonly StoolEntry[],
): CheckInDraft {
  if (entries.length === 0) return draft;
  return raiseToStoolLog({ ...draft, stools: 0, liquidStools: 0, nightStools: 0 }, entries);
}

export function isExceededByStoolLog(
  answers: StoolSummary,
  entries: readonly StoolEntry[],
): boolean {
  const logged = summarizeStoolEntries(entries);
  return STOOL_ANSWER_NAMES.some((name) => logged[name] > answers[name]);
}

/** Sets one count, and moves the others so that the total still includes both parts. */
export function setStoolCount(
  counts: StoolCounts,
  name: StoolCountName,
  count: number,
): StoolCounts {
  const stools = name === "stools" ? count : Math.max(counts.stools, count);
  return {
    stools,
    liquidStools: Math.min(counts.liquidStools, stools),
    nightStools: Math.min(counts.nightStools, stools),
    [name]: count,
  };
}

/** Null removes the value, which leaves the symptom unanswered. */
export function setCustomValue(
  customValues: CustomValue[],
  symptomId: string,
  value: number | null,
): CustomValue[] {
  const otherValues = customValues.filter((entry) => entry.symptomId !== symptomId);
  return value === null ? otherValues : [...otherValues, { symptomId, value }];
}

export function getCustomValue(customValues: CustomValue[], symptomId: string): number | null {
  return customValues.find((entry) => entry.symptomId === symptomId)?.value ?? null;
}

/** The answers that `condition` asks for. The items of the other index are dropped. */
export function toAnswers(draft: CheckInDraft, condition: Condition): CheckInAnswers {
  const { abdominalMass, customValues, note, ...answers } = draft;
  const stools = Math.max(answers.stools, answers.liquidStools, answers.nightStools);
  if (condition === "uc") return { ...answers, stools, complications: [] };
  return {
    ...answers,
    stools,
    extraIntestinal: [],
    ...(abdominalMass !== null && { abdominalMass }),
  };
}
