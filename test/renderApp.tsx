import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { AppRoot } from "@/app/AppRoot";
import { startRuntime } from "@/app/runtime/startRuntime";
import type { StorageSeed } from "@/dev/samples/seedStorage";

import type { FakeServices } from "./createFakeServices";
import { createSeededServices } from "./startStore";

/** Lets pending promises and the renders that follow them finish. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

/** Starts the whole app on `services`. */
export async function startApp(services: FakeServices) {
  const runtime = startRuntime(services);
  await runtime.hydration;
  render(<AppRoot runtime={runtime} />);
  await flushUpdates();
  return { services, store: runtime.store };
}

/** Closes the app, and starts it again with only what `services` have stored. */
export async function restartApp(services: FakeServices) {
  await screen.unmountAsync();
  return startApp(services);
}

/** Starts the app on Home, onboarded, with `seed` in its storage. */
export async function renderApp(seed: StorageSeed = {}) {
  return startApp(await createSeededServices(seed));
}

export async function pressRole(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressRole("button", name);
}

export function openTab(name: string) {
  return pressRole("tab", name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Call it after moving the fake clock, so that the app reads the new time. */
export async function enterForeground(services: FakeServices) {
  act(() => services.lifecycle.enterForeground());
  await flushUpdates();
}
