import fc from "fast-check";

import { serializeInChunks } from "../serializeInChunks";

test("the chunks join to the same value as JSON.stringify gives", () => {
  fc.assert(
    fc.property(fc.jsonValue({ stringUnit: "binary" }), (value) => {
      const text = [...serializeInChunks(value)].join("");
      expect(JSON.stringify(JSON.parse(text))).toBe(JSON.stringify(value));
    }),
    { seed: 7 },
  );
});

test("a long array is split into chunks, with one item a line", () => {
  const chunks = [...serializeInChunks(Array.from({ length: 1200 }, (_, id) => ({ id })))];

  expect(chunks).toHaveLength(4);
  expect(chunks.join("").split("\n").slice(500, 502)).toEqual(['  {"id":499},', '  {"id":500},']);
});
