import { addDays } from "@/lib/time/localDate";
import { TODAY } from "@/test/FakeClock";
import { buildHealthSeries } from "@/test/healthBuilders";

import { countDaysUntilComparable } from "../countDaysUntilComparable";

test.each([
  [0, 28],
  [5, 23],
  [27, 1],
  [28, 0],
])("%i consecutive days of samples leave %i", (sampleCount, expectedDayCount) => {
  const samples = buildHealthSeries("rhr", Array(sampleCount).fill(60));
  expect(countDaysUntilComparable(samples, "rhr", TODAY)).toBe(expectedDayCount);
});

test("a full baseline with two recent days needs two more", () => {
  const samples = [
    ...buildHealthSeries("rhr", Array(28).fill(60), { endDate: addDays(TODAY, -7) }),
    ...buildHealthSeries("rhr", [60, 60]),
  ];
  expect(countDaysUntilComparable(samples, "rhr", TODAY)).toBe(2);
});
