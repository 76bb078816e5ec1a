import { generateKeyPairSync, verify } from "node:crypto";

import { roleSchema } from "@/lib/contracts/profile";
import {
  CARD_LANGUAGES,
  WALLET_SAVE_URL_PREFIX,
  type WalletPassRequest,
} from "@/lib/contracts/restroomCard";

import { buildWalletPassLink } from "../buildWalletPassLink";

const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
const ISSUER = {
  issuerId: "3388000000012345678",
  key: {
    // The longest address: an account name and a project id have at most 30 characters each.
    client_email: `${"a".repeat(30)}@${"p".repeat(30)}.iam.gserviceaccount.com`,
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
  },
};
const REQUESTS = CARD_LANGUAGES.flatMap((language) =>
  roleSchema.options.map((role) => ({ language, role })),
);

function buildJwt(request: WalletPassRequest) {
  return buildWalletPassLink(request, ISSUER, 1_800_000_000_500).slice(
    WALLET_SAVE_URL_PREFIX.length,
  );
}

function decodePart(jwt: string, index: number) {
  return JSON.parse(Buffer.from(jwt.split(".")[index] ?? "", "base64url").toString());
}

test.each(REQUESTS)(
  "the JWT for $language, $role verifies and is under 1,800 characters",
  (request) => {
    const jwt = buildJwt(request);
    const [header, claims, signature = ""] = jwt.split(".");

    const content = Buffer.from(`${header}.${claims}`);
    expect(verify("RSA-SHA256", content, publicKey, Buffer.from(signature, "base64url"))).toBe(
      true,
    );
    expect(jwt.length).toBeLessThan(1800);
  },
);

test("the JWT holds the save claims and a pass with only the label and the headline", () => {
  const jwt = buildJwt({ language: "de", role: "patient" });

  const classId = "3388000000012345678.restroom";
  expect(decodePart(jwt, 0)).toEqual({ alg: "RS256", typ: "JWT" });
  expect(decodePart(jwt, 1)).toEqual({
    iss: ISSUER.key.client_email,
    aud: "google",
    typ: "savetowallet",
    iat: 1_800_000_000,
    origins: [],
    payload: {
      genericClasses: [{ id: classId, multipleDevicesAndHoldersAllowedStatus: "MULTIPLE_HOLDERS" }],
      genericObjects: [
        {
          id: expect.stringMatching(/^3388000000012345678\.[\w.-]+$/),
          classId,
          hexBackgroundColor: "#3554D1",
          cardTitle: { defaultValue: { language: "de", value: "Medizinische Gründe" } },
          header: { defaultValue: { language: "de", value: "Ich muss dringend zur Toilette." } },
        },
      ],
    },
  });
});

test("each language and role has its own object id", () => {
  const ids = REQUESTS.map(
    (request) => decodePart(buildJwt(request), 1).payload.genericObjects[0].id,
  );

  expect(new Set(ids).size).toBe(REQUESTS.length);
});
