import { MAX_STOOL_COUNT, type CheckInAnswers, type StoolEntry } from "@/lib/contracts/checkIn";

export type StoolSummary = Pick<
  CheckInAnswers,
  "stools" | "liquidStools" | "nightStools" | "urgency" | "blood"
>;

/** Turns one day's entries into check-in answers: the counts, and the worst urgency and blood. */
export function summarizeStoolEntries(entries: readonly StoolEntry[]): StoolSummary {
  const limitCount = (count: number): number => Math.min(count, MAX_STOOL_COUNT);
  return {
    stools: limitCount(entries.length),
    liquidStools: limitCount(entries.filter((entry) => entry.isLiquid).length),
    nightStools: limitCount(entries.filter((entry) => entry.isNocturnal).length),
    urgency: Math.max(0, ...entries.map((entry) => entry.urgency)),
    blood: Math.max(0, ...entries.map((entry) => entry.blood)),
  };
}
