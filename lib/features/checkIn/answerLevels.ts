import type { Translate } from "@/lib/i18n/translate";
import type { SegmentOption } from "@/lib/ui/SegmentedControl";

/** The questions whose answers are named levels. */
export type LevelName = "wellbeing" | "pain" | "urgency" | "blood" | "abdominalMass";

export function listLevelOptions(name: LevelName, t: Translate): SegmentOption<number>[] {
  const options = ([0, 1, 2, 3] as const).map((value) => ({
    value,
    label: t(`checkIn.levels.${name}.${value}`),
  }));
  if (name !== "wellbeing") return options;
  return [...options, { value: 4, label: t("checkIn.levels.wellbeing.4") }];
}

export function describeLevel(name: LevelName, level: number | null, t: Translate): string {
  const option = listLevelOptions(name, t).find(({ value }) => value === level);
  return option?.label ?? t("checkIn.notAssessed");
}

/** `Urgency: Hurry` */
export function describeLabeledLevel(name: LevelName, level: number, t: Translate): string {
  const label = t(`checkIn.questions.${name}`);
  return t("checkIn.labeledLevel", { label, level: describeLevel(name, level, t) });
}

export function describeCustomValue(
  type: "scale" | "bool",
  value: number | null,
  t: Translate,
): string {
  if (value === null) return t("checkIn.notAnswered");
  if (type === "scale") return t("checkIn.outOfTen", { value });
  return t(value === 1 ? "common.yes" : "common.no");
}
