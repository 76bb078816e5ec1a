import fc from "fast-check";

import { buildAnswers } from "@/test/checkInBuilders";

import { calculateClinicalScore } from "../calculateClinicalScore";
import { getScoreBand } from "../scoreBands";

test.each([
  [{ wellbeing: 2, pain: 2, liquidStools: 1, abdominalMass: 1 }, 6, "mild"],
  [{ wellbeing: 2, pain: 3, liquidStools: 10, abdominalMass: 2 }, 17, "severe"],
  [{ wellbeing: 2, pain: 2, liquidStools: 3, complications: ["arthralgia"] }, 8, "moderate"],
])("HBI of %j is %i, %s", (answers, score, band) => {
  expect(calculateClinicalScore("crohns", buildAnswers(answers))).toEqual({
    scoreType: "HBI",
    score,
    band,
  });
});

test.each([
  [
    {
      stools: 7,
      nightStools: 2,
      urgency: 2,
      blood: 1,
      wellbeing: 2,
      extraIntestinal: ["arthritis", "uveitis"],
    },
    9,
    "active",
  ],
  [{ stools: 4, nightStools: 1 }, 1, "remission"],
])("SCCAI of %j is %i, %s", (answers, score, band) => {
  expect(calculateClinicalScore("uc", buildAnswers(answers))).toEqual({
    scoreType: "SCCAI",
    score,
    band,
  });
});

test.each([
  [3, 0],
  [4, 1],
  [6, 1],
  [7, 2],
  [9, 2],
  [10, 3],
])("%i stools by day give %i SCCAI points", (stools, score) => {
  expect(calculateClinicalScore("uc", buildAnswers({ stools })).score).toBe(score);
});

test.each([
  [1, 1],
  [3, 1],
  [4, 2],
])("%i stools at night give %i SCCAI points", (nightStools, score) => {
  expect(calculateClinicalScore("uc", buildAnswers({ nightStools })).score).toBe(score);
});

test.each([
  ["HBI", 4, "remission"],
  ["HBI", 5, "mild"],
  ["HBI", 7, "mild"],
  ["HBI", 16, "moderate"],
  ["SCCAI", 2, "remission"],
  ["SCCAI", 3, "mild"],
  ["SCCAI", 4, "mild"],
  ["SCCAI", 5, "active"],
])("%s %i is in the %s band", (scoreType, score, band) => {
  expect(getScoreBand({ scoreType, score })).toBe(band);
});

test("one more stool never lowers SCCAI", () => {
  const calculateScore = (answers) => calculateClinicalScore("uc", buildAnswers(answers)).score;
  fc.assert(
    fc.property(fc.nat(20), fc.nat(20), (dayStools, nightStools) => {
      const stools = dayStools + nightStools;
      expect(calculateScore({ stools: stools + 1, nightStools })).toBeGreaterThanOrEqual(
        calculateScore({ stools, nightStools }),
      );
    }),
    { seed: 1 },
  );
});
