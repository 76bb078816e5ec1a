import { createUuidGenerator } from "../createUuidGenerator";

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0xab) }));

test("an id is a version 4 UUID made from expo-crypto's bytes", () => {
  expect(createUuidGenerator().createId()).toBe("abababab-abab-4bab-abab-abababababab");
});
