import type { StorageSeed } from "@/dev/samples/seedStorage";
import { getDocumentKey, getPartitionKey } from "@/lib/data/storage/registry";
import { runTransaction, updateDocument } from "@/lib/data/storage/runTransaction";
import { redeemReferralCode, setSyncActive, unlinkClinic } from "@/lib/data/sync/clinicLinkThunks";
import { syncClinic } from "@/lib/data/sync/syncClinic";
import { HOUR_MS, MINUTE_MS } from "@/lib/time/localDate";

import { buildCheckIn } from "../checkInBuilders";
import { buildClinicLink, putCheckIns } from "../clinicBuilders";
import { FAKE_LINK } from "../FakeClinicBackend";
import { TODAY } from "../FakeClock";
import { buildHealthSample, buildWearableLink } from "../healthBuilders";
import { buildDailyPhase, buildDoseEvent, buildMedication } from "../medicationBuilders";
import { createSeededServices, startStore } from "../startStore";

const LINK = buildClinicLink({ linkDate: "2026-12-30" });

/** A linked phone whose first sync has finished. */
async function startSyncedPhone(seed: StorageSeed = {}) {
  const services = await createSeededServices({ clinicLink: LINK, ...seed });
  const server = services.clinicBackend;
  server.seedLink();
  const store = await startStore(services);
  await store.dispatch(syncClinic());
  server.requests.length = 0;
  return { services, server, store };
}

describe("what is sent", () => {
  test("linking sends today and no earlier day", async () => {
    const services = await createSeededServices({
      checkIns: [buildCheckIn({ date: "2027-01-09" }), buildCheckIn()],
    });
    const store = await startStore(services);
    await store.dispatch(redeemReferralCode(FAKE_LINK.code));
    await store.dispatch(syncClinic());

    expect([...services.clinicBackend.days.keys()]).toEqual([TODAY]);
  });

  test("an edit of a day before the link date is not sent", async () => {
    const { server, store } = await startSyncedPhone();
    await store.dispatch(putCheckIns(buildCheckIn({ date: "2026-12-29" })));
    await store.dispatch(syncClinic());

    expect(server.requests).toEqual([]);
  });

  test("an edited day is sent again", async () => {
    const { server, store } = await startSyncedPhone({ checkIns: [buildCheckIn({ pain: 1 })] });
    await store.dispatch(putCheckIns(buildCheckIn({ pain: 3 })));
    await store.dispatch(syncClinic());

    expect(server.days.get(TODAY)).toEqual({ score: 3, scoreType: "HBI" });
  });

  test("a day whose check-in was deleted is removed", async () => {
    const checkIns = [buildCheckIn()];
    const { server, store } = await startSyncedPhone({ checkIns });
    await store.dispatch(
      runTransaction((transaction) => transaction.removeRecords("checkIns", checkIns)),
    );
    await store.dispatch(syncClinic());

    expect(server.days.size).toBe(0);
  });

  test("a denied metric is not sent", async () => {
    const { server } = await startSyncedPhone({
      wearableLink: buildWearableLink({ grantedMetrics: ["rhr"] }),
      healthSamples: [buildHealthSample(), buildHealthSample({ metric: "hrv" })],
    });

    expect(server.days.get(TODAY)).toEqual({ metricMeans: { rhr: 60 } });
  });

  test("a dose that turns missed changes its day with no record write", async () => {
    const { services, server, store } = await startSyncedPhone({
      medications: [buildMedication()],
    });
    expect(server.days.has(TODAY)).toBe(false);

    services.clock.advance(11 * HOUR_MS);
    await store.dispatch(syncClinic());

    expect(server.days.get(TODAY)).toEqual({ adherencePct: 0 });
  });

  test("a schedule edit changes past days with no record write", async () => {
    const { server, store } = await startSyncedPhone({ medications: [buildMedication()] });
    const phases = [buildDailyPhase({ endDate: "2027-01-02" })];
    await store.dispatch(updateDocument("medications", () => [buildMedication({ phases })]));
    await store.dispatch(syncClinic());

    expect([...server.days.keys()]).toEqual(["2027-01-01", "2027-01-02"]);
  });

  test("a dose that was taken early waits for its scheduled date", async () => {
    const medication = buildMedication();
    const { server, store } = await startSyncedPhone({ medications: [medication] });
    const events = [buildDoseEvent(medication, "2027-01-11")];
    await store.dispatch(
      runTransaction((transaction) => transaction.putRecords("doseEvents", events)),
    );
    await store.dispatch(syncClinic());

    expect(server.requests).toEqual([]);
  });

  test("a sync with nothing to do changes no state", async () => {
    const { services, store } = await startSyncedPhone({ medications: [buildMedication()] });
    const state = store.getState();
    services.clock.advance(HOUR_MS);
    await store.dispatch(syncClinic());

    expect(store.getState()).toBe(state);
  });
});

describe("durability", () => {
  test("an edit during the upload of its day is sent by the next sync", async () => {
    const { server, store } = await startSyncedPhone();
    await store.dispatch(putCheckIns(buildCheckIn({ pain: 1 })));
    server.duringRequest = () => store.dispatch(putCheckIns(buildCheckIn({ pain: 3 })));
    await store.dispatch(syncClinic());
    server.duringRequest = () => undefined;
    await store.dispatch(syncClinic());

    expect(server.days.get(TODAY)?.score).toBe(3);
  });

  test("a day that was in flight when the process stopped is sent after the restart", async () => {
    const { services, server, store } = await startSyncedPhone();
    await store.dispatch(putCheckIns(buildCheckIn()));
    await new Promise((reportInFlight) => {
      server.duringRequest = () => new Promise(() => reportInFlight(null));
      void store.dispatch(syncClinic());
    });
    server.duringRequest = () => undefined;

    await (await startStore(services)).dispatch(syncClinic());

    expect(server.days.has(TODAY)).toBe(true);
  });

  test("a failed upload is retried only after its backoff", async () => {
    const { services, server, store } = await startSyncedPhone();
    await store.dispatch(putCheckIns(buildCheckIn()));
    server.failure = "failed";
    await store.dispatch(syncClinic());
    server.failure = null;

    await store.dispatch(syncClinic());
    expect(server.days.has(TODAY)).toBe(false);
    services.clock.advance(MINUTE_MS);
    await store.dispatch(syncClinic());
    expect(server.days.has(TODAY)).toBe(true);
  });

  test("an unreadable month stays queued and does not hold up the next", async () => {
    const { services, server, store } = await startSyncedPhone();
    await store.dispatch(putCheckIns(buildCheckIn({ date: "2026-12-31" }), buildCheckIn()));
    services.keyValueStore.items.set(getPartitionKey("checkIns", "2026-12"), "{");
    await store.dispatch(syncClinic());

    expect([...server.days.keys()]).toEqual([TODAY]);
    expect(store.getState().storage.documents.syncQueue.dates).toEqual(["2026-12-31"]);
  });

  test("an unreadable queue does not stop a check-in", async () => {
    const { services, store } = await startSyncedPhone();
    services.keyValueStore.items.set(getDocumentKey("syncQueue"), "{");
    await store.dispatch(putCheckIns(buildCheckIn()));

    expect(store.getState().storage.collections.checkIns["2027-01"]).toHaveLength(1);
  });
});

describe("pause and unlink", () => {
  test.each([
    ["a pause", () => setSyncActive(LINK, false)],
    ["an unlink", () => unlinkClinic(LINK)],
  ])("%s during an upload stops the batches that follow", async (_name, stopSync) => {
    const { server, store } = await startSyncedPhone();
    await store.dispatch(putCheckIns(buildCheckIn({ date: "2026-12-31" }), buildCheckIn()));
    server.duringRequest = () => store.dispatch(stopSync());
    await store.dispatch(syncClinic());

    expect([...server.days.keys()]).toEqual(["2026-12-31"]);
  });

  test("while paused, only the pause itself is sent", async () => {
    const { server, store } = await startSyncedPhone();
    await store.dispatch(setSyncActive(LINK, false));
    await store.dispatch(putCheckIns(buildCheckIn()));
    await store.dispatch(syncClinic());

    expect(server.requests).toEqual(["setLinkActive"]);
  });

  test("resuming sends the days of the pause", async () => {
    const { server, store } = await startSyncedPhone();
    await store.dispatch(setSyncActive(LINK, false));
    await store.dispatch(putCheckIns(buildCheckIn()));
    await store.dispatch(syncClinic());
    await store.dispatch(setSyncActive(LINK, true));
    await store.dispatch(syncClinic());

    expect(server.days.has(TODAY)).toBe(true);
  });

  test("a toggle during the request of the previous toggle also reaches the server", async () => {
    const { server, store } = await startSyncedPhone();
    await store.dispatch(setSyncActive(LINK, false));
    server.duringRequest = () => store.dispatch(setSyncActive(LINK, true));
    await store.dispatch(syncClinic());
    server.duringRequest = () => undefined;
    await store.dispatch(syncClinic());

    expect(server.link?.active).toBe(true);
  });

  test("an offline unlink finishes after a restart, and sends no waiting day", async () => {
    const { services, server, store } = await startSyncedPhone();
    services.connectivity.setOnline(false);
    await store.dispatch(putCheckIns(buildCheckIn()));
    await store.dispatch(unlinkClinic(LINK));
    await store.dispatch(syncClinic());

    services.connectivity.setOnline(true);
    await (await startStore(services)).dispatch(syncClinic());

    expect(server.requests).toEqual(["unlinkClinic"]);
  });
});
