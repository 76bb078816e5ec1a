import { seedStorage, type StorageSeed } from "@/dev/samples/seedStorage";
import { hydrateStorage } from "@/lib/data/storage/loadStorage";
import { createAppStore } from "@/lib/data/store";
import { toInstant } from "@/lib/time/zonedTime";

import { buildProfile } from "./checkInBuilders";
import { createFakeServices, type FakeServices } from "./createFakeServices";

/** A phone that finished onboarding just now, with `seed` in its storage. */
export async function createSeededServices(seed: StorageSeed = {}) {
  const services = createFakeServices();
  await seedStorage(services.keyValueStore, {
    profile: buildProfile(),
    trial: { trialStart: toInstant(services.clock.getNow()) },
    ...seed,
  });
  return services;
}

/** The real store, hydrated, with no screen and no startup task. */
export async function startStore(services: FakeServices) {
  const store = createAppStore(services);
  await store.dispatch(hydrateStorage());
  return store;
}
