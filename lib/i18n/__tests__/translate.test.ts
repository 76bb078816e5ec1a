import { createTranslate } from "../translate";

test("a caregiver gets the caregiver wording", () => {
  expect(createTranslate("caregiver")("home.question")).toBe("How is their gut today?");
});

test("a caregiver gets the shared wording where there is no other", () => {
  expect(createTranslate("caregiver")("common.dayCount", { count: 2 })).toBe("2 days");
});

test.each(["<b> & Crohn's", "$t(common.save)", "{{name}}", "$& $1"])(
  "the user's text %s stays as typed",
  (label) => {
    expect(createTranslate("patient")("common.increase", { label })).toBe(`Increase: ${label}`);
  },
);
