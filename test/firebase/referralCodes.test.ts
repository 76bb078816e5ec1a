import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { DEMO_CLINIC, DEMO_CODES } from "@/dev/firebase/demoClinic";
import { redeemReferralCode } from "@/lib/data/sync/clinicLinkThunks";
import { MAX_FAILURE_COUNT } from "@/services/functions/src/redeemCode";

import {
  listLinkPaths,
  readDatabase,
  restartPhone,
  setUpEmulators,
  startPhone,
  type Phone,
} from "./emulatorHelpers";

setUpEmulators();

const [CODE, OTHER_CODE] = DEMO_CODES.valid;

async function exhaustAttempts({ backend }: Phone) {
  for (let index = 0; index < MAX_FAILURE_COUNT; index += 1) {
    await backend.redeemReferralCode("WRONG234");
  }
}

test("acceptance 12: an invalid code is refused and makes no link", async () => {
  const { store } = await startPhone();

  expect(await store.dispatch(redeemReferralCode("WRONG234"))).toEqual({ status: "invalid" });
  expect(store.getState().storage.documents.clinicLink).toBeNull();
  expect(await listLinkPaths()).toEqual([]);
});

test("a valid code links the phone, whose device ID becomes the uid", async () => {
  const { store } = await startPhone();
  await store.dispatch(redeemReferralCode(CODE));

  const { clinicLink, profile } = store.getState().storage.documents;
  expect(clinicLink).toMatchObject({ clinicName: DEMO_CLINIC.name, active: true });
  expect(await listLinkPaths()).toEqual([`clinicLinks/${profile?.deviceId}`]);
});

test.each([
  [" river-234 ", "linked"],
  [DEMO_CODES.expired, "expired"],
  [DEMO_CODES.used, "alreadyLinked"],
  ["RIVER23", "invalid"],
  ["RIV/R234", "invalid"],
])("the code %j is %s", async (code, status) => {
  const { backend } = await startPhone();

  expect(await backend.redeemReferralCode(code)).toMatchObject({ status });
});

test("a used code does not record who used it", async () => {
  const { backend } = await startPhone();
  await backend.redeemReferralCode(CODE);

  expect((await readDatabase())[`referralCodes/${CODE}`]).toEqual({
    clinicId: DEMO_CLINIC.id,
    expiresAt: expect.any(Timestamp),
    isUsed: true,
  });
});

test("two phones that redeem one code at once make one link", async () => {
  const phones = [await startPhone({}, "first"), await startPhone({}, "second")];

  const results = await Promise.all(phones.map(({ backend }) => backend.redeemReferralCode(CODE)));

  expect(results.map(({ status }) => status).sort()).toEqual(["alreadyLinked", "linked"]);
  expect(await listLinkPaths()).toHaveLength(1);
});

test("a repeat after a lost response succeeds, also after a restart", async () => {
  const phone = await startPhone();
  await phone.backend.redeemReferralCode(CODE);

  const { store } = await restartPhone(phone);

  expect(await store.dispatch(redeemReferralCode(CODE))).toMatchObject({ status: "linked" });
});

test("another code after a lost response shows the first link, paused, and stays unused", async () => {
  const { backend, store } = await startPhone();
  await backend.redeemReferralCode(CODE);

  const outcome = await store.dispatch(redeemReferralCode(OTHER_CODE));

  expect(outcome.status).toBe("alreadyLinked");
  expect(store.getState().storage.documents.clinicLink).toMatchObject({
    code: CODE,
    active: false,
  });
  expect((await readDatabase())[`referralCodes/${OTHER_CODE}`]).toMatchObject({ isUsed: false });
});

test("repeated failures block even a valid code", async () => {
  const phone = await startPhone();
  await exhaustAttempts(phone);

  expect(await phone.backend.redeemReferralCode(CODE)).toMatchObject({ status: "rateLimited" });
});

test("the rate limit ends with its window", async () => {
  const phone = await startPhone();
  await exhaustAttempts(phone);
  const attempts = getFirestore().doc(`redeemAttempts/${await phone.backend.getStoredUid()}`);
  await attempts.update({ windowEndsAt: Timestamp.fromMillis(0) });

  expect(await phone.backend.redeemReferralCode(CODE)).toMatchObject({ status: "linked" });
});

test("the unexpired token of a deleted user cannot make a link", async () => {
  const client = (await startPhone()).getClient();
  await getAuth().deleteUser(await client.signIn());

  await expect(client.callFunction("redeemReferralCode", { code: CODE })).rejects.toMatchObject({
    code: "functions/unauthenticated",
  });
});
