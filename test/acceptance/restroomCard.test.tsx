import { act, screen } from "@testing-library/react-native";

import { WALLET_SAVE_URL_PREFIX } from "@/lib/contracts/restroomCard";

import { buildProfile } from "../checkInBuilders";
import { createFakeServices, type FakeServices } from "../createFakeServices";
import { FAKE_LINK } from "../FakeClinicBackend";
import { pressButton, pressRole, renderApp, restartApp, startApp } from "../renderApp";
import { createSeededServices } from "../startStore";

const ENGLISH_HEADLINE = "I need a restroom urgently.";
const SPANISH_HEADLINE = "Necesito usar un baño con urgencia.";

async function openFromShortcut(services?: FakeServices) {
  services ??= await createSeededServices();
  services.links.initialUrl = "ebbline://restroom-card";
  return startApp(services);
}

async function chooseLanguage(name: RegExp) {
  await pressButton(/^Card language/);
  await pressRole("radio", name);
}

test("acceptance 9: in airplane mode, the card switches language", async () => {
  const services = await createSeededServices();
  services.connectivity.setOnline(false);
  await startApp(services);

  await pressButton(/^Restroom/);
  await chooseLanguage(/Español/);

  expect(screen.getByRole("heading", { name: SPANISH_HEADLINE })).toBeVisible();
});

test("the phone's own language is beneath the chosen one", async () => {
  const services = await createSeededServices({ restroomCard: { language: "ja" } });
  services.deviceInfo.getLocale = () => ({
    languageTag: "de-AT",
    regionCode: "AT",
    uses24HourClock: true,
  });
  await openFromShortcut(services);

  expect(screen.getByText(/^Ich muss dringend zur Toilette\. Ich habe/)).toBeVisible();
});

test("the language is remembered, also before onboarding", async () => {
  const { services } = await openFromShortcut(createFakeServices());
  await chooseLanguage(/Español/);
  services.links.initialUrl = "ebbline://restroom-card";
  await restartApp(services);

  expect(screen.getByRole("heading", { name: SPANISH_HEADLINE })).toBeVisible();
});

test("the language changes even when it cannot be saved", async () => {
  const { services } = await openFromShortcut();
  services.keyValueStore.failWrites();
  await chooseLanguage(/Español/);

  expect(screen.getByRole("heading", { name: SPANISH_HEADLINE })).toBeVisible();
  expect(screen.getByText(/could not be saved for next time/)).toBeVisible();
});

test("a right-to-left language is aligned to the right", async () => {
  await openFromShortcut();
  await chooseLanguage(/العربية/);

  expect(screen.getByRole("heading", { name: /دورة المياه/ })).toHaveStyle({ textAlign: "right" });
});

test("a caregiver's card speaks for the person with them", async () => {
  await openFromShortcut(
    await createSeededServices({ profile: buildProfile({ role: "caregiver" }) }),
  );

  expect(screen.getByText("The person with me needs a restroom urgently.")).toBeVisible();
});

test("the screen stays on until the card is closed", async () => {
  const { services } = await renderApp();
  await pressButton(/^Restroom/);
  expect(services.screenWakeLock.isHeld).toBe(true);

  await pressButton("Close");
  expect(services.screenWakeLock.isHeld).toBe(false);
});

test("Add to Wallet opens the save link for the chosen language", async () => {
  const { services } = await openFromShortcut();
  await chooseLanguage(/Español/);
  await pressButton("Add to Google Wallet");

  expect(services.links.openedUrls).toEqual([`${WALLET_SAVE_URL_PREFIX}es.patient`]);
});

test("the sign-in for Wallet sets the device ID", async () => {
  const { store } = await openFromShortcut();
  await pressButton("Add to Google Wallet");

  expect(store.getState().storage.documents.profile?.deviceId).toBe(FAKE_LINK.uid);
});

test("Wallet is off while the phone is offline, and returns with the connection", async () => {
  const { services } = await openFromShortcut();
  act(() => services.connectivity.setOnline(false));
  expect(screen.getByText(/Adding to Wallet needs a connection/)).toBeVisible();

  act(() => services.connectivity.setOnline(true));
  expect(screen.getByRole("button", { name: "Add to Google Wallet" })).toBeEnabled();
});

test("without Firebase settings, the card works and Wallet is unavailable", async () => {
  const services = await createSeededServices();
  services.clinicBackend.failure = "notConfigured";
  await openFromShortcut(services);

  expect(screen.getByText(ENGLISH_HEADLINE)).toBeVisible();
  expect(screen.getByText(/Google Wallet is unavailable/)).toBeVisible();
});

test("a pass that cannot be created says so", async () => {
  const { services } = await openFromShortcut();
  services.clinicBackend.failure = "failed";
  await pressButton("Add to Google Wallet");

  expect(await screen.findByText(/The pass could not be created/)).toBeVisible();
});

test("a link that no app opens says what to install", async () => {
  const { services } = await openFromShortcut();
  services.links.openUrl = () => Promise.reject(new Error("No Activity found"));
  await pressButton("Add to Google Wallet");

  expect(await screen.findByText(/Install Google Wallet/)).toBeVisible();
});
