import type { TipFinding } from "@/lib/contracts/tip";
import { TIP_RULE_KEYS } from "@/lib/domain/tips/tipRules";
import { createTranslate } from "@/lib/i18n/translate";
import { buildWearableLink } from "@/test/healthBuilders";
import { buildBiologic } from "@/test/medicationBuilders";

import { buildTipModel } from "../buildTipModel";

const t = createTranslate("patient");
const sources = {
  customSymptoms: [],
  medications: [buildBiologic()],
  wearableLink: buildWearableLink({ grantedMetrics: ["steps"] }),
};

function buildTip(ruleKey: string, overrides: Partial<TipFinding> = {}) {
  const finding: TipFinding = {
    scoreType: "HBI",
    exposed: { mean: 5.25, dayCount: 9 },
    control: { mean: 2.5, dayCount: 40 },
    ...overrides,
  };
  return { id: ruleKey, ruleKey, dismissed: false, finding };
}

test.each(TIP_RULE_KEYS)("%s states both of its means", (ruleKey) => {
  expect(buildTipModel(buildTip(ruleKey), sources, t)?.message).toMatch(/ 5\.3\b.* 2\.5\.$/);
});

test.each(TIP_RULE_KEYS)("%s does not address a caregiver as the patient", (ruleKey) => {
  const model = buildTipModel(buildTip(ruleKey), sources, createTranslate("caregiver"));

  expect(model?.message).toContain("their");
});

test.each([
  ["a deleted medication", buildTip("doseCycleEnd", { subjectId: "deleted" })],
  ["a revoked metric", buildTip("shortSleepStools", { metric: "sleepMin" })],
  ["an unknown rule", buildTip("removedRule")],
])("a stored tip about %s is not shown", (_, tip) => {
  expect(buildTipModel(tip, sources, t)).toBeNull();
});
