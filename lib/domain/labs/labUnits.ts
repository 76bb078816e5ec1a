import type { LabTest, LabValue } from "@/lib/contracts/records";

/** `factor` converts a value in this unit to the canonical unit. */
export type LabUnit = { symbol: string; factor: number };

/** The units in which a result can be typed. The first is the canonical unit, which is stored. */
export const LAB_UNITS: Record<LabTest, readonly [LabUnit, ...LabUnit[]]> = {
  calprotectin: [
    { symbol: "µg/g", factor: 1 },
    { symbol: "mg/kg", factor: 1 },
  ],
  crp: [
    { symbol: "mg/L", factor: 1 },
    { symbol: "mg/dL", factor: 10 },
  ],
  hemoglobin: [
    { symbol: "g/dL", factor: 1 },
    { symbol: "g/L", factor: 0.1 },
  ],
  ferritin: [
    { symbol: "ng/mL", factor: 1 },
    { symbol: "µg/L", factor: 1 },
  ],
  albumin: [
    { symbol: "g/dL", factor: 1 },
    { symbol: "g/L", factor: 0.1 },
  ],
  drugLevel: [
    { symbol: "µg/mL", factor: 1 },
    { symbol: "mg/L", factor: 1 },
  ],
  weight: [
    { symbol: "kg", factor: 1 },
    { symbol: "lb", factor: 0.45359237 },
  ],
};

export function getCanonicalUnit(test: LabTest): string {
  return LAB_UNITS[test][0].symbol;
}

/** NFKC turns the micro sign into the Greek mu. Keyboards without either type `u` or `mc`. */
function normalizeSymbol(symbol: string): string {
  return symbol
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s/g, "")
    .replace(/^(\u03BC|mc)/, "u")
    .replace(/^lbs$/, "lb");
}

export function findLabUnit(test: LabTest, symbol: string): LabUnit | undefined {
  return LAB_UNITS[test].find((unit) => normalizeSymbol(unit.symbol) === normalizeSymbol(symbol));
}

// In both directions, toPrecision removes the binary error of a product such as 124 * 0.1.

export function toCanonicalValue(value: number, unit: LabUnit): number {
  return Number((value * unit.factor).toPrecision(12));
}

/** The number and the unit as the user typed them. */
export function toEnteredValue({ test, value, enteredUnit }: LabValue): {
  value: number;
  symbol: string;
} {
  const { factor, symbol } = findLabUnit(test, enteredUnit ?? "") ?? LAB_UNITS[test][0];
  return { value: Number((value / factor).toPrecision(10)), symbol };
}
