import type { Tip } from "@/lib/contracts/tip";
import { TIP_RULE_KEYS } from "@/lib/domain/tips/tipRules";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";

export type TipModel = { id: string; message: string; evidence: string };

/**
 * `subjects` holds the custom symptoms and medications. Null when the tip is dismissed, or when its
 * rule or its subject no longer exists.
 */
export function buildTipModel(
  tip: Tip,
  subjects: readonly { id: string; name: string }[],
  t: Translate,
): TipModel | null {
  const ruleKey = TIP_RULE_KEYS.find((key) => key === tip.ruleKey);
  if (tip.dismissed || !tip.finding || !ruleKey) return null;
  const { subjectId, scoreType, threshold = 0, exposed, control } = tip.finding;
  const subject = subjects.find(({ id }) => id === subjectId);
  if (subjectId !== undefined && !subject) return null;

  return {
    id: tip.id,
    message: t(`tips.rules.${ruleKey}`, {
      scoreType,
      exposed: formatNumber(exposed.mean),
      control: formatNumber(control.mean),
      threshold: formatNumber(threshold),
      thresholdDays: t("common.dayCount", { count: threshold }),
      name: subject?.name ?? "",
    }),
    evidence: t("tips.evidence", {
      exposedDays: t("common.dayCount", { count: exposed.dayCount }),
      controlDays: t("common.dayCount", { count: control.dayCount }),
    }),
  };
}
