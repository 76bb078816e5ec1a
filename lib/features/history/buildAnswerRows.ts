import type { CheckIn, CustomSymptom } from "@/lib/contracts/checkIn";
import { getCustomValue } from "@/lib/domain/checkIns/checkInDraft";
import {
  describeCustomValue,
  describeLevel,
  type LevelName,
} from "@/lib/features/checkIn/answerLevels";
import type { Translate } from "@/lib/i18n/translate";

export type AnswerRow = { label: string; value: string };

/** Every answer of a check-in as text, including those of symptoms that are now archived. */
export function buildAnswerRows(
  checkIn: CheckIn,
  symptoms: CustomSymptom[],
  t: Translate,
): AnswerRow[] {
  const buildLevelRow = (name: LevelName): AnswerRow => ({
    label: t(`checkIn.questions.${name}`),
    value: describeLevel(name, checkIn[name] ?? null, t),
  });
  const countRows = (["stools", "liquidStools", "nightStools"] as const).map((name) => ({
    label: t(`checkIn.questions.${name}`),
    value: String(checkIn[name]),
  }));
  const findingRows = [...checkIn.complications, ...checkIn.extraIntestinal].map((finding) => ({
    label: t(`checkIn.findings.names.${finding}`),
    value: t("common.yes"),
  }));
  const symptomRows = symptoms.flatMap(({ id, name, type }) => {
    const value = getCustomValue(checkIn.customValues, id);
    return value === null ? [] : [{ label: name, value: describeCustomValue(type, value, t) }];
  });

  return [
    buildLevelRow("wellbeing"),
    {
      label: t("checkIn.questions.energy"),
      value: describeCustomValue("scale", checkIn.energy, t),
    },
    buildLevelRow("pain"),
    ...countRows,
    buildLevelRow("urgency"),
    buildLevelRow("blood"),
    ...(checkIn.scoreType === "HBI" ? [buildLevelRow("abdominalMass")] : []),
    ...findingRows,
    ...symptomRows,
  ];
}
