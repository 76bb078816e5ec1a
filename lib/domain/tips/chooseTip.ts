import type { Tip } from "@/lib/contracts/tip";
import { compareChronologically, type LocalDate } from "@/lib/time/localDate";

import type { RelevantTip } from "./evaluateTipRules";

/** The tip of `date`, also when it has been dismissed since. */
export function findShownTip(storedTips: readonly Tip[], date: LocalDate): Tip | undefined {
  return storedTips.find(({ shownDate }) => shownDate === date);
}

/** The relevant tip that was shown least recently. A dismissed one is never chosen. */
export function chooseTip(
  relevantTips: readonly RelevantTip[],
  storedTips: readonly Tip[],
): RelevantTip | undefined {
  const storedTipsById = new Map(storedTips.map((tip) => [tip.id, tip]));
  const getShownDate = ({ id }: RelevantTip): string => storedTipsById.get(id)?.shownDate ?? "";
  return relevantTips
    .filter(({ id }) => !storedTipsById.get(id)?.dismissed)
    .sort((first, second) => compareChronologically(getShownDate(first), getShownDate(second)))[0];
}
