import * as Linking from "expo-linking";

import { createExpoLinks } from "../createExpoLinks";

const CARD_URL = "ebbline://restroom-card";

/** The native module keeps the URL of the last intent for as long as the process lives. */
let mockLastUrl: string | null = null;

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  openURL: jest.fn(),
  getLinkingURL: () => mockLastUrl,
  clearInitialURL: () => (mockLastUrl = null),
}));

function deliverIntent(url: string) {
  mockLastUrl = url;
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockLastUrl = null;
});

test("openUrl rejects when no app handles the URL", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("No Activity found"));
  await expect(createExpoLinks().openUrl("tel:+12025550100")).rejects.toThrow("No Activity found");
});

test("a link that arrived before any listener is the initial URL once", async () => {
  deliverIntent(CARD_URL);
  const links = createExpoLinks();
  expect(await links.consumeInitialUrl()).toBe(CARD_URL);
  expect(await links.consumeInitialUrl()).toBeNull();
});

test("a listener gets the URL of each link", () => {
  const listener = jest.fn();
  createExpoLinks().addUrlListener(listener);
  deliverIntent(CARD_URL);
  expect(listener).toHaveBeenCalledWith(CARD_URL);
});

test("a link that a listener got is not the initial URL of a later launch", async () => {
  const links = createExpoLinks();
  links.addUrlListener(() => undefined);
  deliverIntent(CARD_URL);
  expect(await links.consumeInitialUrl()).toBeNull();
});
