import { act, screen } from "@testing-library/react-native";

import type { RedeemResponse } from "@/lib/contracts/clinicApi";
import { refreshClock } from "@/lib/data/clock/refreshClock";
import { createClinicBackend } from "@/lib/integrations/firebase/createClinicBackend";
import { MINUTE_MS } from "@/lib/time/localDate";

import { buildCheckIn } from "../checkInBuilders";
import { buildClinicLink, putCheckIns } from "../clinicBuilders";
import type { FakeServices } from "../createFakeServices";
import { FAKE_LINK } from "../FakeClinicBackend";
import { TODAY } from "../FakeClock";
import {
  enterForeground,
  enterText,
  flushUpdates,
  pressButton,
  pressRole,
  startApp,
} from "../renderApp";
import { createSeededServices } from "../startStore";

async function openClinicSync(services: FakeServices) {
  const app = await startApp(services);
  await pressButton("Settings");
  await pressButton(/^Clinic sync/);
  return app;
}

async function openCodeEntry() {
  const app = await openClinicSync(await createSeededServices({ checkIns: [buildCheckIn()] }));
  await pressButton("Agree and enter code");
  return app;
}

async function submitCode(code: string) {
  await enterText("Code from the clinic", code);
  await pressButton("Link clinic");
}

async function createLinkedServices() {
  const services = await createSeededServices({
    clinicLink: buildClinicLink(),
    checkIns: [buildCheckIn()],
  });
  services.clinicBackend.seedLink();
  return services;
}

async function restoreConnection(services: FakeServices) {
  act(() => services.connectivity.setOnline(true));
  await flushUpdates();
}

test("acceptance 12: an invalid code gets its message, and no link is made", async () => {
  const { store } = await openCodeEntry();
  await submitCode("WRONG234");

  expect(await screen.findByText(/^Invalid code\. Check each character/)).toBeVisible();
  expect(store.getState().storage.documents.clinicLink).toBeNull();
});

test.each<[RedeemResponse, RegExp]>([
  [{ status: "expired" }, /This code has expired/],
  [{ status: "alreadyLinked" }, /already been used/],
  [{ status: "alreadyLinked", link: FAKE_LINK }, /already linked to Riverside IBD Clinic/],
  [{ status: "rateLimited", retryAfterMinutes: 12 }, /Try again in 12 minutes/],
])("the refusal %j has its own message", async (refusal, message) => {
  const { services } = await openCodeEntry();
  services.clinicBackend.refusal = refusal;
  await submitCode("OTHER234");

  expect(await screen.findByText(message)).toBeVisible();
});

test.each([
  ["offline", /You’re offline/],
  ["failed", /didn’t answer/],
] as const)(
  "a request that is %s has its own message, and keeps the code",
  async (failure, message) => {
    const { services } = await openCodeEntry();
    services.clinicBackend.failure = failure;
    await submitCode("river234");

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText("Code from the clinic")).toHaveDisplayValue("river234");
  },
);

test("a code of the wrong length is refused with no request", async () => {
  const { services } = await openCodeEntry();
  await submitCode("RIVER");

  expect(screen.getByText(/exactly 8 letters and numbers/)).toBeVisible();
  expect(services.clinicBackend.requests).toEqual([]);
});

test("a code as people type it links the clinic and sends today", async () => {
  const { services } = await openCodeEntry();
  await submitCode(" rive-r234 ");

  expect(await screen.findByRole("heading", { name: "Riverside IBD Clinic" })).toBeVisible();
  expect(screen.getByLabelText("Last sync: Today, 09:30")).toBeVisible();
  expect(services.clinicBackend.days.has(TODAY)).toBe(true);
});

test("a save is sent without a visit to the screen", async () => {
  const { services, store } = await startApp(await createLinkedServices());
  await act(() => store.dispatch(putCheckIns(buildCheckIn({ pain: 2 }))));
  await flushUpdates();

  expect(services.clinicBackend.days.get(TODAY)?.score).toBe(2);
});

test("offline days are counted, and are sent on reconnection", async () => {
  const services = await createLinkedServices();
  services.connectivity.setOnline(false);
  await openClinicSync(services);
  expect(screen.getByLabelText("Days waiting: 1")).toBeVisible();

  await restoreConnection(services);
  expect(screen.getByText("Up to date")).toBeVisible();
});

test("Try again sends what a failed upload left", async () => {
  const services = await createLinkedServices();
  services.clinicBackend.failure = "failed";
  await openClinicSync(services);
  services.clinicBackend.failure = null;
  await pressButton("Try again");

  expect(screen.getByText("Up to date")).toBeVisible();
});

test("a failed upload is retried when the clock passes its backoff", async () => {
  const services = await createLinkedServices();
  services.clinicBackend.failure = "failed";
  const { store } = await startApp(services);
  services.clinicBackend.failure = null;

  services.clock.advance(10 * MINUTE_MS);
  await act(() => store.dispatch(refreshClock()));
  await flushUpdates();

  expect(services.clinicBackend.days.has(TODAY)).toBe(true);
});

test("the toggle pauses sync on the phone and on the server", async () => {
  const { services } = await openClinicSync(await createLinkedServices());
  await pressRole("switch", /Send daily summaries/);

  expect(screen.getByText("Paused")).toBeVisible();
  expect(services.clinicBackend.link?.active).toBe(false);
});

test("a cancelled unlink keeps the link", async () => {
  const { services } = await openClinicSync(await createLinkedServices());
  await pressButton("Unlink clinic");

  expect(services.clinicBackend.link).not.toBeNull();
});

test("an offline unlink says what remains, and finishes on reconnection", async () => {
  const { services } = await openClinicSync(await createLinkedServices());
  act(() => services.connectivity.setOnline(false));
  services.dialogs.queueAnswers("Unlink");
  await pressButton("Unlink clinic");
  expect(screen.getByText(/will be erased once you’re connected/)).toBeVisible();

  await restoreConnection(services);
  expect(screen.getByRole("button", { name: "Agree and enter code" })).toBeVisible();
  expect(services.clinicBackend.days.size).toBe(0);
});

test("a link that the server ended can be removed", async () => {
  const services = await createLinkedServices();
  services.clinicBackend.link = null;
  await openClinicSync(services);
  await enterForeground(services);
  await pressButton("Remove link");

  expect(screen.getByRole("button", { name: "Agree and enter code" })).toBeVisible();
});

test("without Firebase settings, the screen says that sync is unavailable", async () => {
  const services = await createSeededServices();
  services.clinicBackend.failure = "notConfigured";
  await openClinicSync(services);

  expect(screen.getByText("Clinic sync is unavailable")).toBeVisible();
});

test("Firebase is not started until a code is submitted", async () => {
  const fakes = await createSeededServices();
  const loadClient = jest.fn(() => Promise.reject(new Error("No server")));
  const services = {
    ...fakes,
    clinicBackend: createClinicBackend({ ...fakes, loadClient }),
  } as FakeServices;
  const { store } = await startApp(services);
  await act(() => store.dispatch(putCheckIns(buildCheckIn())));
  await act(() => services.lifecycle.runPeriodicTask());
  await restoreConnection(services);
  await pressButton(/^Restroom/);
  await pressButton("Close");
  await pressButton("Settings");
  await pressButton(/^Clinic sync/);
  await pressButton("Agree and enter code");
  expect(loadClient).not.toHaveBeenCalled();

  await submitCode("RIVER234");
  expect(loadClient).toHaveBeenCalledTimes(1);
});
