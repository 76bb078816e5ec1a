import { createExpoScreenWakeLock } from "../createExpoScreenWakeLock";

const mockActiveTags = new Set<string>();

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag: string) => void mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => void mockActiveTags.delete(tag),
}));

test("the screen stays on from acquire until release", () => {
  const releaseLock = createExpoScreenWakeLock().acquire();
  expect(mockActiveTags.size).toBe(1);

  releaseLock();
  expect(mockActiveTags.size).toBe(0);
});
