import type { LabTest, LabValue } from "@/lib/contracts/records";

import { parseDecimal } from "../input/parseDecimal";
import { findLabUnit, getCanonicalUnit, toCanonicalValue } from "./labUnits";

export type Comparator = LabValue["comparator"];

export type ParsedLabValue =
  | { status: "valid"; labValue: LabValue }
  | { status: "ambiguous"; numberText: string }
  | { status: "invalid" | "unknownUnit" | "implausible" };

/** In canonical units. These are far outside any reference range, and only catch a wrong unit. */
const PLAUSIBLE_RANGES: Record<LabTest, { min: number; max: number }> = {
  calprotectin: { min: 0, max: 100_000 },
  crp: { min: 0, max: 1000 },
  hemoglobin: { min: 2, max: 30 },
  ferritin: { min: 0, max: 500_000 },
  albumin: { min: 0.7, max: 7 },
  drugLevel: { min: 0, max: 10_000 },
  weight: { min: 1, max: 700 },
};

export function splitComparator(text: string): { comparator: Comparator; remainder: string } {
  const trimmedText = text.trim();
  const sign = trimmedText.charAt(0).normalize("NFKC");
  if (sign !== "<" && sign !== ">") return { comparator: undefined, remainder: trimmedText };
  return { comparator: sign, remainder: trimmedText.slice(1).trim() };
}

/**
 * Parses a result as a lab prints it, such as `142`, `<5` or `1,4 mg/dL`, into the canonical unit
 * of `test`. A unit in `text` takes precedence over `selectedUnit`.
 */
export function parseLabValue(test: LabTest, text: string, selectedUnit: string): ParsedLabValue {
  const { comparator, remainder } = splitComparator(text);
  const [, numberText = "", typedUnit = ""] =
    /^([\d.,\s]*)(.*)$/.exec(remainder.normalize("NFKC")) ?? [];

  const parsed = parseDecimal(numberText);
  if (parsed.status === "ambiguous") return { status: "ambiguous", numberText };
  if (parsed.status === "invalid") return parsed;
  const unit = findLabUnit(test, typedUnit || selectedUnit);
  if (!unit) return { status: /^[a-z\u03BC]/i.test(typedUnit) ? "unknownUnit" : "invalid" };

  const value = toCanonicalValue(parsed.value, unit);
  const { min, max } = PLAUSIBLE_RANGES[test];
  if (value < min || value > max) return { status: "implausible" };
  return {
    status: "valid",
    labValue: {
      test,
      value,
      ...(comparator && { comparator }),
      ...(unit.symbol !== getCanonicalUnit(test) && { enteredUnit: unit.symbol }),
    },
  };
}
