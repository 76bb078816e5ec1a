import { SAMPLE_BUILDERS } from "@/dev/samples/sampleBuilders";
import { readClock } from "@/lib/data/clock/clockSlice";
import { REPORT_SECTIONS } from "@/lib/domain/report/ReportSource";
import { addDays, getTrailingRange } from "@/lib/time/localDate";

import { buildCheckIn, buildProfile, buildStoolEntry } from "../checkInBuilders";
import { FakeClock, TODAY } from "../FakeClock";
import { buildHealthSeries, buildWearableLink } from "../healthBuilders";
import { buildLabReport } from "../recordBuilders";
import { readReport, renderSeededReport } from "../reportBuilders";

const SAMPLE = SAMPLE_BUILDERS["Crohn’s on a biologic"](readClock(new FakeClock()));

function excludeSections(...excluded: string[]) {
  return { sections: REPORT_SECTIONS.filter((section) => !excluded.includes(section)) };
}

describe("scores", () => {
  const checkIns = [
    buildCheckIn({ date: "2027-01-07", liquidStools: 8 }),
    buildCheckIn({ date: TODAY, liquidStools: 6 }),
  ];
  const range = { startDate: "2027-01-07", endDate: TODAY };

  test("8, none, none, 6 average 7 over 2 of 4 days", async () => {
    expect(await readReport({ checkIns }, { range })).toContain("mean 7.0 over 2 of 4 days");
  });

  test("the daily table names the days without entries", async () => {
    expect(await readReport({ checkIns }, { range })).toContain("Jan 8 – Jan 9: no entries");
  });

  test("the days in each band are counted", async () => {
    expect(await readReport({ checkIns }, { range })).toMatch(/Mild · 1 day .*Moderate · 1 day /);
  });

  test("the previous week is read from before the range", async () => {
    const seed = { checkIns: [buildCheckIn({ date: "2026-12-31", liquidStools: 2 }), ...checkIns] };

    expect(await readReport(seed, { range })).toContain("7.0 (2 of 4 days) Previous 7 days: 2.0");
  });

  test("scores of the other index are not averaged in", async () => {
    const sccai = buildCheckIn({ date: "2027-01-08", scoreType: "SCCAI", urgency: 1 });

    expect(await readReport({ checkIns: [...checkIns, sccai] }, { range })).toMatch(
      /mean 7.0 over 2 of 4 days .* with SCCAI, which is not charted: mean 1.0 over 1 of 4 days/,
    );
  });

  test("the stool figure includes the days before a change of condition", async () => {
    const seed = {
      checkIns: [
        buildCheckIn({ date: "2027-01-09", stools: 2 }),
        buildCheckIn({ date: TODAY, scoreType: "SCCAI", stools: 8 }),
      ],
    };

    expect(await readReport(seed, { range })).toContain("Stools a day 5.0 (2 of 4 days)");
  });

  test("a latest score in remission says that its day had a warning sign", async () => {
    expect(await readReport({ checkIns: [buildCheckIn({ pain: 3 })] })).toContain(
      "Latest 3 (remission, with a warning sign)",
    );
  });
});

test.each([
  [undefined, "not assessed"],
  [0, "none"],
])("an abdominal mass of %s prints as %s", async (abdominalMass, expected) => {
  const report = await readReport({ checkIns: [buildCheckIn({ abdominalMass })] });

  expect(report).toContain(`very well none 0 0 0 none none ${expected} 10`);
});

test("severe pain is a warning sign although its score is in remission", async () => {
  const report = await readReport({ checkIns: [buildCheckIn({ pain: 3 })] }, { sections: [] });

  expect(report).toContain("Jan 10 Severe abdominal pain");
});

test("an early abscess stays on page one beside more recent signs than fit", async () => {
  const checkIns = [
    buildCheckIn({ date: "2026-10-20", complications: ["abscess"] }),
    ...Array.from({ length: 35 }, (_, index) =>
      buildCheckIn({ date: addDays(TODAY, -2 * index), stools: 6, blood: 1 }),
    ),
  ];

  expect(await readReport({ checkIns }, { range: getTrailingRange(TODAY, 90) })).toMatch(
    /6 stools, with blood Oct 20 Abscess and \d+ more on page 2/,
  );
});

test("blood in the stool log counts on a day without a check-in", async () => {
  const report = await readReport({ stoolEntries: [buildStoolEntry({ blood: 1 })] });

  expect(report).toContain("Days with blood 1 of 1");
});

test("a stool that was logged without details does not print as free of blood", async () => {
  const report = await readReport({ stoolEntries: [buildStoolEntry()] });

  expect(report).toContain("stool log only — — 1 — — — — — —");
});

test("a caregiver's report has a line for the patient's name", async () => {
  const report = await readReport({ profile: buildProfile({ role: "caregiver" }) });

  expect(report).toMatch(/Patient’s name .* reported by a caregiver/);
});

test("a lab value keeps its comparator, beside the previous value", async () => {
  const labReports = [
    buildLabReport({ date: "2026-09-09", values: [{ test: "crp", value: 14 }] }),
    buildLabReport({ date: "2026-12-02", values: [{ test: "crp", value: 5, comparator: "<" }] }),
  ];

  expect(await readReport({ labReports })).toContain("CRP mg/L <5 (Dec 2) 14 (Sep 9)");
});

test("the level of one drug is not the previous value of another", async () => {
  const labReports = [
    { date: "2026-06-01", drugName: "Adalimumab", value: 9 },
    { date: "2026-09-09", drugName: "Infliximab", value: 2 },
    { date: "2026-12-02", drugName: "adalimumab", value: 11 },
  ].map(({ date, ...level }) =>
    buildLabReport({ date, values: [{ test: "drugLevel", ...level }] }),
  );

  expect(await readReport({ labReports })).toContain(
    "level µg/mL 11 (Dec 2) 9 (Jun 1) Infliximab level µg/mL 2 (Sep 9) —",
  );
});

test("a denied wearable metric is left out", async () => {
  const report = await readReport({
    wearableLink: buildWearableLink({ grantedMetrics: ["rhr"] }),
    healthSamples: [...buildHealthSeries("rhr", [60, 62]), ...buildHealthSeries("hrv", [40, 42])],
  });

  expect(report).toContain("Resting heart rate mean 61 bpm over 2 of 30 days");
  expect(report).not.toContain("variability");
});

test.each([
  [["questions"], /wearing off/],
  [["symptoms"], /Energy, 0–10/],
  [["customSymptoms"], /Ate dairy/],
  [["medications"], /Steroid days|Medication changes|biologic dose|taper step/],
  [["adherence"], /Adherence|Doses taken/],
  [["betweenDoses"], /Between doses/],
  [["medications", "adherence", "betweenDoses"], /Adalimumab|Prednisone/],
  [["wearables"], /heart rate/],
  [["labs"], /calprotectin/],
  [["dailyLog"], /Daily log/],
  [["notes"], /very tired/],
])("leaving out %j removes %s from every page", async (sections, pattern) => {
  expect(await readReport(SAMPLE)).toMatch(pattern);
  expect(await readReport(SAMPLE, excludeSections(...sections))).not.toMatch(pattern);
});

test("notes print on their own without the daily table", async () => {
  const checkIns = [buildCheckIn({ note: "Cramps at night" })];

  expect(await readReport({ checkIns }, { sections: ["notes"] })).toContain(
    "Jan 10 Cramps at night",
  );
});

test("a report of a single day has no undefined coordinate", async () => {
  const range = { startDate: "2027-01-09", endDate: "2027-01-09" };

  expect(await renderSeededReport(SAMPLE, { range })).not.toMatch(/NaN|Infinity|undefined/);
});
