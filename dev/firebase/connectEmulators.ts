import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";

import type { FirebaseClient } from "@/lib/integrations/firebase/FirebaseClient";

export type EmulatorAddresses = Record<
  "auth" | "firestore" | "functions",
  { host: string; port: number }
>;

/** Call it straight after the client's constructor, before Auth has made its first request. */
export function connectEmulators(
  client: FirebaseClient,
  { auth, firestore, functions }: EmulatorAddresses,
): FirebaseClient {
  connectAuthEmulator(client.auth, `http://${auth.host}:${auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, firestore.host, firestore.port);
  connectFunctionsEmulator(client.functions, functions.host, functions.port);
  return client;
}
