import fc from "fast-check";

import { createTranslate } from "@/lib/i18n/translate";

import { buildLabReportSchema, toLabValueInput, type LabValueInput } from "../buildLabReportSchema";

const schema = buildLabReportSchema(createTranslate("patient"));

const parseValues = (...inputs: Omit<LabValueInput, "drugName">[]) =>
  schema.safeParse({
    title: "Blood work",
    date: "2027-01-10",
    tags: "",
    notes: "",
    values: inputs.map((input) => ({ drugName: "", ...input })),
  });

test("a result row with no number is left out", () => {
  expect(parseValues({ test: "crp", text: "<", unit: "mg/L" }).data?.values).toEqual([]);
});

test("an ambiguous number is rejected with both readings", () => {
  const { error } = parseValues({ test: "calprotectin", text: "1,200", unit: "µg/g" });

  expect(error?.issues).toMatchObject([
    { path: ["values", 0, "text"], message: "That can be read two ways. Enter 1200 or 1.2." },
  ]);
});

test.each([
  ["crp", "mg/dL", 1, 99],
  ["hemoglobin", "g/L", 30, 250],
  ["weight", "lb", 5, 900],
  ["drugLevel", "µg/mL", 0, 60],
] as const)("opening and saving %s in %s again changes nothing", (labTest, unit, min, max) => {
  fc.assert(
    fc.property(fc.integer({ min: min * 1000, max: max * 1000 }), (thousandths) => {
      const text = `<${(thousandths / 1000).toFixed(4)}`;
      const values = parseValues({ test: labTest, text, unit }).data?.values ?? [];

      expect(values).toHaveLength(1);
      expect(parseValues(...values.map(toLabValueInput)).data?.values).toEqual(values);
    }),
    { seed: 1 },
  );
});
