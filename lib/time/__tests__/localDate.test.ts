import { addDays, getMonthRange, getTrailingRange, listDates, listMonths } from "../localDate";

test("adding days crosses a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("a trailing range includes its last day", () => {
  expect(listDates(getTrailingRange("2027-01-01", 2))).toEqual(["2026-12-31", "2027-01-01"]);
});

test("a range lists every month that it touches", () => {
  const range = { startDate: "2026-11-30", endDate: "2027-01-01" };

  expect(listMonths(range)).toEqual(["2026-11", "2026-12", "2027-01"]);
});

test("a month ends on its own last day", () => {
  expect(getMonthRange("2027-02").endDate).toBe("2027-02-28");
});
