import { redeemResponseSchema } from "@/lib/contracts/clinicApi";
import { walletPassResponseSchema } from "@/lib/contracts/restroomCard";
import type { BackendFailure, ClinicBackend, LinkResult } from "@/lib/ports/ClinicBackend";
import type { Connectivity } from "@/lib/ports/Connectivity";
import type { KeyValueStore } from "@/lib/ports/KeyValueStore";
import { withTimeout } from "@/lib/time/withTimeout";

import type { FirebaseClient } from "./FirebaseClient";

/** The SDK contacts the server as soon as it starts, so the uid has a key that is read without it. */
const UID_KEY = "firebase:anonymousUid";
/** Neither the lite Firestore build nor React Native's HTTP client has a timeout. */
export const REQUEST_TIMEOUT_MS = 30_000;

const SUCCEEDED = { status: "succeeded" } as const;
const LINK_LOST = { status: "linkLost" } as const;

type Dependencies = {
  /** Called once, by the first request. Null in a build with no Firebase settings. */
  loadClient: (() => Promise<FirebaseClient>) | null;
  connectivity: Connectivity;
  keyValueStore: KeyValueStore;
};

/** Adds lazy startup, a timeout and typed results to the SDK calls. */
export function createClinicBackend({
  loadClient,
  connectivity,
  keyValueStore,
}: Dependencies): ClinicBackend {
  let clientPromise: Promise<FirebaseClient> | undefined;

  async function sendRequest<Result>(
    performRequest: (client: FirebaseClient) => Promise<Result>,
  ): Promise<Result | BackendFailure> {
    if (!loadClient) return { status: "notConfigured" };
    if (!(await connectivity.isOnline())) return { status: "offline" };
    clientPromise ??= loadClient();
    try {
      return await withTimeout(clientPromise.then(performRequest), REQUEST_TIMEOUT_MS);
    } catch {
      // The SDK's error codes do not tell a network failure from a server error.
      return { status: (await connectivity.isOnline()) ? "failed" : "offline" };
    }
  }

  /** The uid is stored before the server can write a document for it, so deletion finds it. */
  async function signInAndCall(
    client: FirebaseClient,
    name: string,
    request: object,
  ): Promise<unknown> {
    await keyValueStore.multiSet([[UID_KEY, await client.signIn()]]);
    return client.callFunction(name, request);
  }

  function sendLinkRequest(
    uid: string,
    performRequest: (client: FirebaseClient) => Promise<LinkResult>,
  ): Promise<LinkResult> {
    return sendRequest(async (client) =>
      (await client.getSignedInUid()) === uid ? performRequest(client) : LINK_LOST,
    );
  }

  return {
    isConfigured: () => loadClient !== null,

    getStoredUid: () => keyValueStore.getItem(UID_KEY),

    redeemReferralCode: (code) =>
      sendRequest(async (client) =>
        redeemResponseSchema.parse(await signInAndCall(client, "redeemReferralCode", { code })),
      ),

    createWalletPassLink: (request) =>
      sendRequest(async (client) =>
        walletPassResponseSchema.parse(
          await signInAndCall(client, "createWalletPassLink", request),
        ),
      ),

    setLinkActive: (uid, active) =>
      sendLinkRequest(uid, async (client) => {
        if (!(await client.hasLink(uid))) return LINK_LOST;
        await client.writeLinkActive(uid, active);
        return SUCCEEDED;
      }),

    uploadDays: (uid, days) =>
      sendLinkRequest(uid, async (client) => {
        await client.writeDays(uid, days);
        return SUCCEEDED;
      }),

    unlinkClinic: (uid) =>
      sendLinkRequest(uid, async (client) => {
        await client.callFunction("unlinkClinic", {});
        return SUCCEEDED;
      }),

    async deleteAllRemote() {
      if ((await keyValueStore.getItem(UID_KEY)) === null) return SUCCEEDED;
      return sendRequest(async (client) => {
        if (await client.getSignedInUid()) await client.callFunction("deleteAllRemote", {});
        await client.signOut();
        await keyValueStore.multiRemove([UID_KEY]);
        return SUCCEEDED;
      });
    },
  };
}
