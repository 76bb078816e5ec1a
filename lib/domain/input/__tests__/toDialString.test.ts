import { toDialString } from "../toDialString";

test.each([
  ["(202) 555-0100", "2025550100"],
  ["+44 (0)20 7946 0000", "+442079460000"],
  ["030/901 820", "030901820"],
  ["202.555.0100 ext. 12", "2025550100,12"],
  ["\u202A+1 202\u2011555\u20110100\u202C", "+12025550100"],
])("%s dials %s", (text, expected) => {
  expect(toDialString(text)).toBe(expected);
});

test.each(["", "ask the nurse", "12", "555 0100 x nurse"])("%j is not a phone number", (text) => {
  expect(toDialString(text)).toBeNull();
});
