import type { TipFinding } from "@/lib/contracts/tip";
import { addDays, getTrailingRange, type DateRange, type LocalDate } from "@/lib/time/localDate";

import type { TipInput } from "./TipRule";
import { TIP_RULE_KEYS, TIP_RULES, type TipRuleKey } from "./tipRules";

const WINDOW_DAY_COUNT = 90;

export type RelevantTip = { id: string; ruleKey: TipRuleKey; finding: TipFinding };

/** The 90 days before `date`. The day itself is left out, because its records are incomplete. */
export function getTipRange(date: LocalDate): DateRange {
  return getTrailingRange(addDays(date, -1), WINDOW_DAY_COUNT);
}

/** The tips whose rule holds, in the order of `TIP_RULES`. */
export function evaluateTipRules(input: TipInput): RelevantTip[] {
  return TIP_RULE_KEYS.flatMap((ruleKey) => {
    const { minDifference, listCandidates } = TIP_RULES[ruleKey];
    return listCandidates(input).flatMap(({ comparison, ...parameters }) => {
      if (!comparison?.isSignificant || comparison.difference / minDifference < 1) return [];
      const { exposed, control } = comparison;
      return {
        id: parameters.subjectId ? `${ruleKey}:${parameters.subjectId}` : ruleKey,
        ruleKey,
        finding: { ...parameters, scoreType: input.scoreType, exposed, control },
      };
    });
  });
}
