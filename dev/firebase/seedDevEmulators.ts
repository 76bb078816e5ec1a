import { deleteApp, initializeApp } from "firebase-admin/app";

import firebaseConfig from "@/firebase.json";

import { DEV_PROJECT_ID } from "./demoClinic";
import { seedDemoClinic } from "./seedDemoClinic";

/** Restores the demo clinic and its codes in the emulators of `npm run dev`. */
export async function seedDevEmulators(): Promise<void> {
  const { host, port } = firebaseConfig.emulators.firestore;
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${port}`;
  process.env.METADATA_SERVER_DETECTION = "none";
  const app = initializeApp({ projectId: DEV_PROJECT_ID });
  await seedDemoClinic();
  await deleteApp(app);
}
