import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { setTimeout as delay } from "node:timers/promises";

export type PreviewServer = { url: string; stop: () => void };

const STARTUP_TIMEOUT_SECONDS = 180;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

async function waitUntilServing(url: string): Promise<void> {
  for (let second = 0; second < STARTUP_TIMEOUT_SECONDS; second += 1) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await delay(1000);
  }
  throw new Error(`Preview did not start: url=${url}, timeoutSeconds=${STARTUP_TIMEOUT_SECONDS}`);
}

/** Starts the dev server on a free port, unless `PREVIEW_URL` names one that is running. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => undefined };

  const port = await findFreePort();
  const server = spawn("npx", ["expo", "start", "dev", "--localhost", "--port", String(port)], {
    env: {
      ...process.env,
      NODE_ENV: "development",
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
    stdio: ["ignore", "ignore", "inherit"],
    detached: true,
  });
  // The negative id ends the process group, which includes Metro's workers.
  const stop = (): void => void (server.pid && process.kill(-server.pid));
  const url = `http://localhost:${port}`;
  await waitUntilServing(url).catch((error: unknown) => {
    stop();
    throw error;
  });
  return { url, stop };
}
