import fc from "fast-check";

import { getAmbiguousReadings, parseDecimal, toDecimalText } from "../parseDecimal";

test.each([
  ["1.5", 1.5],
  ["1,5", 1.5],
  [".5", 0.5],
  ["40.", 40],
  [" 40\u00A0", 40],
  ["４０", 40],
  ["0,125", 0.125],
  ["1,2000", 1.2],
  ["1 200", 1200],
  ["1,200.5", 1200.5],
  ["1.200,5", 1200.5],
  ["1,200,000", 1_200_000],
])("parses %j as %d", (text, value) => {
  expect(parseDecimal(text)).toEqual({ status: "valid", value });
});

test.each(["1,200", "1.200", "12.345"])("reports %j as ambiguous", (text) => {
  expect(parseDecimal(text)).toEqual({ status: "ambiguous" });
});

test.each(["", ".", "-1", "1e3", "0x10", "1.2.3", "1 2", "40 mg", "½", "10²", "9".repeat(400)])(
  "reports %j as invalid",
  (text) => {
    expect(parseDecimal(text)).toEqual({ status: "invalid" });
  },
);

test("gives both readings of an ambiguous number", () => {
  expect(getAmbiguousReadings("1,200")).toEqual({ integer: "1200", decimal: "1.2" });
});

test("parses the field text of any value with up to four decimals back to that value", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999 }), (tenThousandths) => {
      const value = tenThousandths / 10_000;
      expect(parseDecimal(toDecimalText(value))).toEqual({ status: "valid", value });
    }),
    { seed: 1 },
  );
});
