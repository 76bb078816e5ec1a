import { deleteApp as deleteAdminApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, type CollectionReference } from "firebase-admin/firestore";
import { deleteApp, getApps } from "firebase/app";
import { getReactNativePersistence } from "firebase/auth";

import { connectEmulators } from "@/dev/firebase/connectEmulators";
import { seedDemoClinic } from "@/dev/firebase/seedDemoClinic";
import type { StorageSeed } from "@/dev/samples/seedStorage";
import { createClinicBackend } from "@/lib/integrations/firebase/createClinicBackend";
import { FirebaseClient } from "@/lib/integrations/firebase/FirebaseClient";

import type { FakeServices } from "../createFakeServices";
import { createSeededServices, startStore } from "../startStore";
import { TEST_ADDRESSES, TEST_PROJECT_ID } from "./testProject";

// The build that Metro resolves on a phone. The Node build has no persistence.
jest.mock("firebase/auth", () => jest.requireActual("../../node_modules/@firebase/auth/dist/rn"));

/** Gives each test of the file a database that holds only the demo clinic and its codes. */
export function setUpEmulators() {
  if (process.env.GCLOUD_PROJECT !== TEST_PROJECT_ID) {
    throw new Error("These tests need the emulators. Run them with `npm run test:firebase`.");
  }
  const adminApp = initializeApp({ projectId: TEST_PROJECT_ID });
  beforeEach(async () => {
    for (const collection of await getFirestore().listCollections()) {
      await getFirestore().recursiveDelete(collection);
    }
    await seedDemoClinic();
  });
  afterEach(() => Promise.all(getApps().map(deleteApp)));
  afterAll(() => deleteAdminApp(adminApp));
}

/** Auth persists in the phone's own storage, under a key that holds `phoneName`. */
function createClient(phoneName: string, { keyValueStore }: FakeServices) {
  const persistence = getReactNativePersistence({
    getItem: (key) => keyValueStore.getItem(key),
    setItem: (key, value) => keyValueStore.multiSet([[key, value]]),
    removeItem: (key) => keyValueStore.multiRemove([key]),
  });
  const options = { apiKey: "emulator", projectId: TEST_PROJECT_ID };
  return connectEmulators(new FirebaseClient(options, persistence, phoneName), TEST_ADDRESSES);
}

async function startProcess(name: string, fakes: FakeServices) {
  let client: FirebaseClient | undefined;
  const getClient = () => (client ??= createClient(name, fakes));
  const backend = createClinicBackend({ ...fakes, loadClient: async () => getClient() });
  const services = { ...fakes, clinicBackend: backend } as FakeServices;
  return { name, services, backend, getClient, store: await startStore(services) };
}

export type Phone = Awaited<ReturnType<typeof startProcess>>;

/** The real store and the real Firebase client, with fakes for the rest of the device. */
export async function startPhone(seed: StorageSeed = {}, name = "phone") {
  return startProcess(name, await createSeededServices(seed));
}

export async function restartPhone({ name, services }: Phone) {
  await Promise.all(
    getApps()
      .filter((app) => app.name === name)
      .map(deleteApp),
  );
  return startProcess(name, services);
}

/** Every document in the database, by path. */
export async function readDatabase(collections?: CollectionReference[]) {
  const documents: Record<string, object> = {};
  for (const collection of collections ?? (await getFirestore().listCollections())) {
    for (const reference of await collection.listDocuments()) {
      const data = (await reference.get()).data();
      if (data) documents[reference.path] = data;
      Object.assign(documents, await readDatabase(await reference.listCollections()));
    }
  }
  return documents;
}

export async function listLinkPaths() {
  return Object.keys(await readDatabase([getFirestore().collection("clinicLinks")]));
}

export async function hasUser(uid: string) {
  return (await getAuth().getUsers([{ uid }])).users.length > 0;
}
