import { addDays } from "@/lib/time/localDate";

import { evaluateTipRules } from "../evaluateTipRules";
import type { TipInput } from "../TipRule";
import { TIP_RULE_KEYS, type TipRuleKey } from "../tipRules";
import { DATES, simulateHistory } from "./simulateHistory";

const FINAL_DATE = "2027-04-04";

function listRuleKeys(input: TipInput) {
  return evaluateTipRules(input).map(({ ruleKey }) => ruleKey);
}

function listSeeds(length: number) {
  return Array.from({ length }, (_, seed) => seed);
}

describe("on random data, evaluated daily for 90 days", () => {
  const HISTORY_COUNT = 200;
  let ruleKeysByHistory: Set<TipRuleKey>[];

  beforeAll(() => {
    ruleKeysByHistory = listSeeds(HISTORY_COUNT).map((seed) => {
      const buildInput = simulateHistory(seed);
      return new Set(DATES.flatMap((date) => listRuleKeys(buildInput(addDays(date, 1)))));
    });
  });

  test.each(TIP_RULE_KEYS)("%s appears for under 5%% of histories", (ruleKey) => {
    const appearanceCount = ruleKeysByHistory.filter((ruleKeys) => ruleKeys.has(ruleKey)).length;

    expect(appearanceCount / HISTORY_COUNT).toBeLessThan(0.05);
  });
});

test.each(TIP_RULE_KEYS)("%s appears for at least 90%% of histories with its effect", (ruleKey) => {
  const matchingSeeds = listSeeds(50).filter((seed) =>
    listRuleKeys(simulateHistory(seed, ruleKey)(FINAL_DATE)).includes(ruleKey),
  );

  expect(matchingSeeds.length).toBeGreaterThanOrEqual(45);
});

describe("with a real effect of a yes/no symptom", () => {
  const input = simulateHistory(1, "yesNoSymptomScore")(FINAL_DATE);
  const mapScores = (getScore: (isYes: boolean) => number) =>
    input.checkIns.map((checkIn) => ({
      ...checkIn,
      score: getScore(checkIn.customValues[0]?.value === 1),
    }));

  test("the tip names the symptom and holds both means", () => {
    const checkIns = mapScores((isYes) => (isYes ? 6 : 2));

    expect(evaluateTipRules({ ...input, checkIns })).toContainEqual({
      id: "yesNoSymptomScore:dairy",
      ruleKey: "yesNoSymptomScore",
      finding: expect.objectContaining({
        subjectId: "dairy",
        exposed: expect.objectContaining({ mean: 6 }),
        control: expect.objectContaining({ mean: 2 }),
      }),
    });
  });

  test.each([
    [
      "a consistent difference below one point",
      { checkIns: mapScores((isYes) => (isYes ? 2.5 : 2)) },
    ],
    ["the opposite direction", { checkIns: mapScores((isYes) => (isYes ? 2 : 6)) }],
    ["check-ins of the other index", { scoreType: "SCCAI" as const }],
    [
      "an archived symptom",
      { customSymptoms: input.customSymptoms.map((symptom) => ({ ...symptom, archived: true })) },
    ],
  ])("%s gives no tip", (_, overrides) => {
    expect(listRuleKeys({ ...input, ...overrides })).not.toContain("yesNoSymptomScore");
  });
});
