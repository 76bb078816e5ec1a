import { execSync, spawn, type ChildProcess } from "node:child_process";
import { generateKeyPairSync } from "node:crypto";
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import firebaseConfig from "@/firebase.json";

import type { EmulatorAddresses } from "./connectEmulators";

export const REPOSITORY_ROOT = resolve(__dirname, "../..");

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

type EmulatorRun = {
  /** `emulators:start`, or `emulators:exec` and its script. */
  command: string[];
  projectId: string;
  addresses: EmulatorAddresses;
  stdout: "inherit" | "pipe";
};

function generateWalletKey(): string {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  return JSON.stringify({
    client_email: "wallet-signer@demo-ebbline.iam.gserviceaccount.com",
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
  });
}

/** A temporary project, so that two runs can coexist and no key or log enters the repository. */
function createProjectDirectory(addresses: EmulatorAddresses): string {
  execSync(firebaseConfig.functions.predeploy, { cwd: REPOSITORY_ROOT });
  const directory = mkdtempSync(join(tmpdir(), "ebbline-emulators-"));
  const { source } = firebaseConfig.functions;
  for (const path of [`${source}/package.json`, `${source}/dist`, firebaseConfig.firestore.rules]) {
    cpSync(join(REPOSITORY_ROOT, path), join(directory, path), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, "node_modules"), join(directory, "node_modules"), "junction");

  const emulators = { ...firebaseConfig.emulators, ...addresses };
  writeFileSync(join(directory, "firebase.json"), JSON.stringify({ ...firebaseConfig, emulators }));
  writeFileSync(join(directory, source, ".env.local"), "WALLET_ISSUER_ID=3388000000000000000");
  writeFileSync(
    join(directory, source, ".secret.local"),
    `WALLET_SERVICE_ACCOUNT_KEY='${generateWalletKey()}'`,
  );
  return directory;
}

/** Builds the functions and runs the Firebase CLI, whose exit code becomes this process's. */
export function spawnEmulators({
  command,
  projectId,
  addresses,
  stdout,
}: EmulatorRun): ChildProcess {
  const directory = createProjectDirectory(addresses);
  // Otherwise the Admin SDK, here and in each child, looks for a Google Cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = "none";
  const cli = spawn(
    "firebase",
    [...command, "--only", "auth,firestore,functions", "--project", projectId],
    {
      cwd: directory,
      env: { ...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: "120", npm_config_offline: "true" },
      stdio: ["ignore", stdout, "inherit"],
      // A second signal makes the CLI exit with Java still running, so it gets only the one below.
      detached: true,
    },
  );

  for (const signal of STOP_SIGNALS) process.on(signal, () => cli.killed || cli.kill("SIGINT"));
  cli.on("error", (error: NodeJS.ErrnoException) => {
    console.error(
      error.code === "ENOENT"
        ? "The Firebase CLI is not on PATH, so clinic sync and Wallet have no emulators. Install Java and firebase-tools."
        : error.message,
    );
  });
  cli.on("close", (exitCode) => {
    rmSync(directory, { recursive: true });
    process.exitCode = exitCode === 0 ? 0 : 1;
  });
  return cli;
}
