import { MAX_STOOL_COUNT, type CustomSymptom } from "@/lib/contracts/checkIn";
import type { Condition } from "@/lib/contracts/profile";
import {
  getCustomValue,
  setCustomValue,
  setStoolCount,
  type CheckInDraft,
  type StoolCountName,
} from "@/lib/domain/checkIns/checkInDraft";
import {
  describeCustomValue,
  describeLevel,
  listLevelOptions,
  type LevelName,
} from "@/lib/features/checkIn/answerLevels";
import { FINDING_FIELDS, setFinding, type Finding } from "@/lib/features/checkIn/findings";
import type { Translate } from "@/lib/i18n/translate";

/** One question, answered with a minus and a plus button. */
export type WatchPage = {
  question: string;
  /** Null while an optional question is unanswered, which is one step below 0. */
  value: number | null;
  valueText: string;
  max: number;
  isOptional: boolean;
  getChanges: (value: number | null) => Partial<CheckInDraft>;
};

function buildLevelPage(draft: CheckInDraft, name: LevelName, t: Translate): WatchPage {
  return {
    question: t(`checkIn.questions.${name}`),
    value: draft[name],
    valueText: describeLevel(name, draft[name], t),
    max: listLevelOptions(name, t).length - 1,
    isOptional: name === "abdominalMass",
    getChanges: (value) => ({ [name]: value }),
  };
}

function buildCountPage(draft: CheckInDraft, name: StoolCountName, t: Translate): WatchPage {
  return {
    question: t(`checkIn.questions.${name}`),
    value: draft[name],
    valueText: String(draft[name]),
    max: MAX_STOOL_COUNT,
    isOptional: false,
    getChanges: (value) => setStoolCount(draft, name, value ?? 0),
  };
}

function buildCustomPage(
  question: string,
  type: CustomSymptom["type"],
  value: number | null,
  t: Translate,
): Omit<WatchPage, "isOptional" | "getChanges"> {
  const valueText = describeCustomValue(type, value, t);
  return { question, value, valueText, max: type === "scale" ? 10 : 1 };
}

export function buildDailyPages(
  draft: CheckInDraft,
  symptoms: CustomSymptom[],
  t: Translate,
): WatchPage[] {
  const energyPage: WatchPage = {
    ...buildCustomPage(t("checkIn.questions.energy"), "scale", draft.energy, t),
    isOptional: false,
    getChanges: (value) => ({ energy: value ?? 0 }),
  };
  const symptomPages = symptoms.map(({ id, name, type }): WatchPage => ({
    ...buildCustomPage(name, type, getCustomValue(draft.customValues, id), t),
    isOptional: true,
    getChanges: (value) => ({ customValues: setCustomValue(draft.customValues, id, value) }),
  }));
  return [
    buildLevelPage(draft, "wellbeing", t),
    energyPage,
    buildLevelPage(draft, "pain", t),
    buildCountPage(draft, "stools", t),
    buildCountPage(draft, "liquidStools", t),
    buildCountPage(draft, "nightStools", t),
    buildLevelPage(draft, "urgency", t),
    buildLevelPage(draft, "blood", t),
    ...symptomPages,
  ];
}

/** The page that asks whether the rare items apply. "No" clears them. */
export function buildFindingsGatePage(hasFindings: boolean, t: Translate): WatchPage {
  return {
    ...buildCustomPage(t("checkIn.watch.hasFindings"), "bool", Number(hasFindings), t),
    isOptional: false,
    getChanges: (value) =>
      value === 1 ? {} : { complications: [], extraIntestinal: [], abdominalMass: null },
  };
}

export function buildFindingPages(
  draft: CheckInDraft,
  condition: Condition,
  t: Translate,
): WatchPage[] {
  const { name, findings } = FINDING_FIELDS[condition];
  const selected: Finding[] = draft[name];
  const pages = findings.map((finding): WatchPage => {
    const question = t(`checkIn.findings.names.${finding}`);
    return {
      ...buildCustomPage(question, "bool", Number(selected.includes(finding)), t),
      isOptional: false,
      getChanges: (value) => ({ [name]: setFinding(selected, finding, value === 1) }),
    };
  });
  return condition === "crohns" ? [...pages, buildLevelPage(draft, "abdominalMass", t)] : pages;
}
