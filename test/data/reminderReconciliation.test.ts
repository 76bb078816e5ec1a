import fc from "fast-check";

import { seedStorage } from "@/dev/samples/seedStorage";
import { deleteAllData } from "@/lib/data/deletion/deleteAllData";
import { hydrateStorage } from "@/lib/data/storage/loadStorage";
import { getDocumentKey, getPartitionKey } from "@/lib/data/storage/registry";
import { updateDocument } from "@/lib/data/storage/runTransaction";
import { reconcileReminders } from "@/lib/features/reminders/reconcileReminders";
import { addDays, MINUTE_MS } from "@/lib/time/localDate";
import { TODAY } from "@/test/FakeClock";
import { buildBiologic, buildDailyPhase, buildMedication } from "@/test/medicationBuilders";
import {
  CHECK_IN_AT_20,
  flushPromises,
  listAlertTimes,
  listScheduledTimes,
  pressLatestAction,
  REMINDED_APPOINTMENT,
  startReconciledStore,
  startReminders,
} from "@/test/reminderHelpers";

const FULL_SEED = {
  medications: [buildMedication(), buildBiologic()],
  appointments: [REMINDED_APPOINTMENT],
  reminderSettings: CHECK_IN_AT_20,
};

describe("seeded properties", () => {
  const phaseArbitrary = fc
    .record({
      startOffset: fc.integer({ min: -30, max: 60 }),
      scheduleType: fc.constantFrom("daily", "interval", "asNeeded"),
      intervalDays: fc.integer({ min: 2, max: 84 }),
      times: fc.subarray(["00:00", "02:30", "08:00", "12:00", "23:30"], { minLength: 1 }),
    })
    .map(({ startOffset, ...fields }) =>
      buildDailyPhase({ ...fields, startDate: addDays(TODAY, startOffset) }),
    );
  const stepArbitrary = fc.record({
    minuteCount: fc.oneof(fc.nat(600), fc.nat(60_000)),
    timeZone: fc.constantFrom("Europe/Berlin", "America/New_York", "Pacific/Auckland"),
    action: fc.constantFrom("taken", "skipped", "snoozed", null),
  });

  test("reconciling twice changes nothing", async () => {
    const property = fc.asyncProperty(
      fc.array(phaseArbitrary, { maxLength: 4 }),
      fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }),
      async (phases, steps) => {
        const medications = phases.map((phase, index) =>
          buildMedication({ id: `medication-${index}`, phases: [phase] }),
        );
        const { services, store, clock, notifications } = await startReminders({
          ...FULL_SEED,
          medications,
        });
        for (const { minuteCount, timeZone, action } of steps) {
          clock.advance(minuteCount * MINUTE_MS);
          clock.timeZone = timeZone;
          const isDisplayed = (await notifications.listDisplayed()).length > 0;
          if (action && isDisplayed) await pressLatestAction(services, action);
          await store.dispatch(reconcileReminders());

          const changeCount = notifications.changeLog.length;
          await store.dispatch(reconcileReminders());
          expect(notifications.changeLog.slice(changeCount)).toEqual([]);
        }
      },
    );
    await fc.assert(property, { seed: 20270110, numRuns: 40 });
  });
});

describe("a force stop", () => {
  async function forceStop() {
    const { services, clock, notifications } = await startReminders({
      medications: [buildMedication()],
    });
    notifications.dropAlarms();
    return { services, clock };
  }

  test("the next start sets the alarms again", async () => {
    const { services, clock } = await forceStop();
    await startReconciledStore(services);
    clock.setLocalTime("2027-01-11", "09:00");
    expect(listAlertTimes(services)).toEqual(["2027-01-11 08:00"]);
  });

  test("the next start shows a pending dose whose alarm was lost", async () => {
    const { services, clock } = await forceStop();
    clock.setLocalTime("2027-01-11", "09:00");
    await startReconciledStore(services);
    expect(listAlertTimes(services)).toEqual(["2027-01-11 09:00"]);
  });
});

describe("unreadable data", () => {
  test.each(["medications", "appointments", "reminderSettings", "profile"] as const)(
    "an unreadable %s document cancels no reminder",
    async (name) => {
      const { services, notifications } = await startReminders(FULL_SEED);
      const expectedReminders = await notifications.listScheduled();
      services.keyValueStore.items.set(getDocumentKey(name), "{");
      await startReconciledStore(services);
      expect(await notifications.listScheduled()).toEqual(expectedReminders);
    },
  );

  test("an unreadable month of doses keeps the snooze and later reminders", async () => {
    const { services, clock } = await startReminders({ medications: [buildMedication()] });
    clock.setLocalTime("2027-01-11", "08:00");
    await pressLatestAction(services, "snoozed");
    services.keyValueStore.items.set(getPartitionKey("doseEvents", "2027-01"), "{");
    await startReconciledStore(services);
    expect((await listScheduledTimes(services)).slice(0, 2)).toEqual([
      "2027-01-11 08:30",
      "2027-01-12 08:00",
    ]);
  });
});

describe("replaced storage", () => {
  test("the reminders follow the new data", async () => {
    const { services, store } = await startReminders({ medications: [buildMedication()] });
    const seed = { medications: [], appointments: [REMINDED_APPOINTMENT] };
    await seedStorage(services.keyValueStore, seed);
    await store.dispatch(hydrateStorage());
    await flushPromises();
    expect(await listScheduledTimes(services)).toEqual(["2027-01-19 18:00"]);
  });

  test("a reconciliation in flight during Delete All Data leaves nothing scheduled", async () => {
    const { store, notifications } = await startReminders({});
    let resumeScheduling = () => {};
    const blockedCall = new Promise<void>((resolve) => (resumeScheduling = resolve));
    notifications.beforeSchedule = () => blockedCall;
    await store.dispatch(updateDocument("medications", () => [buildMedication()]));
    await flushPromises();

    await store.dispatch(deleteAllData());
    resumeScheduling();
    await flushPromises();
    expect(await notifications.listScheduled()).toEqual([]);
  });
});

describe("a request that Android refuses", () => {
  async function refuseFirstRequest() {
    const context = await startReminders({});
    context.notifications.beforeSchedule = jest.fn().mockRejectedValueOnce(new Error("refused"));
    await context.store.dispatch(updateDocument("medications", () => [buildMedication()]));
    await flushPromises();
    return context;
  }

  test("does not stop the later requests", async () => {
    const { services } = await refuseFirstRequest();
    expect((await listScheduledTimes(services))[0]).toBe("2027-01-12 08:00");
  });

  test("is repeated by the next reconciliation", async () => {
    const { services, store } = await refuseFirstRequest();
    await store.dispatch(reconcileReminders());
    expect((await listScheduledTimes(services))[0]).toBe("2027-01-11 08:00");
  });
});

test("requests made before a reconciliation starts share it", async () => {
  const { store, notifications } = await startReminders(FULL_SEED);
  const listScheduled = jest.spyOn(notifications, "listScheduled");
  await Promise.all([1, 2, 3].map(() => store.dispatch(reconcileReminders())));
  expect(listScheduled).toHaveBeenCalledTimes(1);
});

test("a reconciliation changes no store state", async () => {
  const { store } = await startReminders(FULL_SEED);
  const expectedState = store.getState();
  await store.dispatch(reconcileReminders());
  expect(store.getState()).toBe(expectedState);
});
