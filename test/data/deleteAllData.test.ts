import { strToU8 } from "fflate";

import { createExport } from "@/lib/data/backup/createExport";
import { refreshSnapshot } from "@/lib/data/backup/recoverySnapshots";
import { logStool } from "@/lib/data/checkIns/stoolEntryThunks";
import { deleteAllData, resumeDeletion } from "@/lib/data/deletion/deleteAllData";
import { importHealthData } from "@/lib/data/health/importHealthData";
import { completeOnboarding } from "@/lib/data/profile/profileThunks";
import { saveLabReport } from "@/lib/data/records/recordThunks";
import { getDocumentKey, SCHEMA_VERSION_KEY } from "@/lib/data/storage/registry";
import { updateDocument } from "@/lib/data/storage/runTransaction";

import { buildLabReportWithFiles, createPhoneWithHistory, readStoredData } from "../backupBuilders";
import type { FakeServices } from "../createFakeServices";
import { TODAY } from "../FakeClock";
import { buildWearableLink, WATCH_APP } from "../healthBuilders";
import { startStore } from "../startStore";

const EMPTY_PHONE = {
  items: { [SCHEMA_VERSION_KEY]: "1", [getDocumentKey("pendingDeletion")]: "null" },
  paths: [],
};

function listRemnants({ keyValueStore, mediaStore, backupFiles }: FakeServices) {
  return {
    items: Object.fromEntries(keyValueStore.items),
    paths: [...mediaStore.files.keys(), ...backupFiles.files.keys(), ...backupFiles.cachedPaths],
  };
}

/** `suspendCaller` returns once `release` is called, and `reached` resolves when it is entered. */
function createBarrier() {
  let release = () => {};
  let onReached = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const reached = new Promise<void>((resolve) => (onReached = resolve));
  const suspendCaller = () => {
    onReached();
    return released;
  };
  return { suspendCaller, reached, release };
}

test("nothing is left in storage, the document directory or the cache", async () => {
  const services = await createPhoneWithHistory({ wearableLink: buildWearableLink() });
  services.mediaStore.files.set("media/unreferenced.jpg", strToU8("photo"));
  services.backupFiles.cachedPaths.add("Camera/photo.jpg");
  const store = await startStore(services);
  await store.dispatch(refreshSnapshot());
  await store.dispatch(createExport("backup"));

  await store.dispatch(deleteAllData());

  expect(listRemnants(services)).toEqual(EMPTY_PHONE);
});

test("storage from a newer version can be deleted", async () => {
  const services = await createPhoneWithHistory();
  services.keyValueStore.items.set(SCHEMA_VERSION_KEY, "2").set("ebbline/meals/2027-01", "[1]");

  await (await startStore(services)).dispatch(deleteAllData());

  expect(listRemnants(services)).toEqual(EMPTY_PHONE);
});

describe("work in flight brings nothing back", () => {
  test("a save that is being written", async () => {
    const services = await createPhoneWithHistory();
    const store = await startStore(services);
    const barrier = createBarrier();
    services.keyValueStore.beforeWrite = barrier.suspendCaller;
    const save = store.dispatch(logStool());
    await barrier.reached;

    const deletion = store.dispatch(deleteAllData());
    barrier.release();
    await Promise.all([save, deletion]);

    expect(listRemnants(services)).toEqual(EMPTY_PHONE);
  });

  test("a save that is still copying its attachment", async () => {
    const services = await createPhoneWithHistory();
    const store = await startStore(services);
    const barrier = createBarrier();
    const saveFile = services.mediaStore.save.bind(services.mediaStore);
    services.mediaStore.save = (uri) => barrier.suspendCaller().then(() => saveFile(uri));
    const attachments = [{ kind: "pdf" as const, uri: "file:///cache/scan.pdf", name: "scan.pdf" }];
    const save = store.dispatch(saveLabReport({ ...buildLabReportWithFiles([]), attachments }));
    await barrier.reached;

    await store.dispatch(deleteAllData());
    barrier.release();

    await expect(save).rejects.toThrow("Write refused");
    expect(listRemnants(services)).toEqual(EMPTY_PHONE);
  });

  test("a wearable read, even when the user has onboarded again", async () => {
    const services = await createPhoneWithHistory({ wearableLink: buildWearableLink() });
    const store = await startStore(services);
    const barrier = createBarrier();
    services.healthData.availability = "available";
    services.healthData.readings = [
      { metric: "hrv", date: TODAY, value: 40, sourceDevice: WATCH_APP },
    ];
    services.healthData.beforeRead = barrier.suspendCaller;
    const healthImport = store.dispatch(importHealthData());
    await barrier.reached;

    await store.dispatch(deleteAllData());
    await store.dispatch(completeOnboarding({ condition: "uc", role: "patient" }));
    barrier.release();
    await healthImport;

    expect(await readStoredData(services)).toMatchObject({ healthSamples: [], wearableLink: null });
  });

  test("a recovery snapshot", async () => {
    const services = await createPhoneWithHistory();
    const store = await startStore(services);

    await Promise.all([store.dispatch(refreshSnapshot()), store.dispatch(deleteAllData())]);

    expect(listRemnants(services)).toEqual(EMPTY_PHONE);
  });
});

test("a deletion that resumes after a new onboarding spares the new records", async () => {
  const services = await createPhoneWithHistory();
  const store = await startStore(services);
  jest.spyOn(services.backupFiles, "removePath").mockRejectedValueOnce(new Error("EBUSY"));
  await store.dispatch(deleteAllData());
  await store.dispatch(completeOnboarding({ condition: "uc", role: "patient" }));
  services.mediaStore.files.set("media/new.pdf", strToU8("scan"));
  await store.dispatch(
    updateDocument("labReports", () => [buildLabReportWithFiles(["media/new.pdf"])]),
  );

  await store.dispatch(resumeDeletion());

  expect([...services.mediaStore.files.keys()]).toEqual(["media/new.pdf"]);
  expect(await readStoredData(services)).toMatchObject({
    profile: { condition: "uc" },
    pendingDeletion: null,
  });
});
