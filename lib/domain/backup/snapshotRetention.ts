import type { LocalDate } from "@/lib/time/localDate";

/** A recovery snapshot. Its file name holds these fields, so listing snapshots reads no file. */
export type Snapshot = {
  date: LocalDate;
  historyId: string;
  recordCount: number;
  /** False when part of storage was unreadable on `date`. */
  isComplete: boolean;
};

const MAX_RETAINED_COUNT = 2;
const FILE_NAME_PATTERN = /^(\d{4}-\d\d-\d\d)_([A-Za-z0-9-]+)_(\d+)_(complete|partial)\.json$/;

export function toSnapshotFileName(snapshot: Snapshot): string {
  const { date, historyId, recordCount, isComplete } = snapshot;
  return `${date}_${historyId}_${recordCount}_${isComplete ? "complete" : "partial"}.json`;
}

export function parseSnapshotFileName(fileName: string): Snapshot | null {
  const [, date, historyId, recordCount, completeness] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (date === undefined || historyId === undefined) return null;
  return {
    date,
    historyId,
    recordCount: Number(recordCount),
    isComplete: completeness === "complete",
  };
}

/** Most records first. */
export function sortSnapshots(snapshots: readonly Snapshot[]): Snapshot[] {
  return [...snapshots].sort((first, second) => second.recordCount - first.recordCount);
}

/**
 * The earlier snapshots to remove now that `newest` is stored. It supersedes only its own history,
 * and a partial one never supersedes a complete one. The two largest of the others are retained.
 */
export function listObsoleteSnapshots(newest: Snapshot, earlier: readonly Snapshot[]): Snapshot[] {
  const isSuperseded = ({ historyId, isComplete }: Snapshot): boolean =>
    historyId === newest.historyId && (newest.isComplete || !isComplete);
  const others = sortSnapshots(earlier.filter((snapshot) => !isSuperseded(snapshot)));
  return [...earlier.filter(isSuperseded), ...others.slice(MAX_RETAINED_COUNT)];
}
