import { createInterface } from "node:readline";

import firebaseConfig from "@/firebase.json";

import { DEMO_CLINIC, DEMO_CODES, DEV_PROJECT_ID } from "./demoClinic";
import { seedDevEmulators } from "./seedDevEmulators";
import { spawnEmulators } from "./spawnEmulators";

const cli = spawnEmulators({
  command: ["emulators:start"],
  projectId: DEV_PROJECT_ID,
  addresses: firebaseConfig.emulators,
  stdout: "pipe",
});

function forwardLine(line: string): void {
  console.log(line);
  if (!line.includes("All emulators ready")) return;
  seedDevEmulators().then(
    () => console.log(`Referral codes of ${DEMO_CLINIC.name}: ${DEMO_CODES.valid.join(" ")}`),
    (error: unknown) => console.error("Seeding the demo clinic failed", error),
  );
}

if (cli.stdout) createInterface(cli.stdout).on("line", forwardLine);
