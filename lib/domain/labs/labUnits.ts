import type { LabTest } from "@/lib/contracts/records";

/** `factor` converts a value in this unit to the canonical unit. */
export type LabUnit = { symbol: string; factor: number };

/** The units in which a result can be typed. The first is the canonical unit, which is stored. */
export const LAB_UNITS: Record<LabTest, readonly [LabUnit, ...LabUnit[]]> = {
  calprotectin: [{ symbol: "µg/g", factor: 1 }],
  crp: [
    { symbol: "mg/L", factor: 1 },
    { symbol: "mg/dL", factor: 10 },
  ],
  hemoglobin: [
    { symbol: "g/dL", factor: 1 },
    { symbol: "g/L", factor: 0.1 },
  ],
  ferritin: [{ symbol: "ng/mL", factor: 1 }],
  albumin: [
    { symbol: "g/dL", factor: 1 },
    { symbol: "g/L", factor: 0.1 },
  ],
  drugLevel: [{ symbol: "µg/mL", factor: 1 }],
  weight: [
    { symbol: "kg", factor: 1 },
    { symbol: "lb", factor: 0.45359237 },
  ],
};

export function getCanonicalUnit(test: LabTest): string {
  return LAB_UNITS[test][0].symbol;
}
