import { FakeConnectivity } from "@/test/FakeConnectivity";
import { FakeKeyValueStore } from "@/test/FakeKeyValueStore";

import { createClinicBackend, REQUEST_TIMEOUT_MS } from "../createClinicBackend";
import type { FirebaseClient } from "../FirebaseClient";

// test/firebase covers the requests themselves. These are the failures that an emulator cannot stage.

function createBackend(callFunction: () => Promise<unknown>) {
  const connectivity = new FakeConnectivity();
  const client = { signIn: async () => "uid", getSignedInUid: async () => "uid", callFunction };
  const loadClient = jest.fn(async () => client as unknown as FirebaseClient);
  const keyValueStore = new FakeKeyValueStore();
  const backend = createClinicBackend({ loadClient, connectivity, keyValueStore });
  return { backend, connectivity, loadClient };
}

const rejectCall = () => Promise.reject(new Error("internal"));

afterEach(() => jest.useRealTimers());

test("without settings, a request is not configured", async () => {
  const backend = createClinicBackend({
    loadClient: null,
    connectivity: new FakeConnectivity(),
    keyValueStore: new FakeKeyValueStore(),
  });

  expect(await backend.redeemReferralCode("RIVER234")).toEqual({ status: "notConfigured" });
});

test("offline, the SDK is not even loaded", async () => {
  const { backend, connectivity, loadClient } = createBackend(rejectCall);
  connectivity.setOnline(false);

  expect(await backend.redeemReferralCode("RIVER234")).toEqual({ status: "offline" });
  expect(loadClient).not.toHaveBeenCalled();
});

test("a phone that never signed in is deleted without the SDK", async () => {
  const { backend, loadClient } = createBackend(rejectCall);

  expect(await backend.deleteAllRemote()).toEqual({ status: "succeeded" });
  expect(loadClient).not.toHaveBeenCalled();
});

test("a connection that drops during a request is offline, not an invalid code", async () => {
  const { backend, connectivity } = createBackend(() => {
    connectivity.setOnline(false);
    return rejectCall();
  });

  expect(await backend.redeemReferralCode("RIVER234")).toEqual({ status: "offline" });
});

test("a request that never settles fails at the timeout", async () => {
  jest.useFakeTimers();
  const { backend } = createBackend(() => new Promise(() => undefined));

  const result = backend.redeemReferralCode("RIVER234");
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toEqual({ status: "failed" });
});

test("a Wallet link to another site is refused", async () => {
  const { backend } = createBackend(async () => ({
    status: "created",
    url: "https://example.com",
  }));

  expect(await backend.createWalletPassLink({ language: "en", role: "patient" })).toEqual({
    status: "failed",
  });
});

test("a failed deletion keeps the uid for the retry", async () => {
  const { backend } = createBackend(rejectCall);
  await backend.redeemReferralCode("RIVER234");

  expect(await backend.deleteAllRemote()).toEqual({ status: "failed" });
  expect(await backend.getStoredUid()).toBe("uid");
});
