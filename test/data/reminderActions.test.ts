import { recordDoses } from "@/lib/data/doses/doseThunks";
import { updateDocument } from "@/lib/data/storage/runTransaction";
import { listDoses } from "@/lib/domain/doses/listDoses";
import { reconcileReminders } from "@/lib/features/reminders/reconcileReminders";
import { sendTestReminder } from "@/lib/features/reminders/sendTestReminder";
import { MINUTE_MS } from "@/lib/time/localDate";
import {
  buildBiologic,
  buildDailyPhase,
  buildIntervalPhase,
  buildMedication,
} from "@/test/medicationBuilders";
import {
  flushPromises,
  listAlertTimes,
  listScheduledTimes,
  pressLatestAction,
  readJanuaryDoseEvents,
  startHeadlessStore,
  startReminders,
} from "@/test/reminderHelpers";

const AZATHIOPRINE = buildMedication();
const MESALAMINE = buildMedication({ id: "mesalamine", name: "Mesalamine" });
const MONDAY_DOSE = { medicationId: AZATHIOPRINE.id, date: "2027-01-11", time: "08:00" };

/** Monday at 08:00, with the reminder displayed. */
async function displayMondayReminder(medications = [AZATHIOPRINE]) {
  const context = await startReminders({ medications });
  context.clock.setLocalTime("2027-01-11", "08:00");
  return { ...context, notification: context.notifications.getLatestNotification() };
}

describe("Taken and Skip", () => {
  test.each(["taken", "skipped"] as const)("the action %s stores that status", async (action) => {
    const { services } = await displayMondayReminder();
    await pressLatestAction(services, action);
    expect(await readJanuaryDoseEvents(services)).toMatchObject([
      { ...MONDAY_DOSE, status: action },
    ]);
  });

  test("an action dismisses the reminder", async () => {
    const { services, notifications } = await displayMondayReminder();
    await pressLatestAction(services, "taken");
    expect(await notifications.listDisplayed()).toEqual([]);
  });

  test("Taken delivered three times with no screen mounted stores one event", async () => {
    const { services, notifications, notification } = await displayMondayReminder();
    startHeadlessStore(services);
    await Promise.all([1, 2, 3].map(() => notifications.pressAction(notification, "taken")));
    expect(await readJanuaryDoseEvents(services)).toMatchObject([{ status: "taken" }]);
  });

  test("an action with no screen mounted extends the window before it settles", async () => {
    const { services } = await displayMondayReminder();
    startHeadlessStore(services);
    await pressLatestAction(services, "taken");
    expect((await listScheduledTimes(services)).at(-1)).toBe("2027-02-11 08:00");
  });

  test("Skip pressed after Taken leaves the dose taken", async () => {
    const { services, notifications, notification } = await displayMondayReminder();
    await notifications.pressAction(notification, "taken");
    await notifications.pressAction(notification, "skipped");
    expect(await readJanuaryDoseEvents(services)).toMatchObject([{ status: "taken" }]);
  });

  test("Monday's 23:30 dose confirmed on Tuesday at 00:20 leaves Tuesday's pending", async () => {
    const phases = [buildDailyPhase({ startDate: "2027-01-11", times: ["23:30"] })];
    const medications = [buildMedication({ phases })];
    const { services, clock } = await startReminders({ medications });
    clock.setLocalTime("2027-01-12", "00:20");
    await pressLatestAction(services, "taken");
    const doses = listDoses(medications, await readJanuaryDoseEvents(services), {
      startDate: "2027-01-11",
      endDate: "2027-01-12",
      ...clock,
    });
    expect(doses.map(({ status }) => status)).toEqual(["taken", "pending"]);
  });

  test("an action applies to every dose of a shared reminder", async () => {
    const { services } = await displayMondayReminder([AZATHIOPRINE, MESALAMINE]);
    await pressLatestAction(services, "taken");
    expect(await readJanuaryDoseEvents(services)).toHaveLength(2);
  });

  test("an action for a deleted medicine is ignored", async () => {
    const { services, store, notifications, notification } = await displayMondayReminder();
    await store.dispatch(updateDocument("medications", () => []));
    await notifications.pressAction(notification, "taken");
    expect(await readJanuaryDoseEvents(services)).toEqual([]);
    expect(services.crashReporter.errors).toEqual([]);
  });

  test("an action on the test reminder records nothing", async () => {
    const { services, store, clock } = await startReminders({ medications: [AZATHIOPRINE] });
    await store.dispatch(sendTestReminder());
    clock.advance(MINUTE_MS);
    await pressLatestAction(services, "taken");
    expect(await readJanuaryDoseEvents(services)).toEqual([]);
  });
});

describe("Snooze", () => {
  test("delivered three times, it reminds once, 30 minutes later", async () => {
    const { services, clock, notifications, notification } = await displayMondayReminder();
    await Promise.all([1, 2, 3].map(() => notifications.pressAction(notification, "snoozed")));
    clock.setLocalTime("2027-01-11", "23:00");
    expect(listAlertTimes(services)).toEqual(["2027-01-11 08:00", "2027-01-11 08:30"]);
  });

  test("a snoozed reminder can be snoozed again", async () => {
    const { services, clock } = await displayMondayReminder();
    await pressLatestAction(services, "snoozed");
    clock.advance(35 * MINUTE_MS);
    await pressLatestAction(services, "snoozed");
    expect((await listScheduledTimes(services))[0]).toBe("2027-01-11 09:05");
  });

  test("a snooze that ends after the 12-hour limit still reminds", async () => {
    const { services, clock } = await displayMondayReminder();
    clock.setLocalTime("2027-01-11", "19:50");
    await pressLatestAction(services, "snoozed");
    expect((await listScheduledTimes(services))[0]).toBe("2027-01-11 20:20");
  });

  test("recording the dose in the app cancels its snooze", async () => {
    const { services, store } = await displayMondayReminder();
    await pressLatestAction(services, "snoozed");
    await store.dispatch(recordDoses({ doses: [MONDAY_DOSE], status: "taken" }));
    await flushPromises();
    expect((await listScheduledTimes(services))[0]).toBe("2027-01-12 08:00");
  });
});

describe("a displayed reminder", () => {
  test("swiped away, it records nothing and does not return", async () => {
    const { services, store, notifications, notification } = await displayMondayReminder();
    notifications.swipeAway(notification.reminder.id);
    await store.dispatch(reconcileReminders());
    expect(await readJanuaryDoseEvents(services)).toEqual([]);
    expect(await notifications.listDisplayed()).toEqual([]);
  });

  test("is removed when its dose is recorded in the app", async () => {
    const { store, notifications } = await displayMondayReminder();
    await store.dispatch(recordDoses({ doses: [MONDAY_DOSE], status: "taken" }));
    await flushPromises();
    expect(await notifications.listDisplayed()).toEqual([]);
  });

  test("silently counts one dose less when one of two is recorded in the app", async () => {
    const { store, notifications } = await displayMondayReminder([AZATHIOPRINE, MESALAMINE]);
    await store.dispatch(recordDoses({ doses: [MONDAY_DOSE], status: "taken" }));
    await flushPromises();
    expect(await notifications.listDisplayed()).toMatchObject([{ title: "Time for your dose" }]);
    expect(notifications.alerts).toHaveLength(1);
  });

  test("is removed once its daily dose is missed", async () => {
    const { store, clock, notifications } = await displayMondayReminder();
    clock.setLocalTime("2027-01-11", "20:00");
    await store.dispatch(reconcileReminders());
    expect(await notifications.listDisplayed()).toEqual([]);
  });

  test("is removed when its medicine is stopped", async () => {
    const { store, clock, notifications } = await startReminders({
      medications: [buildBiologic()],
    });
    clock.setLocalTime("2027-01-19", "09:00");
    const phases = [buildIntervalPhase({ endDate: "2027-01-18" })];
    await store.dispatch(
      updateDocument("medications", () => [buildBiologic({ phases, active: false })]),
    );
    await flushPromises();
    expect(await notifications.listDisplayed()).toEqual([]);
  });

  test("stays two days after an injection was due", async () => {
    const { store, clock, notifications } = await startReminders({
      medications: [buildBiologic()],
    });
    clock.setLocalTime("2027-01-20", "20:00");
    await store.dispatch(reconcileReminders());
    expect(await notifications.listDisplayed()).toMatchObject([{ target: { date: "2027-01-18" } }]);
  });
});

describe("an action that cannot be stored", () => {
  async function failTaken() {
    const context = await displayMondayReminder();
    context.services.keyValueStore.failWrites();
    await pressLatestAction(context.services, "taken");
    return context;
  }

  test("says so, and leaves the reminder displayed", async () => {
    const { notifications } = await failTaken();
    expect(await notifications.listDisplayed()).toMatchObject([
      { title: "Time for your dose" },
      { title: "That was not saved" },
    ]);
  });

  test("clears both notifications when it is repeated successfully", async () => {
    const { services, notifications, notification } = await failTaken();
    services.keyValueStore.allowWrites();
    await notifications.pressAction(notification, "taken");
    expect(await notifications.listDisplayed()).toEqual([]);
  });
});
