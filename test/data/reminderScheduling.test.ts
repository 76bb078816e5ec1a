import type { MedicationPhase } from "@/lib/contracts/medication";
import { refreshClock } from "@/lib/data/clock/refreshClock";
import { recordDoses } from "@/lib/data/doses/doseThunks";
import { updateReminderSettings } from "@/lib/data/reminders/reminderThunks";
import { runTransaction, updateDocument } from "@/lib/data/storage/runTransaction";
import { reconcileReminders } from "@/lib/features/reminders/reconcileReminders";
import { buildCheckIn } from "@/test/checkInBuilders";
import {
  buildBiologic,
  buildDailyPhase,
  buildDoseEvent,
  buildIntervalPhase,
  buildMedication,
} from "@/test/medicationBuilders";
import {
  CHECK_IN_AT_20,
  flushPromises,
  listAlertTimes,
  listScheduledTimes,
  REMINDED_APPOINTMENT,
  startReconciledStore,
  startReminders,
} from "@/test/reminderHelpers";
import { createSeededServices } from "@/test/startStore";

/** Opens the app once, at noon on `date` in `timeZone`, with one medication. */
async function openOnDate(date: string, phase: MedicationPhase, timeZone = "Europe/Berlin") {
  const medications = [buildMedication({ phases: [phase] })];
  const services = await createSeededServices({ medications });
  services.clock.timeZone = timeZone;
  services.clock.setLocalTime(date, "12:00");
  return { services, clock: services.clock, store: await startReconciledStore(services) };
}

describe("daylight saving", () => {
  test("Mondays at 20:00 in Berlin fire at 20:00 on both sides of the change", async () => {
    const phase = buildIntervalPhase({ intervalDays: 7 });
    const { services, clock } = await openOnDate("2027-03-20", phase);
    clock.setLocalTime("2027-03-30", "12:00");
    expect(listAlertTimes(services)).toEqual(["2027-03-22 20:00", "2027-03-29 20:00"]);
  });

  test("a daily 02:30 dose fires once, at 03:30, on the day that skips 02:30", async () => {
    const phase = buildDailyPhase({ times: ["02:30"] });
    const { services, clock } = await openOnDate("2027-03-27", phase);
    clock.setLocalTime("2027-03-28", "23:00");
    expect(listAlertTimes(services)).toEqual(["2027-03-28 03:30"]);
  });

  test("a daily 02:30 dose fires once on the day that repeats 02:30", async () => {
    const phase = buildDailyPhase({ times: ["02:30"] });
    const { services, clock, store } = await openOnDate("2027-10-30", phase);
    clock.now = Date.parse("2027-10-31T02:15:00+01:00");
    await store.dispatch(reconcileReminders());
    clock.setLocalTime("2027-10-31", "23:00");
    expect(listAlertTimes(services)).toEqual(["2027-10-31 02:30"]);
  });
});

describe("a change of time zone", () => {
  async function flyToBerlin(arrivalTime: string) {
    const { services, clock, store } = await openOnDate(
      "2027-01-10",
      buildDailyPhase(),
      "America/New_York",
    );
    clock.timeZone = "Europe/Berlin";
    clock.setLocalTime("2027-01-11", arrivalTime);
    await store.dispatch(refreshClock());
    await flushPromises();
    clock.setLocalTime("2027-01-12", "23:00");
    return services;
  }

  test("after New York to Berlin, 08:00 means 08:00 in Berlin, once a day", async () => {
    const services = await flyToBerlin("07:00");
    expect(listAlertTimes(services)).toEqual(["2027-01-11 08:00", "2027-01-12 08:00"]);
  });

  test("a dose that became due during the flight is shown on arrival, once", async () => {
    const services = await flyToBerlin("10:00");
    expect(listAlertTimes(services)).toEqual(["2027-01-11 10:00", "2027-01-12 08:00"]);
  });

  test("a dose taken in Berlin does not remind again at 08:00 in New York", async () => {
    const { services, clock, store } = await openOnDate("2027-01-10", buildDailyPhase());
    const dose = { medicationId: "azathioprine", date: "2027-01-10", time: "08:00" };
    await store.dispatch(recordDoses({ doses: [dose], status: "taken" }));
    clock.timeZone = "America/New_York";
    await store.dispatch(refreshClock());
    await flushPromises();
    expect((await listScheduledTimes(services))[0]).toBe("2027-01-11 08:00");
  });
});

describe("the scheduling window", () => {
  test("a 12-week interval from 01-04 reminds on 03-29 though the app is never opened", async () => {
    const phase = buildIntervalPhase({ intervalDays: 84 });
    const { services, clock } = await openOnDate("2027-01-04", phase);
    clock.setLocalTime("2027-03-29", "20:00");
    expect(services.notifications.getLatestNotification().reminder).toMatchObject({
      title: "Time for the dose you take every 12 weeks",
      target: { kind: "dose", date: "2027-03-29" },
    });
  });

  test("a dose taken early in the previous month has no reminder after a restart", async () => {
    const biologic = buildBiologic();
    const doseEvents = [buildDoseEvent(biologic, "2027-02-01")];
    const { services } = await startReminders({ medications: [biologic], doseEvents });
    expect(await listScheduledTimes(services)).not.toContain("2027-02-01 20:00");
  });

  test("the notice at the end of the window becomes the dose's own reminder", async () => {
    const { store, clock, notifications } = await startReminders({
      medications: [buildMedication()],
    });
    clock.setLocalTime("2027-02-10", "08:05");
    expect(notifications.getLatestNotification().reminder.title).toBe("A dose is due");
    await store.dispatch(reconcileReminders());
    expect(await notifications.listDisplayed()).toMatchObject([{ title: "Time for your dose" }]);
  });

  test("adding a medicine schedules its reminders", async () => {
    const { services, store } = await startReminders({});
    await store.dispatch(updateDocument("medications", () => [buildMedication()]));
    await flushPromises();
    expect((await listScheduledTimes(services))[0]).toBe("2027-01-11 08:00");
  });

  test("deleting a medicine cancels its reminders", async () => {
    const { services, store } = await startReminders({ medications: [buildMedication()] });
    await store.dispatch(updateDocument("medications", () => []));
    await flushPromises();
    expect(await listScheduledTimes(services)).toEqual([]);
  });
});

describe("the check-in reminder", () => {
  test("fires on a day without a check-in", async () => {
    const { services, clock } = await startReminders({ reminderSettings: CHECK_IN_AT_20 });
    clock.setLocalTime("2027-01-10", "23:00");
    expect(listAlertTimes(services)).toEqual(["2027-01-10 20:00"]);
  });

  test("stays silent on a day that is already logged", async () => {
    const { services, store, clock } = await startReminders({ reminderSettings: CHECK_IN_AT_20 });
    await store.dispatch(
      runTransaction((transaction) => transaction.putRecords("checkIns", [buildCheckIn()])),
    );
    await flushPromises();
    clock.setLocalTime("2027-01-11", "23:00");
    expect(listAlertTimes(services)).toEqual(["2027-01-11 20:00"]);
  });

  test("does not fire at once when it is moved to a time that has passed", async () => {
    const { services, store } = await startReminders({ reminderSettings: CHECK_IN_AT_20 });
    await store.dispatch(updateReminderSettings({ checkInReminderTime: "07:00" }));
    await flushPromises();
    expect(listAlertTimes(services)).toEqual([]);
  });
});

describe("the appointment reminder", () => {
  test("fires at 18:00 on the day before, however far ahead", async () => {
    const appointments = [{ ...REMINDED_APPOINTMENT, date: "2027-09-01" }];
    const { services } = await startReminders({ appointments });
    expect(await listScheduledTimes(services)).toEqual(["2027-08-31 18:00"]);
  });

  test("moves with the appointment", async () => {
    const { services, store } = await startReminders({ appointments: [REMINDED_APPOINTMENT] });
    const movedAppointment = { ...REMINDED_APPOINTMENT, date: "2027-01-25" };
    await store.dispatch(updateDocument("appointments", () => [movedAppointment]));
    await flushPromises();
    expect(await listScheduledTimes(services)).toEqual(["2027-01-24 18:00"]);
  });

  test("is absent when hasReminder is false", async () => {
    const appointments = [{ ...REMINDED_APPOINTMENT, hasReminder: false }];
    const { services } = await startReminders({ appointments });
    expect(await listScheduledTimes(services)).toEqual([]);
  });
});
