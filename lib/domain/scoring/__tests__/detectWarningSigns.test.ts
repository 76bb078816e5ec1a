import { buildAnswers, buildStoolEntry } from "@/test/checkInBuilders";

import { detectWarningSigns } from "../detectWarningSigns";

test.each([
  [{ stools: 6, blood: 1 }, "frequentBloodyStools"],
  [{ blood: 3 }, "heavyBleeding"],
  [{ pain: 3 }, "severePain"],
  [{ abdominalMass: 3 }, "tenderMass"],
  [{ complications: ["abscess"] }, "abscess"],
  [{ complications: ["newFistula"] }, "newFistula"],
  [{ complications: ["uveitis"] }, "uveitis"],
  [{ extraIntestinal: ["uveitis"] }, "uveitis"],
])("%j is the warning sign %s", (answers, sign) => {
  expect(detectWarningSigns(buildAnswers(answers), [])).toEqual([sign]);
});

test.each([{ stools: 5, blood: 2 }, { stools: 12 }, { pain: 2, abdominalMass: 2 }])(
  "%j is no warning sign",
  (answers) => {
    expect(detectWarningSigns(buildAnswers(answers), [])).toEqual([]);
  },
);

test("the count of a check-in combines with blood in a stool entry", () => {
  const signs = detectWarningSigns(buildAnswers({ stools: 6 }), [buildStoolEntry({ blood: 1 })]);

  expect(signs).toEqual(["frequentBloodyStools"]);
});
