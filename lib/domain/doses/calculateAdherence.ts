import type { DoseStatus } from "@/lib/contracts/medication";

import type { Dose } from "./Dose";

export type Adherence = {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** The sum of the three counts. */
  dueCount: number;
  /** An integer. It is 0 or 100 only when that is exact. */
  percent: number;
};

function toPercent(takenCount: number, dueCount: number): number {
  const percent = (100 * takenCount) / dueCount;
  if (takenCount === 0 || takenCount === dueCount) return percent;
  return Math.min(99, Math.max(1, Math.round(percent)));
}

/** Leaves out pending and as-needed doses. Null when no dose remains. */
export function calculateAdherence(
  doses: readonly Pick<Dose, "status" | "scheduleType">[],
): Adherence | null {
  const counts: Record<DoseStatus, number> = { pending: 0, taken: 0, skipped: 0, missed: 0 };
  for (const dose of doses) {
    if (dose.scheduleType !== "asNeeded") counts[dose.status] += 1;
  }
  const dueCount = counts.taken + counts.skipped + counts.missed;
  if (dueCount === 0) return null;
  return {
    takenCount: counts.taken,
    skippedCount: counts.skipped,
    missedCount: counts.missed,
    dueCount,
    percent: toPercent(counts.taken, dueCount),
  };
}
