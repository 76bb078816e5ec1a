import type { Tip } from "@/lib/contracts/tip";
import type { Documents } from "@/lib/data/storage/registry";
import { TIP_RULE_KEYS } from "@/lib/domain/tips/tipRules";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";

export type TipModel = { id: string; message: string; evidence: string };

type TipSources = Pick<Documents, "customSymptoms" | "medications" | "wearableLink">;

/** Null when the tip is dismissed, or when its rule, subject or watch permission is gone. */
export function buildTipModel(
  tip: Tip,
  { customSymptoms, medications, wearableLink }: TipSources,
  t: Translate,
): TipModel | null {
  const ruleKey = TIP_RULE_KEYS.find((key) => key === tip.ruleKey);
  if (tip.dismissed || !tip.finding || !ruleKey) return null;
  const { subjectId, metric, scoreType, threshold = 0, exposed, control } = tip.finding;
  const subject = [...customSymptoms, ...medications].find(({ id }) => id === subjectId);
  if (subjectId !== undefined && !subject) return null;
  if (metric !== undefined && !wearableLink?.grantedMetrics.includes(metric)) return null;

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
