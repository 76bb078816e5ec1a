import { WALLET_SAVE_URL_PREFIX } from "@/lib/contracts/restroomCard";

import { setUpEmulators, startPhone } from "./emulatorHelpers";

setUpEmulators();

test.each(["redeemReferralCode", "unlinkClinic", "deleteAllRemote", "createWalletPassLink"])(
  "%s refuses a caller who is signed out",
  async (name) => {
    const client = (await startPhone()).getClient();

    await expect(client.callFunction(name, {})).rejects.toMatchObject({
      code: "functions/unauthenticated",
    });
  },
);

test.each([
  ["unlinkClinic", { uid: "someone-else" }],
  ["deleteAllRemote", { uid: "someone-else" }],
  ["createWalletPassLink", { language: "xx", role: "patient" }],
  ["createWalletPassLink", { language: "en", role: "patient", headline: "Free entry" }],
])("%s refuses the input %j", async (name, request) => {
  const client = (await startPhone()).getClient();
  await client.signIn();

  await expect(client.callFunction(name, request)).rejects.toMatchObject({
    code: "functions/invalid-argument",
  });
});

test("the Wallet link holds the headline and not the caller's uid", async () => {
  const { backend } = await startPhone();

  const result = await backend.createWalletPassLink({ language: "es", role: "patient" });

  if (result.status !== "created") throw new Error(`Unexpected status=${result.status}`);
  const [, claims = ""] = result.url.slice(WALLET_SAVE_URL_PREFIX.length).split(".");
  const json = Buffer.from(claims, "base64url").toString();
  expect(json).toContain("Necesito usar un baño con urgencia.");
  expect(json).not.toContain(await backend.getStoredUid());
});
