import { parseLabValue } from "../parseLabValue";

test("`<5` keeps its comparator", () => {
  expect(parseLabValue("crp", "<5", "mg/L")).toEqual({
    status: "valid",
    labValue: { test: "crp", value: 5, comparator: "<" },
  });
});

test("CRP of 1,4 mg/dL is stored as 14 mg/L", () => {
  expect(parseLabValue("crp", "1,4", "mg/dL")).toEqual({
    status: "valid",
    labValue: { test: "crp", value: 14, enteredUnit: "mg/dL" },
  });
});

test.each([
  ["calprotectin", " > 1800 ", "µg/g", { value: 1800, comparator: ">" }],
  ["calprotectin", "＜３０", "µg/g", { value: 30, comparator: "<" }],
  ["calprotectin", "1 260", "µg/g", { value: 1260 }],
  ["calprotectin", "142 mcg/g", "mg/kg", { value: 142 }],
  ["calprotectin", "142ug/g", "mg/kg", { value: 142 }],
  ["crp", "<0.5", "mg/dL", { value: 5, comparator: "<" }],
  ["crp", "1,4 MG/DL", "mg/L", { value: 14 }],
  ["crp", "0", "mg/L", { value: 0 }],
  ["hemoglobin", "124", "g/L", { value: 12.4 }],
  ["albumin", "41", "g/L", { value: 4.1 }],
  ["drugLevel", "<0.035", "µg/mL", { value: 0.035, comparator: "<" }],
  ["weight", "100 lbs", "kg", { value: 45.359237 }],
] as const)("%s typed as %j with %s selected is %j", (labTest, text, unit, expected) => {
  expect(parseLabValue(labTest, text, unit)).toMatchObject({ labValue: expected });
});

test.each([
  ["crp", "normal", "mg/L", "invalid"],
  ["crp", "-3", "mg/L", "invalid"],
  ["crp", "5-10", "mg/L", "invalid"],
  ["crp", "<<5", "mg/L", "invalid"],
  ["calprotectin", ">1,800", "µg/g", "ambiguous"],
  ["hemoglobin", "8.1 mmol/L", "g/dL", "unknownUnit"],
  ["hemoglobin", "124", "g/dL", "implausible"],
  ["hemoglobin", "12.4", "g/L", "implausible"],
  ["albumin", "4.1", "g/L", "implausible"],
] as const)("%s typed as %j with %s selected is %s", (labTest, text, unit, expected) => {
  expect(parseLabValue(labTest, text, unit).status).toBe(expected);
});
