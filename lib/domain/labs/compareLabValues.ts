import type { LabValue } from "@/lib/contracts/records";

export type LabChange = "up" | "down" | "unchanged" | "unknown";

function isCertainlyBelow(lower: LabValue, upper: LabValue): boolean {
  if (lower.comparator === ">" || upper.comparator === "<") return false;
  const hasBound = lower.comparator === "<" || upper.comparator === ">";
  return hasBound ? lower.value <= upper.value : lower.value < upper.value;
}

/** `unknown` when a comparator hides the direction: `<5` after 3 may be a rise or a fall. */
export function compareLabValues(previous: LabValue, latest: LabValue): LabChange {
  if (isCertainlyBelow(latest, previous)) return "down";
  if (isCertainlyBelow(previous, latest)) return "up";
  return previous.comparator || latest.comparator ? "unknown" : "unchanged";
}
