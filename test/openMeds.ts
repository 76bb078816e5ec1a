import type { DoseEvent, Medication } from "@/lib/contracts/medication";

import { TODAY } from "./FakeClock";
import { openTab, startApp } from "./renderApp";
import { createSeededServices } from "./startStore";

type Options = { doseEvents?: DoseEvent[]; date?: string; time?: string };

/** Starts the app at a local time in Berlin, and opens the Meds tab. */
export async function openMeds(
  medications: Medication[],
  { doseEvents = [], date = TODAY, time = "09:30" }: Options = {},
) {
  const services = await createSeededServices({ medications, doseEvents });
  services.clock.setLocalTime(date, time);
  const { store } = await startApp(services);
  await openTab("Meds");
  return {
    services,
    store,
    listMedications: () => store.getState().storage.documents.medications,
    listEvents: () => Object.values(store.getState().storage.collections.doseEvents).flat(),
  };
}
