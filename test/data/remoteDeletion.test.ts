import { deleteAllData } from "@/lib/data/deletion/deleteAllData";
import { getDocumentKey, SCHEMA_VERSION_KEY } from "@/lib/data/storage/registry";
import { redeemReferralCode } from "@/lib/data/sync/clinicLinkThunks";
import { privacyTasks } from "@/lib/features/privacy/privacyTasks";

import { createPhoneWithHistory } from "../backupBuilders";
import { buildClinicLink } from "../clinicBuilders";
import { FAKE_LINK } from "../FakeClinicBackend";
import { TODAY } from "../FakeClock";
import { createSeededServices, startStore } from "../startStore";

async function deleteOffline() {
  const services = await createPhoneWithHistory({ clinicLink: buildClinicLink() });
  services.keyValueStore.items.set("firebase:authUser", "credential");
  services.clinicBackend.seedLink();
  services.clinicBackend.failure = "offline";
  const isComplete = await (await startStore(services)).dispatch(deleteAllData());
  return { services, isComplete };
}

test("offline, it is queued and only the credential and the link's identifiers are kept", async () => {
  const { services, isComplete } = await deleteOffline();

  expect(isComplete).toBe(false);
  expect(Object.fromEntries(services.keyValueStore.items)).toEqual({
    [SCHEMA_VERSION_KEY]: "1",
    [getDocumentKey("pendingDeletion")]: JSON.stringify({
      requestedAt: "2027-01-10T08:30:00.000Z",
      link: { uid: FAKE_LINK.uid, code: FAKE_LINK.code },
    }),
    "firebase:authUser": "credential",
  });
});

test("it completes in the periodic task after a restart", async () => {
  const { services } = await deleteOffline();
  services.clinicBackend.failure = null;
  const store = await startStore(services);

  await store.dispatch(privacyTasks.runPeriodically!());

  expect(services.clinicBackend).toMatchObject({ uid: null, link: null });
  expect(store.getState().storage.documents.pendingDeletion).toBeNull();
});

test("it runs although a local file cannot be removed", async () => {
  const services = await createPhoneWithHistory();
  services.clinicBackend.seedLink();
  jest.spyOn(services.backupFiles, "clearCache").mockRejectedValue(new Error("EBUSY"));

  const isComplete = await (await startStore(services)).dispatch(deleteAllData());

  expect(isComplete).toBe(false);
  expect(services.clinicBackend.link).toBeNull();
});

test("a second deletion keeps the link that the first has not removed yet", async () => {
  const { services } = await deleteOffline();
  const store = await startStore(services);

  await store.dispatch(deleteAllData());

  expect(store.getState().storage.documents.pendingDeletion?.link?.code).toBe(FAKE_LINK.code);
});

test("the notice of an orphaned link does not block a new link", async () => {
  const pendingDeletion = {
    requestedAt: `${TODAY}T08:00:00.000Z`,
    link: { uid: "earlier-uid", code: "OLDCODE2" },
    isLinkOrphaned: true,
  };
  const store = await startStore(await createSeededServices({ pendingDeletion }));

  await store.dispatch(redeemReferralCode(FAKE_LINK.code));

  expect(store.getState().storage.documents.clinicLink).toMatchObject(FAKE_LINK);
});

describe("while a remote deletion is pending", () => {
  async function startDeletingPhone() {
    const services = await createSeededServices({
      pendingDeletion: { requestedAt: `${TODAY}T08:00:00.000Z` },
    });
    services.clinicBackend.seedLink();
    return { server: services.clinicBackend, store: await startStore(services) };
  }

  test("a code is redeemed after the deletion", async () => {
    const { server, store } = await startDeletingPhone();
    await store.dispatch(redeemReferralCode(FAKE_LINK.code));

    expect(server.requests).toEqual(["deleteAllRemote", "redeemReferralCode"]);
  });

  test("a code is refused when the deletion fails again", async () => {
    const { server, store } = await startDeletingPhone();
    server.failure = "failed";

    expect(await store.dispatch(redeemReferralCode(FAKE_LINK.code))).toEqual({
      status: "deletionPending",
    });
  });
});
