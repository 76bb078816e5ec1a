import { inspectSnapshot } from "@/lib/data/backup/inspectRestoreSource";
import { listSnapshots, refreshSnapshot } from "@/lib/data/backup/recoverySnapshots";
import { restoreBackup } from "@/lib/data/backup/restoreBackup";
import { completeOnboarding } from "@/lib/data/profile/profileThunks";
import { getPartitionKey } from "@/lib/data/storage/registry";
import { updateDocument } from "@/lib/data/storage/runTransaction";
import { privacyTasks } from "@/lib/features/privacy/privacyTasks";
import { DAY_MS } from "@/lib/time/localDate";

import { createPhoneWithHistory, exportBytes, readHistory, restoreBytes } from "../backupBuilders";
import type { FakeServices } from "../createFakeServices";
import { createSeededServices, startStore } from "../startStore";

async function refreshAndList(services: FakeServices) {
  const store = await startStore(services);
  await store.dispatch(refreshSnapshot());
  return store.dispatch(listSnapshots());
}

/** The day after the first snapshot. */
async function createPhoneWithSnapshot() {
  const services = await createPhoneWithHistory();
  await refreshAndList(services);
  services.clock.advance(DAY_MS);
  return services;
}

async function restoreLargestSnapshot(services: FakeServices) {
  const store = await startStore(services);
  const [snapshot] = await store.dispatch(listSnapshots());
  await store.dispatch(restoreBackup(await store.dispatch(inspectSnapshot(snapshot!))));
}

test("the foreground task leaves the snapshot to an idle task", async () => {
  const services = await createPhoneWithHistory();
  const store = await startStore(services);

  await store.dispatch(privacyTasks.runOnForeground!());
  expect(await store.dispatch(listSnapshots())).toEqual([]);

  await services.backupFiles.runIdleTasks();
  expect(await store.dispatch(listSnapshots())).toHaveLength(1);
});

test("a second refresh on the same day reads no record", async () => {
  const services = await createPhoneWithHistory();
  const store = await startStore(services);
  await store.dispatch(refreshSnapshot());
  const getItem = jest.spyOn(services.keyValueStore, "getItem");

  await store.dispatch(refreshSnapshot());

  expect(getItem).not.toHaveBeenCalled();
});

test("a save does not wait for the snapshot to be written", async () => {
  const services = await createPhoneWithHistory();
  const store = await startStore(services);
  await new Promise<void>((onWriteStarted) => {
    services.backupFiles.beforeWrite = () => new Promise(() => onWriteStarted());
    void store.dispatch(refreshSnapshot());
  });

  await store.dispatch(updateDocument("appearance", () => ({ theme: "dark" })));

  expect(store.getState().storage.documents.appearance.theme).toBe("dark");
});

test("the next day's snapshot replaces it", async () => {
  expect(await refreshAndList(await createPhoneWithSnapshot())).toMatchObject([
    { date: "2027-01-11" },
  ]);
});

test("it restores the records and keeps the attachments after the database is lost", async () => {
  const services = await createPhoneWithSnapshot();
  const expectedHistory = await readHistory(services);
  services.keyValueStore.items.clear();

  await restoreLargestSnapshot(services);

  expect(await readHistory(services)).toEqual(expectedHistory);
});

test("a restored snapshot is superseded by the next one", async () => {
  const services = await createPhoneWithSnapshot();
  services.keyValueStore.items.clear();
  await restoreLargestSnapshot(services);

  expect(await refreshAndList(services)).toMatchObject([{ date: "2027-01-11" }]);
});

test("its attachments survive a restore of another file after the database is lost", async () => {
  const services = await createPhoneWithSnapshot();
  const expectedHistory = await readHistory(services);
  services.keyValueStore.items.clear();
  await restoreBytes(services, await exportBytes(await createSeededServices(), "backup"));

  await restoreLargestSnapshot(services);

  expect((await readHistory(services)).files).toEqual(expectedHistory.files);
});

describe("it is not replaced by a worse one", () => {
  const ORIGINAL = { date: "2027-01-10", recordCount: 9, isComplete: true };

  test("when the database is lost while the app runs", async () => {
    const services = await createPhoneWithSnapshot();
    const store = await startStore(services);
    services.keyValueStore.items.clear();

    await store.dispatch(refreshSnapshot());

    expect(await store.dispatch(listSnapshots())).toMatchObject([ORIGINAL]);
  });

  test("when the user onboards again after the database was lost", async () => {
    const services = await createPhoneWithSnapshot();
    services.keyValueStore.items.clear();
    const store = await startStore(services);
    await store.dispatch(completeOnboarding({ condition: "uc", role: "patient" }));

    expect(await refreshAndList(services)).toMatchObject([ORIGINAL, { recordCount: 0 }]);
  });

  test("when a month has become unreadable", async () => {
    const services = await createPhoneWithSnapshot();
    services.keyValueStore.items.set(getPartitionKey("checkIns", "2026-03"), "{");

    expect(await refreshAndList(services)).toMatchObject([ORIGINAL, { isComplete: false }]);
  });

  test("when a smaller file was restored", async () => {
    const services = await createPhoneWithSnapshot();
    await restoreBytes(services, await exportBytes(await createSeededServices(), "json"));

    expect(await refreshAndList(services)).toMatchObject([ORIGINAL, { recordCount: 1 }]);
  });

  test("when the disk fills up during the write", async () => {
    const services = await createPhoneWithSnapshot();
    jest.spyOn(services.backupFiles, "appendBytes").mockRejectedValue(new Error("ENOSPC"));
    const store = await startStore(services);

    await expect(store.dispatch(refreshSnapshot())).rejects.toThrow("ENOSPC");

    expect(await store.dispatch(listSnapshots())).toMatchObject([ORIGINAL]);
  });
});
