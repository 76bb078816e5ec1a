import { buildCalendarModel } from "../buildCalendarModel";

test.each([
  [0, "2026-12-27", "2027-02-06"],
  [1, "2026-12-28", "2027-01-31"],
  [6, "2026-12-26", "2027-02-05"],
])("with firstWeekdayIndex=%i, January 2027 spans %s to %s", (firstWeekdayIndex, ...expected) => {
  const days = buildCalendarModel("2027-01", [], { today: "2027-01-10", firstWeekdayIndex }).flat();
  expect([days[0]?.date, days.at(-1)?.date]).toEqual(expected);
});
