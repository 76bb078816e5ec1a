import { SAMPLE_BUILDERS } from "@/dev/samples/sampleBuilders";
import { readClock } from "@/lib/data/clock/clockSlice";

import { FakeClock } from "../FakeClock";
import {
  buildBiologic,
  buildDailyPhase,
  buildDoseEvent,
  buildIntervalPhase,
  buildMedication,
} from "../medicationBuilders";
import { readReport } from "../reportBuilders";

const SAMPLE = SAMPLE_BUILDERS["Crohn’s on a biologic"](readClock(new FakeClock()));

test("adherence counts taken, skipped and missed doses, and not the pending one", async () => {
  const medication = buildMedication({ phases: [buildDailyPhase({ startDate: "2027-01-06" })] });
  const doseEvents = [
    buildDoseEvent(medication, "2027-01-06"),
    buildDoseEvent(medication, "2027-01-07"),
    buildDoseEvent(medication, "2027-01-08", { status: "skipped" }),
  ];

  expect(await readReport({ medications: [medication], doseEvents })).toContain(
    "Azathioprine 2 1 1 50% Jan 9",
  );
});

test("an injection taken early is the last dose, and not also the next", async () => {
  const biologic = buildBiologic({ phases: [buildIntervalPhase({ startDate: "2027-01-11" })] });
  const doseEvents = [buildDoseEvent(biologic, "2027-01-11", { actedDate: "2027-01-09" })];

  expect(await readReport({ medications: [biologic], doseEvents })).toContain("Jan 9 / Jan 25");
});

test("a taper gives its step and its last day", async () => {
  expect(await readReport(SAMPLE)).toMatch(
    /Prednisone 20 mg daily, taper step 5 of 8 Dec 11, 2026 .{0,20} Ends Feb 4/,
  );
});

test("a medicine that was stopped in the range says when", async () => {
  const phases = [buildDailyPhase({ endDate: "2027-01-05" })];

  expect(await readReport({ medications: [buildMedication({ phases, active: false })] })).toContain(
    "Ended Jan 5",
  );
});

test("a medicine that ended before the range is left out", async () => {
  const phases = [buildDailyPhase({ startDate: "2026-01-01", endDate: "2026-02-01" })];

  expect(await readReport({ medications: [buildMedication({ phases })] })).not.toContain("Azath");
});

test("a report on a past range gives the dose of that time", async () => {
  const phases = [
    buildDailyPhase({ endDate: "2027-01-05" }),
    buildDailyPhase({ startDate: "2027-01-06", dose: 150 }),
  ];
  const range = { startDate: "2027-01-01", endDate: "2027-01-04" };
  const report = await readReport({ medications: [buildMedication({ phases })] }, { range });

  expect(report).toContain("Azathioprine 100 mg daily");
  expect(report).not.toContain("150");
});

test("steroid days reach back a year from a range of one month", async () => {
  const steroid = buildMedication({ class: "steroid" });
  const doseEvents = ["2026-02-01", "2026-02-02"].map((date) => buildDoseEvent(steroid, date));

  expect(await readReport({ medications: [steroid], doseEvents })).toContain(
    "Steroid days, 1 year 2 ",
  );
});

test("a finished taper gives the dose that it started from", async () => {
  const phases = [
    buildDailyPhase({ dose: 40, endDate: "2027-01-03" }),
    buildDailyPhase({ dose: 5, startDate: "2027-01-04", endDate: "2027-01-06" }),
  ];

  expect(await readReport({ medications: [buildMedication({ phases })] })).toContain(
    "5 mg daily, tapered from 40 mg",
  );
});

test("the waits of an induction do not print as regimens", async () => {
  const phases = [
    buildIntervalPhase({ startDate: "2026-12-14", endDate: "2026-12-27", intervalDays: 14 }),
    buildIntervalPhase({ startDate: "2026-12-28", endDate: "2027-01-24", intervalDays: 28 }),
    buildIntervalPhase({ startDate: "2027-01-25", intervalDays: 56 }),
  ];
  const report = await readReport({ medications: [buildBiologic({ phases })] });

  expect(report).toContain("Started: 40 mg induction, then every 8 weeks");
  expect(report).not.toMatch(/every [24] weeks|→/);
});

test("a late biologic dose prints with its real date and its delay", async () => {
  const biologic = buildBiologic();
  const doseEvents = [buildDoseEvent(biologic, "2027-01-04", { actedDate: "2027-01-07" })];

  expect(await readReport({ medications: [biologic], doseEvents })).toContain(
    "Adalimumab taken on Jan 7 (3 days late)",
  );
});

test("a long report lists only the last eight dates of a biologic", async () => {
  const range = { startDate: "2026-06-01", endDate: "2027-01-10" };

  expect(await readReport(SAMPLE, { range })).toContain("most recently taken on Oct 1 · Oct 15");
});
