import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { compileModsAsync, XML } from "expo/config-plugins";

import { withRestroomShortcut } from "../withRestroomShortcut";

const MANIFEST = `<manifest><application android:name=".MainApplication">
  <activity android:name=".MainActivity" /></application></manifest>`;

const projectRoot = mkdtempSync(join(tmpdir(), "ebbline-shortcut-"));
const mainDirectory = join(projectRoot, "android/app/src/main");

function readXml(path: string) {
  return XML.readXMLAsync({ path: join(mainDirectory, path) });
}

beforeAll(async () => {
  mkdirSync(mainDirectory, { recursive: true });
  writeFileSync(join(mainDirectory, "AndroidManifest.xml"), MANIFEST);
  // Twice, as in a prebuild over an existing project.
  for (let runIndex = 0; runIndex < 2; runIndex += 1) {
    const config = withRestroomShortcut({
      name: "App",
      slug: "app",
      android: { package: "app.ebbline" },
    });
    await compileModsAsync(config, { projectRoot, platforms: ["android"] });
  }
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

test("the main activity declares the shortcuts once", async () => {
  expect(await readXml("AndroidManifest.xml")).toHaveProperty(
    "manifest.application.0.activity.0.meta-data",
    [{ $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" } }],
  );
});

test("the shortcut targets an activity outside the app's task, so an open form survives", async () => {
  expect(await readXml("res/xml/shortcuts.xml")).toHaveProperty(
    "shortcuts.shortcut.0.intent.0.$.android:targetClass",
    "app.ebbline.RestroomShortcutActivity",
  );
  expect(await readXml("AndroidManifest.xml")).toMatchObject({
    manifest: {
      application: [
        {
          activity: [
            { $: { "android:name": ".MainActivity" } },
            { $: { "android:name": ".RestroomShortcutActivity", "android:taskAffinity": "" } },
          ],
        },
      ],
    },
  });
});

test("the shortcut's activity opens the card's link", () => {
  const path = join(mainDirectory, "java/app/ebbline/RestroomShortcutActivity.kt");
  expect(readFileSync(path, "utf8")).toContain('Uri.parse("ebbline://restroom-card")');
});

test("the label and the icon of the shortcut exist", async () => {
  expect(await readXml("res/values/strings.xml")).toHaveProperty(
    "resources.string.0._",
    "Restroom card",
  );
  expect(await readXml("res/drawable-anydpi-v26/restroom_shortcut.xml")).toHaveProperty(
    "adaptive-icon",
  );
});
