import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { readClock } from "@/lib/data/clock/clockSlice";
import { listDoses } from "@/lib/domain/doses/listDoses";

import { createSeededServices, startStore } from "./startStore";

/** The real store at 09:30 on 2027-01-10 in Berlin, with readers for the loaded doses. */
export async function startDoseStore(medications: Medication[], doseEvents: DoseEvent[] = []) {
  const services = await createSeededServices({ medications, doseEvents });
  const store = await startStore(services);
  const { clock, keyValueStore } = services;
  const listMedications = () => store.getState().storage.documents.medications;
  const listEvents = () => Object.values(store.getState().storage.collections.doseEvents).flat();
  return {
    store,
    clock,
    keyValueStore,
    listMedications,
    listEvents,
    listDoses: (startDate: string, endDate = startDate) =>
      listDoses(listMedications(), listEvents(), { startDate, endDate, ...readClock(clock) }),
  };
}
