import { buildDailyPhase } from "@/test/medicationBuilders";

import { buildStepPhases, buildTaperSteps } from "../buildStepPhases";
import { findTaperProgress } from "../findTaperProgress";

function buildTaper(startDate: string) {
  const steps = buildTaperSteps({ startDose: 40, decrement: 5, dayCount: 7 });
  return buildStepPhases(buildDailyPhase({ startDate }), steps);
}

test("gives the step of a date, and the phase after it", () => {
  expect(findTaperProgress({ phases: buildTaper("2027-01-11") }, "2027-01-18")).toMatchObject({
    stepNumber: 2,
    stepCount: 8,
    nextPhase: { dose: 30, startDate: "2027-01-25" },
  });
});

test("counts only the steps of the current course", () => {
  const phases = [...buildTaper("2026-03-02"), ...buildTaper("2027-01-11")];
  expect(findTaperProgress({ phases }, "2027-01-11")).toMatchObject({
    stepNumber: 1,
    stepCount: 8,
  });
});

test("does not treat a lower dose that continues as a taper", () => {
  const phases = buildStepPhases(buildDailyPhase(), [{ dose: 150, dayCount: 7 }, { dose: 100 }]);
  expect(findTaperProgress({ phases }, "2027-02-01")).toBeNull();
});
