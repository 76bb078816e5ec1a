import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";

import { getAuth } from "firebase-admin/auth";

import { DEMO_CLINIC } from "@/dev/firebase/demoClinic";
import {
  createClinic,
  grantStaffRole,
  issueCodes,
  revokeStaffRole,
} from "@/services/functions/admin/adminCommands";

import { setUpEmulators, startPhone } from "./emulatorHelpers";
import { TEST_PROJECT_ID } from "./testProject";

setUpEmulators();

const clinic = DEMO_CLINIC.id;

/** Asynchronous, because a blocked process would reuse a connection that an emulator has closed. */
async function runAdminScript(...parameters: string[]) {
  const npmParameters = ["run", "--silent", "admin", "--workspace", "services/functions", "--"];
  const { stdout } = await promisify(execFile)("npm", [
    ...npmParameters,
    ...parameters,
    "--project",
    TEST_PROJECT_ID,
  ]);
  return stdout;
}

async function createStaffUser(emailVerified = true) {
  const email = `${randomUUID()}@example.com`;
  await getAuth().createUser({ email, emailVerified });
  return email;
}

async function readClaims(email: string) {
  return (await getAuth().getUserByEmail(email)).customClaims;
}

test("a code that the script issues links a phone to the clinic that the script created", async () => {
  await runAdminScript("create-clinic", "--clinic", "north", "--name", "North Clinic");
  const code = await runAdminScript("issue-codes", "--clinic", "north");

  const { backend } = await startPhone();
  expect(await backend.redeemReferralCode(code)).toMatchObject({
    link: { clinicName: "North Clinic" },
  });
});

test("issued codes are distinct, and have no character that is easily misread", async () => {
  const codes = (await issueCodes({ clinic, count: "50" })).split("\n");

  expect(new Set(codes).size).toBe(50);
  expect(codes.join("")).toMatch(/^[2-9A-HJKMNP-Z]{400}$/);
});

test("an existing clinic is not replaced", async () => {
  await expect(createClinic({ clinic, name: "Another" })).rejects.toThrow("ALREADY_EXISTS");
});

test("codes are not issued for an unknown clinic", async () => {
  await expect(issueCodes({ clinic: "unknown" })).rejects.toThrow("clinic=unknown");
});

test("granting the role sets the clinicId claim", async () => {
  const email = await createStaffUser();
  await grantStaffRole({ clinic, email });

  expect(await readClaims(email)).toEqual({ clinicId: clinic });
});

test("revoking the role removes the claim", async () => {
  const email = await createStaffUser();
  await grantStaffRole({ clinic, email });
  await revokeStaffRole({ email });

  expect(await readClaims(email)).toEqual({});
});

test("the role is not granted to an unverified address", async () => {
  const email = await createStaffUser(false);

  await expect(grantStaffRole({ clinic, email })).rejects.toThrow("not verified");
});
