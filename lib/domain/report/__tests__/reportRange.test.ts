import { findRangeProblem, getRangeSinceVisit } from "../reportRange";

const TODAY = "2027-01-10";

test.each([
  [TODAY, TODAY, null],
  ["2022-01-10", TODAY, null],
  ["2022-01-09", TODAY, "tooLong"],
  [TODAY, "2027-01-09", "reversed"],
  [TODAY, "2027-01-11", "future"],
])("the range from %s to %s has the problem %s", (startDate, endDate, problem) => {
  expect(findRangeProblem({ startDate, endDate }, TODAY)).toBe(problem);
});

test("the range since a visit starts on the day of the visit", () => {
  expect(getRangeSinceVisit("2026-10-20", TODAY)).toEqual({
    startDate: "2026-10-20",
    endDate: TODAY,
  });
});

test("the range since a visit ten years ago is shortened to the limit", () => {
  expect(getRangeSinceVisit("2017-01-10", TODAY).startDate).toBe("2022-01-10");
});
