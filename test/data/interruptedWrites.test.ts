import { strToU8 } from "fflate";

import { listSnapshots, refreshSnapshot } from "@/lib/data/backup/recoverySnapshots";
import { restoreBackup } from "@/lib/data/backup/restoreBackup";
import { saveCheckIn } from "@/lib/data/checkIns/checkInThunks";
import { deleteAllData } from "@/lib/data/deletion/deleteAllData";
import { recordDoses } from "@/lib/data/doses/doseThunks";
import type { AppStore } from "@/lib/data/store";
import { SYMPTOM_FREE_DRAFT } from "@/lib/domain/checkIns/checkInDraft";
import { privacyTasks } from "@/lib/features/privacy/privacyTasks";

import {
  buildLabReportWithFiles,
  createPhoneWithHistory,
  exportBytes,
  inspectBytes,
  readHistory,
} from "../backupBuilders";
import { buildCheckIn } from "../checkInBuilders";
import { createFakeServices, type FakeServices } from "../createFakeServices";
import { FAKE_LINK } from "../FakeClinicBackend";
import { TODAY } from "../FakeClock";
import { startStore } from "../startStore";

type Fault = "failure" | "stop";
/** Does any preparation, and resolves to the operation whose writes are interrupted. */
type PrepareOperation = (
  store: AppStore,
  services: FakeServices,
) => Promise<() => Promise<unknown>>;

let originalPhone: FakeServices;
let otherBackup: Uint8Array;

beforeAll(async () => {
  // With a link, a save also writes the upload queue.
  const clinicLink = { ...FAKE_LINK, active: true, linkDate: "2027-01-01" };
  originalPhone = await createPhoneWithHistory({ clinicLink });
  await (await startStore(originalPhone)).dispatch(refreshSnapshot());

  const otherPhone = await createPhoneWithHistory({
    checkIns: [buildCheckIn({ date: "2025-05-05" })],
    labReports: [buildLabReportWithFiles(["media/other.pdf"])],
  });
  otherPhone.mediaStore.files.set("media/visit.jpg", strToU8("same path, other content"));
  otherBackup = await exportBytes(otherPhone, "backup");
});

/** A copy of `originalPhone` whose ids are the same in every run. */
function clonePhone() {
  const services = createFakeServices();
  originalPhone.keyValueStore.items.forEach((value, key) =>
    services.keyValueStore.items.set(key, value),
  );
  originalPhone.mediaStore.files.forEach((bytes, path) =>
    services.mediaStore.files.set(path, bytes),
  );
  originalPhone.backupFiles.files.forEach((bytes, path) =>
    services.backupFiles.files.set(path, bytes),
  );
  services.idGenerator.createId = () => "00000000-0000-4000-8000-000000000000";
  return services;
}

/** A stop is a write that never returns, so no error handler of the old process runs. */
async function runWithFault(prepareOperation: PrepareOperation, fault: Fault, faultIndex: number) {
  const services = clonePhone();
  const runOperation = await prepareOperation(await startStore(services), services);
  let writeCount = 0;
  await new Promise((onEnd) => {
    services.keyValueStore.beforeWrite = services.backupFiles.beforeWrite = async () => {
      if (writeCount++ !== faultIndex) return;
      if (fault === "failure") throw new Error(`Injected failure: faultIndex=${faultIndex}`);
      await new Promise(onEnd);
    };
    runOperation().then(onEnd, onEnd);
  });
  services.keyValueStore.beforeWrite = services.backupFiles.beforeWrite = () => undefined;
  return { services, writeCount };
}

/** What the first screen can show, and what is on the phone once the startup tasks have run. */
async function observeNextStart(services: FakeServices) {
  const store = await startStore(services);
  const { files: _files, ...recordsAtStart } = await readHistory(services);
  const snapshotsAtStart = await store.dispatch(listSnapshots());
  await store.dispatch(privacyTasks.runOnForeground!());
  await services.backupFiles.runIdleTasks();
  return {
    recordsAtStart,
    snapshotsAtStart,
    history: await readHistory(services),
    pendingDeletion: store.getState().storage.documents.pendingDeletion,
    recoveryPaths: await services.backupFiles.listPaths("recovery"),
  };
}

const OPERATIONS: Record<string, PrepareOperation> = {
  "a check-in save": async (store) => () => {
    const draft = { ...SYMPTOM_FREE_DRAFT, pain: 2 };
    return store.dispatch(
      saveCheckIn({ date: TODAY, draft, condition: "crohns", source: "phone" }),
    );
  },
  "a dose action": async (store) => () => {
    const doses = [{ medicationId: "azathioprine", date: TODAY, time: "08:00" }];
    return store.dispatch(recordDoses({ doses, status: "taken" }));
  },
  "a restore": async (store, services) => {
    const source = await inspectBytes(services, otherBackup, store);
    return () => store.dispatch(restoreBackup(source));
  },
  "a delete": async (store) => () => store.dispatch(deleteAllData()),
};

describe.each(Object.entries(OPERATIONS))("%s", (_name, prepareOperation) => {
  test.each<Fault>(["failure", "stop"])(
    "with a %s at each write leaves the old or the new state",
    async (fault) => {
      const oldState = await observeNextStart(clonePhone());
      const uninterrupted = await runWithFault(prepareOperation, fault, -1);
      const newState = await observeNextStart(uninterrupted.services);
      expect(newState).not.toEqual(oldState);

      for (let faultIndex = 0; faultIndex < uninterrupted.writeCount; faultIndex++) {
        const { services } = await runWithFault(prepareOperation, fault, faultIndex);
        expect([oldState, newState]).toContainEqual(await observeNextStart(services));
      }
    },
  );
});
