import * as Linking from "expo-linking";

import { createExpoLinks } from "../createExpoLinks";

jest.mock("expo-linking", () => ({ addEventListener: jest.fn(), openURL: jest.fn() }));

test("openUrl rejects when no app handles the URL", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("No Activity found"));
  await expect(createExpoLinks().openUrl("tel:+12025550100")).rejects.toThrow("No Activity found");
});

test("a listener gets the URL of each link", () => {
  const listener = jest.fn();
  createExpoLinks().addUrlListener(listener);
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: "ebbline://restroom-card" });
  expect(listener).toHaveBeenCalledWith("ebbline://restroom-card");
});
