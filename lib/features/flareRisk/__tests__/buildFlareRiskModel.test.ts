import type { Role } from "@/lib/contracts/profile";
import { createTranslate } from "@/lib/i18n/translate";
import { addDays } from "@/lib/time/localDate";
import { buildCheckIn, buildStoolEntry } from "@/test/checkInBuilders";
import { TODAY } from "@/test/FakeClock";
import { buildHealthSeries, buildShiftedSeries, buildWearableLink } from "@/test/healthBuilders";

import { buildFlareRiskModel, type FlareRiskRecords } from "../buildFlareRiskModel";

/** A check-in in remission and a steady resting heart rate, unless `overrides` says otherwise. */
function buildModel(overrides: Partial<FlareRiskRecords> = {}, role: Role = "patient") {
  const records = {
    date: TODAY,
    checkIns: [buildCheckIn()],
    stoolEntries: [],
    healthSamples: buildShiftedSeries("rhr", 60),
    wearableLink: buildWearableLink(),
    ...overrides,
  };
  const model = buildFlareRiskModel(records, createTranslate(role));
  return { ...model, sentences: model.findings.map(({ text }) => text) };
}

test("low reads as no unusual change", () => {
  expect(buildModel()).toMatchObject({
    status: "low",
    sentences: ["No unusual change. Resting heart rate looks typical."],
  });
});

test("a driver is stated in plain units beside the typical metrics", () => {
  const healthSamples = [
    ...buildShiftedSeries("rhr", 60, 66),
    ...buildShiftedSeries("hrv", 50),
    ...buildShiftedSeries("sleepMin", 450),
    ...buildShiftedSeries("temp", 36.6),
  ];
  expect(buildModel({ healthSamples }).sentences).toEqual([
    "Resting heart rate is 6 bpm above your usual.",
    "HRV, sleep and temperature look typical.",
  ]);
});

test("a caregiver reads about their usual", () => {
  const healthSamples = buildShiftedSeries("sleepMin", 450, 405);
  expect(buildModel({ healthSamples }, "caregiver").sentences).toEqual([
    "Sleep is 45 min below their usual.",
  ]);
});

test("a rise names both scores and the date of the lower one", () => {
  const checkIns = [buildCheckIn({ date: "2027-01-09", score: 3 }), buildCheckIn({ score: 9 })];
  expect(buildModel({ checkIns }).sentences).toEqual([
    "HBI is 9, in the moderate range, up from 3 on Jan 9.",
  ]);
});

test("low is not shown beside a mild score", () => {
  expect(buildModel({ checkIns: [buildCheckIn({ score: 6 })] })).toMatchObject({
    status: "mildScore",
    sentences: ["The latest HBI is 6, in the mild range."],
  });
});

test("low is not shown beside a warning sign in a check-in", () => {
  expect(buildModel({ checkIns: [buildCheckIn({ pain: 3 })] }).status).toBe("warningSign");
});

test("low is not shown beside a warning sign in the stool log", () => {
  const stoolEntries = [buildStoolEntry({ blood: 3 })];
  expect(buildModel({ checkIns: [], stoolEntries }).status).toBe("warningSign");
});

test("a warning sign stands until a newer check-in", () => {
  const checkIns = [buildCheckIn({ date: addDays(TODAY, -5), pain: 3 })];
  expect(buildModel({ checkIns }).status).toBe("warningSign");
});

test("a newer check-in clears a warning sign from before yesterday", () => {
  const checkIns = [buildCheckIn({ date: addDays(TODAY, -2), pain: 3 }), buildCheckIn()];
  expect(buildModel({ checkIns }).status).toBe("low");
});

test("low says so when it rests on no check-in", () => {
  expect(buildModel({ checkIns: [] }).sentences.at(-1)).toMatch(/no check-in in the last 7 days/);
});

test("a denied metric is neither a driver nor listed", () => {
  const model = buildModel({
    healthSamples: [...buildShiftedSeries("rhr", 60), ...buildShiftedSeries("hrv", 50, 30)],
    wearableLink: buildWearableLink({ grantedMetrics: ["rhr"] }),
  });
  expect(model).toMatchObject({ status: "low", metrics: [{ metric: "rhr" }] });
});

test("without enough data, the days that are missing are shown with their progress", () => {
  const model = buildModel({ healthSamples: buildHealthSeries("rhr", Array(21).fill(60)) });
  expect(model.progress).toBe(0.75);
  expect(model.sentences.at(-1)).toMatch(/^7 more days of watch data/);
});

test("without enough data, a steady high score still sets the tone and leads", () => {
  const model = buildModel({ checkIns: [buildCheckIn({ score: 9 })], wearableLink: null });
  expect(model).toMatchObject({ status: "insufficientData", tone: "critical" });
  expect(model.sentences[0]).toBe("The latest HBI is 9, in the moderate range.");
});
