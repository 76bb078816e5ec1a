import { formatDateRange, formatNumber, formatTime } from "../format";

test.each([
  ["00:05", "12:05\u00A0AM"],
  ["12:00", "12:00\u00A0PM"],
  ["20:30", "8:30\u00A0PM"],
])("%s on the 12-hour clock is %s", (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});

test.each([
  [1260, "1,260"],
  [2.04, "2"],
  [-0.01, "0"],
  [null, "—"],
])("the number %s is written %s", (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test("a range across two years names both", () => {
  expect(formatDateRange({ startDate: "2026-10-13", endDate: "2027-01-10" })).toBe(
    "Oct 13, 2026 – Jan 10, 2027",
  );
});
