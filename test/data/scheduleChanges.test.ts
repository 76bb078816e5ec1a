import fc from "fast-check";

import type { MedicationPhase } from "@/lib/contracts/medication";
import {
  deleteMedication,
  editMedication,
  pauseMedication,
  resumeMedication,
  stopMedication,
} from "@/lib/data/medications/medicationThunks";
import { getPartitionKey } from "@/lib/data/storage/registry";
import { UnreadableDataError } from "@/lib/data/storage/storageErrors";
import { buildStepPhases, buildTaperSteps } from "@/lib/domain/doses/buildStepPhases";
import { calculateAdherence } from "@/lib/domain/doses/calculateAdherence";
import { TODAY } from "@/test/FakeClock";
import {
  buildBiologic,
  buildDailyPhase,
  buildDoseEvent,
  buildIntervalPhase,
  buildMedication,
} from "@/test/medicationBuilders";
import { startDoseStore } from "@/test/startDoseStore";

const TOMORROW = "2027-01-11";
const daily = buildMedication();
const twiceDaily = buildMedication({ phases: [buildDailyPhase({ times: ["08:00", "20:00"] })] });

function editDaily(changes: Partial<MedicationPhase>) {
  const details = { name: daily.name, class: daily.class };
  return editMedication(daily.id, details, [buildDailyPhase({ startDate: TODAY, ...changes })]);
}

describe("an edit", () => {
  test("from 100 mg to 150 mg leaves earlier doses and adherence as they were", async () => {
    const events = ["2027-01-02", "2027-01-05"].map((date) => buildDoseEvent(daily, date));
    const { store, listDoses } = await startDoseStore([daily], events);
    const dosesBefore = listDoses("2027-01-01", "2027-01-09");
    await store.dispatch(editDaily({ dose: 150 }));
    expect(listDoses("2027-01-01", "2027-01-09")).toEqual(dosesBefore);
    expect(calculateAdherence(listDoses("2027-01-01", TODAY))?.percent).toBe(22);
    expect(listDoses(TODAY)).toMatchObject([{ dose: 150 }]);
  });

  test("of the dose keeps the morning's record and applies to the evening", async () => {
    const { store, listDoses } = await startDoseStore(
      [twiceDaily],
      [buildDoseEvent(twiceDaily, TODAY)],
    );
    await store.dispatch(editDaily({ dose: 150, times: ["08:00", "20:00"] }));
    expect(listDoses(TODAY)).toMatchObject([
      { status: "taken", dose: 100 },
      { status: "pending", dose: 150 },
    ]);
  });

  test("of the dose keeps the amount of a dose that was missed today", async () => {
    const { store, clock, listDoses } = await startDoseStore([twiceDaily]);
    clock.setLocalTime(TODAY, "20:30");
    await store.dispatch(editDaily({ dose: 150, times: ["08:00", "20:00"] }));
    expect(listDoses(TODAY)[0]).toMatchObject({ status: "missed", dose: 100 });
  });

  test("of the time after today's dose was taken starts tomorrow", async () => {
    const { store, listDoses } = await startDoseStore([daily], [buildDoseEvent(daily, TODAY)]);
    await store.dispatch(editDaily({ times: ["21:00"] }));
    expect(listDoses(TODAY, TOMORROW)).toMatchObject([
      { date: TODAY, time: "08:00", status: "taken" },
      { date: TOMORROW, time: "21:00" },
    ]);
  });

  test("of the time before any dose was recorded applies today", async () => {
    const { store, listDoses } = await startDoseStore([daily]);
    await store.dispatch(editDaily({ times: ["21:00"] }));
    expect(listDoses(TODAY)).toMatchObject([{ time: "21:00", status: "pending" }]);
  });

  test("to a time that has long passed creates no missed dose", async () => {
    const medication = buildMedication({ phases: [buildDailyPhase({ times: ["20:00"] })] });
    const { store, clock, listDoses } = await startDoseStore([medication]);
    clock.setLocalTime(TODAY, "19:00");
    await store.dispatch(editDaily({ times: ["06:00"] }));
    expect(listDoses(TODAY)).toMatchObject([{ time: "20:00", status: "pending" }]);
  });

  test("of the end date alone leaves one phase", async () => {
    const { store, listMedications } = await startDoseStore([daily]);
    await store.dispatch(editDaily({ endDate: "2027-02-01" }));
    expect(listMedications()[0]?.phases).toEqual([buildDailyPhase({ endDate: "2027-02-01" })]);
  });

  test("to a later next dose drops the interval dose before it", async () => {
    const biologic = buildBiologic();
    const { store, listDoses } = await startDoseStore([biologic]);
    const phases = [buildIntervalPhase({ startDate: "2027-01-20" })];
    await store.dispatch(
      editMedication(biologic.id, { name: "Humira", class: "biologic" }, phases),
    );
    expect(listDoses(TODAY, "2027-01-31").map(({ date }) => date)).toEqual(["2027-01-20"]);
  });

  test("never gives a day with a recorded dose another one, whatever the times", async () => {
    const times = fc.subarray(["06:00", "08:00", "13:00", "20:00"], { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(times, times, async (oldTimes, newTimes) => {
        const medication = buildMedication({ phases: [buildDailyPhase({ times: oldTimes })] });
        const { store, listDoses } = await startDoseStore(
          [medication],
          [buildDoseEvent(medication, TODAY)],
        );
        await store.dispatch(editDaily({ times: newTimes }));
        expect(
          listDoses(TODAY)
            .map(({ time }) => time)
            .sort(),
        ).toEqual(oldTimes);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe("a pause", () => {
  test("adds no missed doses", async () => {
    const { store, clock, listDoses } = await startDoseStore([daily]);
    await store.dispatch(pauseMedication(daily.id));
    clock.setLocalTime("2027-01-20", "07:00");
    await store.dispatch(resumeMedication(daily.id, "2027-01-20"));
    expect(listDoses(TODAY, "2027-01-20")).toMatchObject([{ date: "2027-01-20" }]);
  });

  test("of a taper resumes at the step where it began", async () => {
    const steps = buildTaperSteps({ startDose: 15, decrement: 5, dayCount: 2 });
    const phases = buildStepPhases(buildDailyPhase({ startDate: "2027-01-07" }), steps);
    const { store, listDoses } = await startDoseStore([buildMedication({ phases })]);
    await store.dispatch(pauseMedication(daily.id));
    await store.dispatch(resumeMedication(daily.id, "2027-01-15"));
    expect(listDoses(TODAY, "2027-01-31")).toMatchObject([
      { date: "2027-01-15", dose: 10 },
      { date: "2027-01-16", dose: 5 },
      { date: "2027-01-17", dose: 5 },
    ]);
  });

  test("that is resumed on the same day leaves the schedule as it was", async () => {
    const { store, listMedications } = await startDoseStore(
      [daily],
      [buildDoseEvent(daily, TODAY)],
    );
    await store.dispatch(pauseMedication(daily.id));
    await store.dispatch(resumeMedication(daily.id, TODAY));
    expect(listMedications()).toEqual([daily]);
  });
});

test("stopping keeps today's taken dose and drops every later one", async () => {
  const { store, listDoses } = await startDoseStore(
    [twiceDaily],
    [buildDoseEvent(twiceDaily, TODAY)],
  );
  await store.dispatch(stopMedication(daily.id));
  expect(listDoses(TODAY, "2027-01-31")).toMatchObject([{ time: "08:00", status: "taken" }]);
});

describe("deleting a medication", () => {
  const biologic = buildBiologic();
  const oldPartitionKey = getPartitionKey("doseEvents", "2024-03");
  const events = [buildDoseEvent(daily, "2024-03-05"), buildDoseEvent(biologic, "2024-03-06")];

  test("removes its events, and no others, from months that are not loaded", async () => {
    const { store, keyValueStore } = await startDoseStore([daily, biologic], events);
    await store.dispatch(deleteMedication(daily.id));
    expect(JSON.parse(keyValueStore.items.get(oldPartitionKey) ?? "")).toEqual([events[1]]);
  });

  test("changes nothing when a month is unreadable", async () => {
    const { store, keyValueStore, listMedications } = await startDoseStore([daily], events);
    keyValueStore.items.set(oldPartitionKey, "{");
    await expect(store.dispatch(deleteMedication(daily.id))).rejects.toThrow(UnreadableDataError);
    expect(listMedications()).toEqual([daily]);
  });
});
