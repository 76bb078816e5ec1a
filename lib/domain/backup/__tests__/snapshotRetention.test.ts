import {
  listObsoleteSnapshots,
  parseSnapshotFileName,
  toSnapshotFileName,
  type Snapshot,
} from "../snapshotRetention";

function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return { date: "2027-01-09", historyId: "a-1", recordCount: 50, isComplete: true, ...overrides };
}

test("a file name gives back its snapshot", () => {
  const snapshot = buildSnapshot({ isComplete: false });

  expect(parseSnapshotFileName(toSnapshotFileName(snapshot))).toEqual(snapshot);
});

test("the restore journal is not a snapshot", () => {
  expect(parseSnapshotFileName("restore-journal.json")).toBeNull();
});

test("a partial snapshot supersedes only the earlier partial one", () => {
  const partial = buildSnapshot({ isComplete: false });

  expect(listObsoleteSnapshots(partial, [buildSnapshot(), partial])).toEqual([partial]);
});

test("of three other histories, the smallest is obsolete", () => {
  const others = [20, 5, 900].map((recordCount) =>
    buildSnapshot({ historyId: `other-${recordCount}`, recordCount }),
  );

  expect(listObsoleteSnapshots(buildSnapshot(), others)).toMatchObject([{ recordCount: 5 }]);
});
