import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../createFakeServices";
import { enterText, pressButton, pressRole, restartApp, startApp } from "../renderApp";

async function openDetailsStep(services = createFakeServices()) {
  const app = await startApp(services);
  await pressRole("radio", /Crohn’s disease/);
  await pressButton("Continue");
  return app;
}

test("acceptance 1: a new Crohn's profile shows a provisional dash and the first coach mark", async () => {
  await openDetailsStep();
  await pressButton("Get started");

  expect(screen.getByRole("button", { name: "Wellness score —, provisional" })).toBeVisible();
  expect(screen.getByText("One check-in a day")).toBeVisible();
});

test("onboarding stores the details, a device ID and the start of the trial", async () => {
  const { services } = await openDetailsStep();
  await enterText("Year of diagnosis", " 2019 ");
  await pressButton("Get started");

  const { store } = await restartApp(services);
  expect(store.getState().storage.documents).toMatchObject({
    profile: { condition: "crohns", diagnosisYear: 2019, deviceId: expect.any(String) },
    trial: { trialStart: "2027-01-10T08:30:00.000Z" },
  });
});

test("continuing without a condition names what is missing", async () => {
  await startApp(createFakeServices());
  await pressButton("Continue");

  expect(screen.getByText("Choose a condition to continue.")).toBeVisible();
});

test("a diagnosis year in the future is rejected with the valid range", async () => {
  await openDetailsStep();
  await enterText("Year of diagnosis", "2031");
  await pressButton("Get started");

  expect(screen.getByText("Enter a four-digit year from 1920 to 2027.")).toBeVisible();
});

test("a failed save keeps the form as typed", async () => {
  const { services } = await openDetailsStep();
  await enterText("Year of diagnosis", "2019");
  services.keyValueStore.failWrites();
  await pressButton("Get started");

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText("Year of diagnosis")).toHaveDisplayValue("2019");
});

test("the wellness badge opens its explanation", async () => {
  await openDetailsStep();
  await pressButton("Get started");
  await pressButton(/Wellness score/);

  expect(screen.getByText("Provisional until 14 check-ins")).toBeOnTheScreen();
});
