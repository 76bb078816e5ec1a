import { buildCheckIn, buildStoolEntry } from "@/test/checkInBuilders";

import {
  copyAnswers,
  prefillFromStoolLog,
  setStoolCount,
  SYMPTOM_FREE_DRAFT,
  toAnswers,
} from "../checkInDraft";

const COUNTS = { stools: 3, liquidStools: 3, nightStools: 1 };

test("raising a part past the total raises the total", () => {
  expect(setStoolCount(COUNTS, "liquidStools", 4)).toEqual({
    ...COUNTS,
    stools: 4,
    liquidStools: 4,
  });
});

test("lowering the total below a part lowers the part", () => {
  expect(setStoolCount(COUNTS, "stools", 2)).toEqual({ ...COUNTS, stools: 2, liquidStools: 2 });
});

test("stool entries replace the copied counts", () => {
  const draft = prefillFromStoolLog({ ...SYMPTOM_FREE_DRAFT, ...COUNTS }, [buildStoolEntry()]);

  expect(draft).toMatchObject({ stools: 1, liquidStools: 0, nightStools: 0 });
});

test("a day without stool entries keeps the copied counts", () => {
  expect(prefillFromStoolLog({ ...SYMPTOM_FREE_DRAFT, ...COUNTS }, [])).toMatchObject(COUNTS);
});

test("copying a day leaves out its note and archived symptoms", () => {
  const checkIn = buildCheckIn({ note: "Cramps", customValues: [{ symptomId: "old", value: 1 }] });

  expect(copyAnswers(checkIn, [])).toMatchObject({ note: "", customValues: [] });
});

test("colitis answers hold no Crohn's items", () => {
  const answers = toAnswers(
    { ...SYMPTOM_FREE_DRAFT, abdominalMass: 3, complications: ["abscess"] },
    "uc",
  );

  expect([answers.abdominalMass, answers.complications]).toEqual([undefined, []]);
});
