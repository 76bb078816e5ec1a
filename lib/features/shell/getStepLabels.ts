import type { Translate } from "@/lib/i18n/translate";

/** The screen reader labels of the two buttons of a `Stepper` or a `ScaleInput`. */
export function getStepLabels(
  label: string,
  t: Translate,
): { decreaseLabel: string; increaseLabel: string } {
  return {
    decreaseLabel: t("common.decrease", { label }),
    increaseLabel: t("common.increase", { label }),
  };
}
