import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";

const OUTPUT_DIRECTORY = "dist/android";
const BUILD_TIMEOUT_MS = 900_000;
const MAX_BUNDLE_BYTE_COUNT = 7_000_000;

let bundlePath: string;
let sourcePaths: string[];

beforeAll(() => {
  const env = { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1" };
  execFileSync("npm", ["run", "bundle"], { env });
  const metadata = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, "utf8"));
  bundlePath = `${OUTPUT_DIRECTORY}/${metadata.fileMetadata.android.bundle}`;
  sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
}, BUILD_TIMEOUT_MS);

test("the bundle starts from the real services", () => {
  expect(sourcePaths).toContain("/lib/integrations/createDeviceServices.ts");
});

test("the bundle holds nothing from dev/ or test/", () => {
  const projectPaths = sourcePaths.filter((path) => !path.includes("/node_modules/"));

  expect(projectPaths.filter((path) => /^\/(dev|test|scripts)\/|__tests__/.test(path))).toEqual([]);
});

test("the bundle has one icon font", () => {
  expect(sourcePaths.filter((path) => /vector-icons\/.*\.ttf$/.test(path))).toHaveLength(1);
});

test("the Hermes bytecode is at most 7 MB", () => {
  expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTE_COUNT);
});
