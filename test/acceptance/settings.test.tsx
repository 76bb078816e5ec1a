import { screen } from "@testing-library/react-native";

import { buildProfile } from "../checkInBuilders";
import { enterText, pressButton, pressRole, renderApp, restartApp } from "../renderApp";

async function openProfile(seed = {}) {
  const app = await renderApp(seed);
  await pressButton("Settings");
  await pressButton(/^Profile/);
  return app;
}

test("a changed condition and role apply after a restart", async () => {
  const { services } = await openProfile();
  await pressRole("radio", /Ulcerative colitis/);
  await pressRole("radio", /Someone I care for/);
  await pressButton("Save");

  await restartApp(services);
  await pressButton("Check in");
  expect(screen.getByText("SCCAI 0")).toBeVisible();
  expect(screen.getByText("How do they feel overall?")).toBeVisible();
});

test("an emptied name is removed", async () => {
  const { store } = await openProfile({ profile: buildProfile({ careeName: "Test Patient" }) });
  await enterText("Your name", "");
  await pressButton("Save");

  expect(store.getState().storage.documents.profile.careeName).toBeUndefined();
});

test("a care team number that cannot be dialed is rejected", async () => {
  await openProfile();
  await enterText("Care team phone number", "ask the nurse");
  await pressButton("Save");

  expect(screen.getByText(/Enter a phone number/)).toBeVisible();
});

test("the chosen theme survives a restart", async () => {
  const { services } = await renderApp();
  await pressButton("Settings");
  await pressRole("radio", "Appearance: Dark");

  await restartApp(services);
  await pressButton("Settings");
  expect(screen.getByRole("radio", { name: "Appearance: Dark" })).toBeChecked();
});

test("the plan row states the status of the plan", async () => {
  await renderApp({ trial: { trialStart: "2027-01-01T08:00:00.000Z" } });
  await pressButton("Settings");

  expect(screen.getByText("Free trial · 12 days left")).toBeVisible();
});
