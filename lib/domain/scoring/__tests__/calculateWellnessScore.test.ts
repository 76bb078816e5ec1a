import { calculateWellnessScore } from "../calculateWellnessScore";

test.each([
  [{ scoreType: "HBI", score: 8, pain: 2, energy: 5 }, 48],
  [{ scoreType: "SCCAI", score: 5, pain: 0, energy: 8 }, 80],
  [{ scoreType: "HBI", score: 0, pain: 0, energy: 10 }, 100],
  [{ scoreType: "HBI", score: 40, pain: 0, energy: 10 }, 40],
  [{ scoreType: "SCCAI", score: 19, pain: 3, energy: 0 }, 0],
])("wellness of %j is %i", (input, expected) => {
  expect(calculateWellnessScore(input)).toBe(expected);
});
