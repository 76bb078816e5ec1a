import { addDose } from "@/lib/data/doses/addDose";
import { recordDoses, snoozeDoses, undoDoseChanges } from "@/lib/data/doses/doseThunks";
import { MINUTE_MS } from "@/lib/time/localDate";
import { startDoseStore } from "@/test/startDoseStore";
import { buildBiologic, buildDailyPhase, buildMedication } from "@/test/medicationBuilders";

const doses = [{ medicationId: "azathioprine", date: "2027-01-10", time: "08:00" }];

test("recording a dose three times stores one event, with the first time", async () => {
  const { store, clock, listEvents } = await startDoseStore([buildMedication()]);
  for (let attempt = 0; attempt < 3; attempt += 1) {
    await store.dispatch(recordDoses({ doses, status: "taken" }));
    clock.advance(MINUTE_MS);
  }
  expect(listEvents()).toMatchObject([{ status: "taken", actedAt: "2027-01-10T08:30:00.000Z" }]);
});

test("onlyIfUnrecorded leaves a skipped dose as it is", async () => {
  const { store, listEvents } = await startDoseStore([buildMedication()]);
  await store.dispatch(recordDoses({ doses, status: "skipped" }));
  await store.dispatch(recordDoses({ doses, status: "taken", onlyIfUnrecorded: true }));
  expect(listEvents()).toMatchObject([{ status: "skipped" }]);
});

test.each([
  ["a deleted medication", []],
  [
    "a time that is no longer scheduled",
    [buildMedication({ phases: [buildDailyPhase({ times: ["09:00"] })] })],
  ],
])("a dose of %s is ignored", async (_, medications) => {
  const { store, listEvents } = await startDoseStore(medications);
  await store.dispatch(recordDoses({ doses, status: "taken" }));
  expect(listEvents()).toEqual([]);
});

test("Monday's 23:30 dose confirmed on Tuesday at 00:20 leaves Tuesday's dose pending", async () => {
  const medication = buildMedication({ phases: [buildDailyPhase({ times: ["23:30"] })] });
  const { store, clock, listDoses } = await startDoseStore([medication]);
  clock.setLocalTime("2027-01-12", "00:20");
  const mondayDose = { medicationId: medication.id, date: "2027-01-11", time: "23:30" };
  await store.dispatch(recordDoses({ doses: [mondayDose], status: "taken" }));
  expect(listDoses("2027-01-11", "2027-01-12").map(({ status }) => status)).toEqual([
    "taken",
    "pending",
  ]);
});

test("a snooze keeps the dose pending for 30 minutes", async () => {
  const { store, listEvents } = await startDoseStore([buildMedication()]);
  await store.dispatch(snoozeDoses({ doses }));
  expect(listEvents()).toMatchObject([
    { status: "pending", snoozedUntil: "2027-01-10T09:00:00.000Z" },
  ]);
});

test("a snooze does not reopen a taken dose", async () => {
  const { store, listEvents } = await startDoseStore([buildMedication()]);
  await store.dispatch(recordDoses({ doses, status: "taken" }));
  await store.dispatch(snoozeDoses({ doses }));
  expect(listEvents()).toMatchObject([{ status: "taken" }]);
});

test("undo restores the status that the dose had before", async () => {
  const { store, listEvents } = await startDoseStore([buildMedication()]);
  await store.dispatch(recordDoses({ doses, status: "skipped" }));
  const changes = await store.dispatch(recordDoses({ doses, status: "taken" }));
  await store.dispatch(undoDoseChanges(changes));
  expect(listEvents()).toMatchObject([{ status: "skipped" }]);
});

test("an earlier interval dose on a scheduled date fills that dose and adds no second one", async () => {
  const medication = buildBiologic();
  const { store, listDoses } = await startDoseStore([medication]);
  const takenAt = { date: "2027-01-04", time: "11:00" };
  await store.dispatch(
    addDose({
      medicationId: medication.id,
      ...takenAt,
      dose: 80,
      unit: "mg",
      scheduleType: "interval",
    }),
  );
  expect(listDoses("2027-01-04")).toMatchObject([{ status: "taken", dose: 80 }]);
});
