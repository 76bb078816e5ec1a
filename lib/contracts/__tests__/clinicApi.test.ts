import { referralCodeSchema } from "../clinicApi";

test.each([
  "RIVER234",
  "river234",
  " RIVE R234\n",
  "rive-r234",
  "RIVE–R234",
  "RIVE\u00A0R234\u200B",
  "ＲＩＶＥＲ２３４",
])("%j is the code RIVER234", (text) => expect(referralCodeSchema.parse(text)).toBe("RIVER234"));

test.each(["", "RIVER23", "RIVER2345", "RIVER23!", "RIVÉR234"])("%j is not a code", (text) =>
  expect(referralCodeSchema.safeParse(text).success).toBe(false),
);
