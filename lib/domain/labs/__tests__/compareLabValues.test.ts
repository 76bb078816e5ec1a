import type { LabValue } from "@/lib/contracts/records";

import { compareLabValues } from "../compareLabValues";
import { splitComparator } from "../parseLabValue";

function buildValue(text: string): LabValue {
  const { comparator, remainder } = splitComparator(text);
  return { test: "crp", value: Number(remainder), comparator };
}

test.each([
  ["310", "142", "down"],
  ["142", "310", "up"],
  ["5", "5", "unchanged"],
  ["14", "<5", "down"],
  ["5", "<5", "down"],
  ["<5", "14", "up"],
  [">1800", "900", "down"],
  ["3", "<5", "unknown"],
  ["<10", "<5", "unknown"],
  [">1800", ">1800", "unknown"],
  [">1800", "2100", "unknown"],
])("%s followed by %s is %s", (previous, latest, expected) => {
  expect(compareLabValues(buildValue(previous), buildValue(latest))).toBe(expected);
});
