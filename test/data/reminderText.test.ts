import { updateProfile } from "@/lib/data/profile/profileThunks";
import { updateReminderSettings } from "@/lib/data/reminders/reminderThunks";
import { buildBiologic, buildIntervalPhase, buildMedication } from "@/test/medicationBuilders";
import {
  CHECK_IN_AT_20,
  flushPromises,
  REMINDED_APPOINTMENT,
  startReminders,
} from "@/test/reminderHelpers";

const NAMES_ON = { showsMedicationNames: true, checkInReminderTime: null };
const DAILY_MEDICATIONS = [
  buildMedication({ id: "first" }),
  buildMedication({ id: "second", name: "Mesalamine" }),
];

test("by default no text or data names a medicine, a condition or a clinician", async () => {
  const { notifications } = await startReminders({
    medications: [...DAILY_MEDICATIONS, buildBiologic({ id: "third" })],
    appointments: [REMINDED_APPOINTMENT],
    reminderSettings: CHECK_IN_AT_20,
  });
  const reminders = await notifications.listScheduled();
  expect(new Set(reminders.map(({ target }) => target.kind)).size).toBe(4);
  expect(JSON.stringify([reminders, notifications.labels])).not.toMatch(
    /azathioprine|mesalamine|adalimumab|crohn|colitis|IBD|\bmg\b/i,
  );
});

test("daily doses at the same time share one reminder, which gives their count", async () => {
  const { notifications } = await startReminders({ medications: DAILY_MEDICATIONS });
  const [first, second] = await notifications.listScheduled();
  expect(first).toMatchObject({ title: "Time for your 2 doses", body: "Due Mon, Jan 11 at 08:00" });
  expect(second?.target).toMatchObject({ date: "2027-01-12" });
});

test("an induction dose is not called a regular interval", async () => {
  const phases = [
    buildIntervalPhase({ startDate: "2027-01-11", endDate: "2027-01-24" }),
    buildIntervalPhase({ startDate: "2027-01-25", intervalDays: 56 }),
  ];
  const { notifications } = await startReminders({ medications: [buildBiologic({ phases })] });
  expect((await notifications.listScheduled()).slice(0, 2)).toMatchObject([
    { title: "Time for your induction dose" },
    { title: "Time for the dose you take every 8 weeks" },
  ]);
});

test("with names on, a reminder lists each medicine and its amount", async () => {
  const { notifications } = await startReminders({
    medications: DAILY_MEDICATIONS,
    reminderSettings: NAMES_ON,
  });
  const [reminder] = await notifications.listScheduled();
  expect(reminder?.body).toBe("Azathioprine 100 mg, Mesalamine 100 mg · Due Mon, Jan 11 at 08:00");
});

test("turning names off removes them from displayed and scheduled reminders", async () => {
  const { store, clock, notifications } = await startReminders({
    medications: DAILY_MEDICATIONS,
    reminderSettings: NAMES_ON,
  });
  clock.setLocalTime("2027-01-11", "08:00");
  await store.dispatch(updateReminderSettings({ showsMedicationNames: false }));
  await flushPromises();
  expect(await notifications.listDisplayed()).toMatchObject([{ body: "Due Mon, Jan 11 at 08:00" }]);
  expect(JSON.stringify(await notifications.listScheduled())).not.toContain("Mesalamine");
});

test("a change of role to caregiver rewords the reminders", async () => {
  const { store, notifications } = await startReminders({ medications: DAILY_MEDICATIONS });
  await store.dispatch(updateProfile({ role: "caregiver" }));
  await flushPromises();
  const [reminder] = await notifications.listScheduled();
  expect(reminder?.title).toBe("Time for their 2 doses");
});

test("an appointment reminder gives the time and the number of questions", async () => {
  const { notifications } = await startReminders({ appointments: [REMINDED_APPOINTMENT] });
  expect(await notifications.listScheduled()).toMatchObject([
    { title: "Appointment tomorrow", body: "Wed, Jan 20 at 14:30 · 1 question to ask" },
  ]);
});
