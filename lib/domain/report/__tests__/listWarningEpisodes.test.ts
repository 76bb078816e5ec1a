import { buildCheckIn, buildStoolEntry } from "@/test/checkInBuilders";

import { listLoggedDays } from "../listLoggedDays";
import { listWarningEpisodes } from "../listWarningEpisodes";

test("consecutive days with one sign are one episode, with the highest stool count", () => {
  const checkIns = [
    buildCheckIn({ date: "2026-12-31", stools: 9, blood: 1 }),
    buildCheckIn({ date: "2027-01-01", stools: 6, blood: 1 }),
  ];

  expect(listWarningEpisodes(listLoggedDays(checkIns, []))).toEqual([
    {
      sign: "frequentBloodyStools",
      startDate: "2026-12-31",
      endDate: "2027-01-01",
      maxStoolCount: 9,
    },
  ]);
});

test("a day without the sign separates two episodes, and the latest comes first", () => {
  const checkIns = ["2027-01-01", "2027-01-03"].map((date) => buildCheckIn({ date, pain: 3 }));

  expect(listWarningEpisodes(listLoggedDays(checkIns, []))).toMatchObject([
    { startDate: "2027-01-03" },
    { startDate: "2027-01-01" },
  ]);
});

test("stool entries without a check-in make an episode", () => {
  const entries = Array.from({ length: 6 }, () => buildStoolEntry({ blood: 1 }));

  expect(listWarningEpisodes(listLoggedDays([], entries))).toMatchObject([
    { sign: "frequentBloodyStools", maxStoolCount: 6 },
  ]);
});
