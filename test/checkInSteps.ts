import { selectRecords } from "@/lib/data/storage/storageSelectors";

import type { FakeServices } from "./createFakeServices";
import { pressButton, pressRole } from "./renderApp";
import { startStore } from "./startStore";

export function chooseLevel(question: string, level: string) {
  return pressRole("radio", `${question}: ${level}`);
}

export async function pressRepeatedly(name: string | RegExp, pressCount: number) {
  for (let index = 0; index < pressCount; index += 1) await pressButton(name);
}

/** The check-ins that a restart would find. */
export async function readStoredCheckIns(services: FakeServices) {
  const store = await startStore(services);
  return selectRecords(store.getState(), "checkIns", {
    startDate: "2026-12-01",
    endDate: "2027-01-31",
  });
}
