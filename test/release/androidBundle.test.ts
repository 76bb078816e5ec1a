import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "dist/android";
const BUILD_TIMEOUT_MS = 1_200_000;
const MAX_BUNDLE_BYTE_COUNT = 7_000_000;

const SERVICE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "test-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-ebbline-test",
  EXPO_PUBLIC_SENTRY_DSN: "https://key@sentry.invalid/1",
};

type Bundle = { byteCount: number; sourcePaths: string[] };

function buildBundle(settings: Record<string, string>): Bundle {
  // Metro caches inlined settings, so each build gets a cache of its own.
  const cacheDirectory = mkdtempSync(join(tmpdir(), "ebbline-metro-"));
  const buildEnvironment = {
    NODE_ENV: "production",
    EXPO_OFFLINE: "1",
    EXPO_NO_DOTENV: "1",
    TMPDIR: cacheDirectory,
  };
  execFileSync("npm", ["run", "bundle"], {
    env: { ...process.env, ...buildEnvironment, ...settings },
  });
  rmSync(cacheDirectory, { recursive: true });

  const metadata = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, "utf8"));
  const bundlePath = `${OUTPUT_DIRECTORY}/${metadata.fileMetadata.android.bundle}`;
  const sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
  return { byteCount: statSync(bundlePath).size, sourcePaths };
}

describe("the bundle with Firebase and Sentry settings", () => {
  let bundle: Bundle;
  const listSources = (pattern: RegExp) => bundle.sourcePaths.filter((path) => pattern.test(path));

  beforeAll(() => {
    bundle = buildBundle(SERVICE_SETTINGS);
  }, BUILD_TIMEOUT_MS);

  test("starts from the real services", () => {
    expect(bundle.sourcePaths).toContain("/lib/integrations/createDeviceServices.ts");
  });

  test("holds nothing from dev/ or test/", () => {
    expect(listSources(/^\/(dev|test|scripts)\/|^\/(app|lib)\/.*__tests__/)).toEqual([]);
  });

  test("has one icon font", () => {
    expect(listSources(/vector-icons\/.*\.ttf$/)).toHaveLength(1);
  });

  test.each(["auth/dist/rn", "firestore/dist/lite", "functions"])(
    "holds @firebase/%s",
    (directory) => {
      expect(listSources(new RegExp(`@firebase/${directory}/`))).not.toEqual([]);
    },
  );

  test("has one copy of @firebase/app, with which every Firebase service registers", () => {
    expect(listSources(/@firebase\/app\/dist\//)).toHaveLength(1);
  });
});

test(
  "the bundle with default settings is at most 7 MB",
  () => {
    expect(buildBundle({}).byteCount).toBeLessThanOrEqual(MAX_BUNDLE_BYTE_COUNT);
  },
  BUILD_TIMEOUT_MS,
);
