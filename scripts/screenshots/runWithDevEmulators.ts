import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { DEMO_CODES } from "@/dev/firebase/demoClinic";
import { seedDevEmulators } from "@/dev/firebase/seedDevEmulators";
import firebaseConfig from "@/firebase.json";

function areEmulatorsRunning(): Promise<boolean> {
  const { host, port } = firebaseConfig.emulators.firestore;
  return fetch(`http://${host}:${port}`).then(
    () => true,
    () => false,
  );
}

/** The script prints the demo codes once it has stored them. */
function waitUntilSeeded(output: NodeJS.ReadableStream): Promise<void> {
  return new Promise((resolve, reject) => {
    createInterface(output)
      .on("line", (line) => line.includes(DEMO_CODES.valid[0]) && resolve())
      .on("close", () => reject(new Error("The Firebase emulators exited before they were ready")));
  });
}

/** Runs `task` with unused demo codes. It starts and stops the emulators unless they are running. */
export async function runWithDevEmulators(task: () => Promise<void>): Promise<void> {
  if (await areEmulatorsRunning()) {
    await seedDevEmulators();
    return task();
  }
  const emulators = spawn(process.execPath, ["--import", "tsx", "dev/firebase/startEmulators.ts"], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(emulators, "exit");
  try {
    await waitUntilSeeded(emulators.stdout);
    await task();
  } finally {
    emulators.kill("SIGINT");
    await exit;
  }
}
