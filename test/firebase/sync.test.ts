import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { DEMO_CLINIC, DEMO_CODES } from "@/dev/firebase/demoClinic";
import type { StorageSeed } from "@/dev/samples/seedStorage";
import { METRIC_RANGES } from "@/lib/contracts/dailyAggregate";
import { HEALTH_METRICS } from "@/lib/contracts/health";
import { runTransaction } from "@/lib/data/storage/runTransaction";
import { redeemReferralCode, setSyncActive, unlinkClinic } from "@/lib/data/sync/clinicLinkThunks";
import { syncClinic } from "@/lib/data/sync/syncClinic";
import { addDays, DAY_MS, listDates } from "@/lib/time/localDate";
import { removeLink } from "@/services/functions/admin/adminCommands";

import { buildCheckIn, buildProfile } from "../checkInBuilders";
import { putCheckIns } from "../clinicBuilders";
import { TODAY } from "../FakeClock";
import { buildHealthSample, buildWearableLink } from "../healthBuilders";
import { buildDoseEvent, buildMedication } from "../medicationBuilders";
import {
  listLinkPaths,
  readDatabase,
  restartPhone,
  setUpEmulators,
  startPhone,
} from "./emulatorHelpers";

setUpEmulators();

const [CODE] = DEMO_CODES.valid;

async function startLinkedPhone(seed: StorageSeed = { checkIns: [buildCheckIn()] }) {
  const phone = await startPhone(seed);
  await phone.store.dispatch(redeemReferralCode(CODE));
  await phone.store.dispatch(syncClinic());
  const link = phone.store.getState().storage.documents.clinicLink;
  if (!link) throw new Error("The phone did not link: clinicLink=null");
  return { ...phone, link, linkPath: `clinicLinks/${link.uid}` };
}

test("with names, notes and photos on the phone, only the allowlisted fields arrive", async () => {
  const medication = buildMedication();
  const { linkPath } = await startLinkedPhone({
    profile: buildProfile({ careeName: "Maya Chen", careTeamPhone: "555 0100" }),
    checkIns: [buildCheckIn({ pain: 2, wellbeing: 1, note: "Cramps after dinner" })],
    medications: [medication],
    doseEvents: [buildDoseEvent(medication, TODAY, { injectionSite: "Left thigh" })],
    wearableLink: buildWearableLink(),
    healthSamples: [buildHealthSample({ metric: "rhr", value: 61.5 })],
    appointments: [
      {
        id: "visit",
        date: TODAY,
        time: "11:00",
        clinicianRole: "Gastroenterologist",
        notes: "Ask about iron",
        questions: [],
        photoPaths: ["media/rash.jpg"],
        hasReminder: false,
      },
    ],
  });

  const patientDocuments = Object.entries(await readDatabase()).filter(
    ([path]) => !/^(clinics|referralCodes)\//.test(path),
  );
  expect(Object.fromEntries(patientDocuments)).toEqual({
    [linkPath]: {
      code: CODE,
      clinicId: DEMO_CLINIC.id,
      active: true,
      linkedAt: expect.any(Timestamp),
    },
    [`${linkPath}/daily/${TODAY}`]: {
      score: 3,
      scoreType: "HBI",
      adherencePct: 100,
      metricMeans: { rhr: 61.5 },
    },
  });
});

test("600 queued days, each with every metric, upload completely after a restart", async () => {
  const phone = await startLinkedPhone({ wearableLink: buildWearableLink() });
  const dates = listDates({ startDate: TODAY, endDate: addDays(TODAY, 599) });
  const samples = dates.flatMap((date) =>
    HEALTH_METRICS.map((metric) =>
      buildHealthSample({ date, metric, value: METRIC_RANGES[metric].max }),
    ),
  );
  await phone.store.dispatch(putCheckIns(...dates.map((date) => buildCheckIn({ date }))));
  await phone.store.dispatch(
    runTransaction((transaction) => transaction.putRecords("healthSamples", samples)),
  );
  phone.services.clock.advance(599 * DAY_MS);

  const { store } = await restartPhone(phone);
  await store.dispatch(syncClinic());

  const days = await getFirestore().collection(`${phone.linkPath}/daily`).get();
  expect(days.docs.map(({ id }) => id)).toEqual(dates);
  expect(store.getState().storage.documents.syncQueue).toMatchObject({
    dates: [],
    uploadingDates: [],
  });
});

test("a pause reaches the server, which then refuses an upload", async () => {
  const { store, backend, link, linkPath } = await startLinkedPhone();
  await store.dispatch(setSyncActive(link, false));
  await store.dispatch(syncClinic());

  expect((await readDatabase())[linkPath]).toMatchObject({ active: false });
  expect(
    await backend.uploadDays(link.uid, [{ date: TODAY, aggregate: { adherencePct: 1 } }]),
  ).toEqual({
    status: "failed",
  });
});

test("unlink leaves no link and no daily document", async () => {
  const { store, link } = await startLinkedPhone();
  expect(await listLinkPaths()).toHaveLength(2);

  await store.dispatch(unlinkClinic(link));
  await store.dispatch(syncClinic());

  expect(await listLinkPaths()).toEqual([]);
  expect(store.getState().storage.documents.clinicLink).toBeNull();
});

test("a link that the clinic removed ends on the phone", async () => {
  const { store } = await startLinkedPhone();
  await removeLink({ code: CODE });

  await store.dispatch(putCheckIns(buildCheckIn({ pain: 1 })));
  await store.dispatch(syncClinic());
  await store.dispatch(syncClinic({ ignoresBackoff: true }));

  expect(store.getState().storage.documents.clinicLink?.endState).toBe("lost");
  expect(await listLinkPaths()).toEqual([]);
});

test("a link whose user was removed ends on the phone", async () => {
  const phone = await startLinkedPhone();
  await getAuth().deleteUser(phone.link.uid);

  const { store } = await restartPhone(phone);
  await store.dispatch(putCheckIns(buildCheckIn({ pain: 1 })));
  await store.dispatch(syncClinic());

  expect(store.getState().storage.documents.clinicLink?.endState).toBe("lost");
});
