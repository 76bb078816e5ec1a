import { buildIntervalPhase } from "@/test/medicationBuilders";

import { listNextDoseDates } from "../listNextDoseDates";
import { moveDose } from "../phaseOperations";

// The doses before the move are on 01-04, 01-18, 02-01 and 02-15.
test.each([
  ["2027-01-21", false, ["2027-01-04", "2027-01-21", "2027-02-01", "2027-02-15"]],
  ["2027-01-21", true, ["2027-01-04", "2027-01-21", "2027-02-04", "2027-02-18"]],
  ["2027-01-12", false, ["2027-01-04", "2027-01-12", "2027-02-01", "2027-02-15"]],
  ["2027-01-12", true, ["2027-01-04", "2027-01-12", "2027-01-26", "2027-02-09"]],
])("moves the 01-18 dose to %s with movesLaterDoses=%s", (newDate, movesLaterDoses, expected) => {
  const phases = moveDose([buildIntervalPhase()], { date: "2027-01-18", newDate, movesLaterDoses });
  expect(listNextDoseDates({ phases }, "2027-01-01", 4)).toEqual(expected);
});
