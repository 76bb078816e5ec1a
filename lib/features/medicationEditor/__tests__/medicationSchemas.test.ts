import { listNextDoseDates } from "@/lib/domain/doses/listNextDoseDates";
import { listScheduledDoses } from "@/lib/domain/doses/listScheduledDoses";
import { moveDose } from "@/lib/domain/doses/phaseOperations";
import { calculateSum } from "@/lib/domain/statistics/descriptiveStatistics";
import { createTranslate } from "@/lib/i18n/translate";
import { buildIntervalPhase } from "@/test/medicationBuilders";

import { buildScheduleSchema } from "../medicationSchemas";
import type { ScheduleValues } from "../MedicationValues";
import { createScheduleValues, toScheduleValues } from "../toScheduleValues";

const schema = buildScheduleSchema(createTranslate("patient"));
const YEAR = { startDate: "2027-01-01", endDate: "2027-12-31", timeZone: "Europe/Berlin" };

const PREDNISONE = { dose: "40", taperMode: "even", taperDecrement: "5" } as const;
const INFLIXIMAB: Partial<ScheduleValues> = {
  dose: "400",
  scheduleType: "interval",
  intervalCount: "8",
  inductionSteps: [
    { dose: "", duration: "2" },
    { dose: "", duration: "4" },
  ],
};

function buildValues(overrides: Partial<ScheduleValues>): ScheduleValues {
  return { ...createScheduleValues("2027-01-11"), dose: "100", ...overrides };
}

function listDoses(overrides: Partial<ScheduleValues>) {
  return listScheduledDoses({ phases: schema.parse(buildValues(overrides)) }, YEAR);
}

describe("prednisone 40 mg from 01-11, 5 mg less every 7 days", () => {
  const doses = listDoses(PREDNISONE);

  test("is 35 mg on 01-18", () => {
    expect(doses.find(({ date }) => date === "2027-01-18")?.dose).toBe(35);
  });

  test("has its last dose on 03-07", () => {
    expect(doses.at(-1)).toMatchObject({ date: "2027-03-07", dose: 5 });
  });

  test("is 1,260 mg in all", () => {
    expect(calculateSum(doses.map(({ dose }) => dose))).toBe(1260);
  });
});

test("a taper in tenths has no floating-point remainder step", () => {
  const doses = listDoses({ ...PREDNISONE, dose: "0,9", taperDecrement: ".3", taperDayCount: "1" });
  expect(doses.map(({ dose }) => dose)).toEqual([0.9, 0.6, 0.3]);
});

test("a last taper step without days continues", () => {
  const taperSteps = [
    { dose: "10", duration: "7" },
    { dose: "5", duration: "" },
  ];
  expect(listDoses({ taperMode: "custom", taperSteps }).at(-1)).toMatchObject({
    date: "2027-12-31",
    dose: 5,
  });
});

test("infliximab induction from 01-11 continues on 01-25, 02-22, 04-19 and 06-14", () => {
  const phases = schema.parse(buildValues(INFLIXIMAB));
  expect(listNextDoseDates({ phases }, "2027-01-11", 5)).toEqual([
    "2027-01-11",
    "2027-01-25",
    "2027-02-22",
    "2027-04-19",
    "2027-06-14",
  ]);
});

test("an induction dose can have its own amount", () => {
  const inductionSteps = [
    { dose: "160", duration: "2" },
    { dose: "80", duration: "2" },
  ];
  const doses = listDoses({ ...INFLIXIMAB, dose: "40", intervalCount: "2", inductionSteps });
  expect(doses.slice(0, 4).map(({ dose }) => dose)).toEqual([160, 80, 40, 40]);
});

test.each<[string, Partial<ScheduleValues>, string]>([
  ["an empty dose", { dose: "" }, "Enter a number above 0, such as 40 or 2.5."],
  ["a zero dose", { dose: "0" }, "Enter a number above 0, such as 40 or 2.5."],
  ["an ambiguous dose", { dose: "1,200" }, "Is that 1200 or 1.2? Type the one you mean."],
  ["a blank unit", { unit: " " }, "Enter a unit."],
  ["a repeated time", { times: ["08:00", "08:00"] }, "This time is already listed."],
  ["an end before the start", { endDate: "2027-01-10" }, "Choose Jan 11, 2027 or later."],
  [
    "an end during induction",
    { ...INFLIXIMAB, endDate: "2027-02-01" },
    "Choose Feb 22, 2027 or later.",
  ],
  [
    "a fractional interval",
    { ...INFLIXIMAB, intervalCount: "1.5" },
    "Enter a whole number from 1 to 52.",
  ],
  [
    "a taper of 4,000 steps",
    { ...PREDNISONE, taperDecrement: "0.01" },
    "That makes more than 52 steps.",
  ],
])("rejects %s", (_, overrides, message) => {
  expect(schema.safeParse(buildValues(overrides)).error?.issues).toMatchObject([{ message }]);
});

test.each([
  ["a taper", schema.parse(buildValues(PREDNISONE))],
  ["an induction", schema.parse(buildValues(INFLIXIMAB))],
  ["a dose of 1.125", schema.parse(buildValues({ dose: "1.1250", endDate: "2027-02-01" }))],
  [
    "a moved dose",
    moveDose([buildIntervalPhase()], {
      date: "2027-02-01",
      newDate: "2027-02-04",
      movesLaterDoses: false,
    }),
  ],
])("the form values of %s give the same doses again", (_, phases) => {
  expect(listDoses(toScheduleValues(phases, "2027-01-11"))).toEqual(
    listScheduledDoses({ phases }, YEAR),
  );
});
