import { DEMO_CODES } from "@/dev/firebase/demoClinic";
import { deleteAllData, resumeDeletion } from "@/lib/data/deletion/deleteAllData";
import { redeemReferralCode } from "@/lib/data/sync/clinicLinkThunks";
import { syncClinic } from "@/lib/data/sync/syncClinic";

import { buildCheckIn } from "../checkInBuilders";
import { hasUser, readDatabase, restartPhone, setUpEmulators, startPhone } from "./emulatorHelpers";

setUpEmulators();

/** A phone whose uid has an attempt counter, a link and a daily document. */
async function startSharingPhone(name = "phone", code: string = DEMO_CODES.valid[0]) {
  const phone = await startPhone({ checkIns: [buildCheckIn()] }, name);
  await phone.store.dispatch(redeemReferralCode("WRONG234"));
  await phone.store.dispatch(redeemReferralCode(code));
  await phone.store.dispatch(syncClinic());
  return { ...phone, uid: await phone.getClient().signIn() };
}

async function listDocumentsWithUid(uid: string) {
  return Object.entries(await readDatabase()).filter((entry) =>
    JSON.stringify(entry).includes(uid),
  );
}

test("an offline deletion removes the user and its documents after a restart and reconnection", async () => {
  const phone = await startSharingPhone();
  phone.services.connectivity.setOnline(false);
  await phone.store.dispatch(deleteAllData());
  expect(await listDocumentsWithUid(phone.uid)).toHaveLength(3);

  const { store, services } = await restartPhone(phone);
  services.connectivity.setOnline(true);
  await store.dispatch(resumeDeletion());

  expect(await listDocumentsWithUid(phone.uid)).toEqual([]);
  expect(await hasUser(phone.uid)).toBe(false);
  expect(store.getState().storage.documents.pendingDeletion).toBeNull();
});

test("a finished deletion leaves no uid or credential on the phone", async () => {
  const { store, services, uid } = await startSharingPhone();
  await store.dispatch(deleteAllData());

  expect(JSON.stringify([...services.keyValueStore.items])).not.toContain(uid);
});

test("a repeat after a lost response succeeds", async () => {
  const { backend, getClient } = await startSharingPhone();
  await getClient().callFunction("deleteAllRemote", {});

  expect(await backend.deleteAllRemote()).toEqual({ status: "succeeded" });
});

test("a repeat after a lost response and a restart succeeds", async () => {
  const phone = await startSharingPhone();
  await phone.getClient().callFunction("deleteAllRemote", {});

  const { backend } = await restartPhone(phone);

  expect(await backend.deleteAllRemote()).toEqual({ status: "succeeded" });
  expect(await backend.getStoredUid()).toBeNull();
});

test("a discarded credential is reported, because its documents stay", async () => {
  const { store, getClient, uid } = await startSharingPhone();
  await getClient().signOut();

  expect(await store.dispatch(deleteAllData())).toBe(false);
  expect(await listDocumentsWithUid(uid)).toHaveLength(3);
  expect(store.getState().storage.documents.pendingDeletion?.isLinkOrphaned).toBe(true);
});

test("a discarded credential is also reported after Wallet has created a new user", async () => {
  const { store, backend, getClient } = await startSharingPhone();
  await getClient().signOut();
  await backend.createWalletPassLink({ language: "en", role: "patient" });
  await store.dispatch(deleteAllData());

  expect(store.getState().storage.documents.pendingDeletion?.isLinkOrphaned).toBe(true);
});

test("a lost response is not mistaken for a discarded credential", async () => {
  const phone = await startSharingPhone();
  jest.spyOn(phone.backend, "deleteAllRemote").mockImplementation(async () => {
    await phone.getClient().callFunction("deleteAllRemote", {});
    return { status: "failed" };
  });
  await phone.store.dispatch(deleteAllData());

  const { store } = await restartPhone(phone);
  await store.dispatch(resumeDeletion());

  expect(store.getState().storage.documents.pendingDeletion).toBeNull();
});

test("a phone that only used Wallet has its user removed", async () => {
  const { store, backend, getClient } = await startPhone();
  await backend.createWalletPassLink({ language: "en", role: "patient" });
  const uid = await getClient().signIn();
  await store.dispatch(deleteAllData());

  expect(await hasUser(uid)).toBe(false);
});

test("another patient's documents stay", async () => {
  const other = await startSharingPhone("other", DEMO_CODES.valid[1]);
  const { store } = await startSharingPhone();
  await store.dispatch(deleteAllData());

  expect(await listDocumentsWithUid(other.uid)).toHaveLength(3);
});
