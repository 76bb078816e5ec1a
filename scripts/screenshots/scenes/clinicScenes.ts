import { DEMO_CODES } from "@/dev/firebase/demoClinic";

import type { PreviewDriver } from "../../preview/PreviewDriver";
import { runWithDevEmulators } from "../runWithDevEmulators";
import type { Scene } from "../Scene";

const SAMPLE = "Crohn’s on a biologic";

async function submitCode(app: PreviewDriver, code: string): Promise<void> {
  await app.enterText("Code from the clinic", code);
  await app.pressButton("Link clinic");
}

/** What Firebase Auth does when the server refuses its check at startup. */
async function discardCredential({ page }: PreviewDriver): Promise<void> {
  await page.evaluate(() => localStorage.removeItem("firebase:authUser:emulator:[DEFAULT]"));
  await page.reload();
}

async function chooseLanguage(app: PreviewDriver, name: RegExp): Promise<void> {
  await app.pressButton(/^Card language/);
  await app.pressRole("radio", name);
}

const captureLinkStates: Scene["run"] = async (app, capture) => {
  await app.openSetting("Clinic sync");
  await app.pressButton("Agree and enter code");
  await submitCode(app, DEMO_CODES.expired);
  await app.waitForText(/has expired/);
  await submitCode(app, DEMO_CODES.valid[0]);
  await app.waitForText(/^Today, /);
  await capture("synced");
  await app.pressDevControl("switch", "Offline");
  await app.pressDevControl("button", "+7 days");
  await capture("waiting");
  await app.pressRole("switch", /^Send daily summaries/);
  await capture("paused");
  await app.pressButton("Unlink clinic");
  await app.pressButton("Unlink");
  await capture("unlinking");
  await app.pressDevControl("switch", "Offline");
  await app.waitForText("Agree and enter code");

  await app.pressButton("Agree and enter code");
  await submitCode(app, DEMO_CODES.valid[1]);
  await app.waitForText(/^Today, /);
  await discardCredential(app);
  await app.pressDevControl("button", "+7 days");
  await app.openSetting("Clinic sync");
  await app.waitForText("This link has ended");
  await capture("lost");
  await app.pressButton("Back");
  await app.pressButton(/^Privacy & Data/);
  await app.pressButton(/^Delete All Data/);
  await app.enterText("Type DELETE to confirm", "DELETE");
  await app.pressButton("Delete everything");
  await app.waitForText("The clinic may still have data");
  await capture("orphaned");
};

export const clinicScenes: Scene[] = [
  {
    name: "restroom-card",
    sample: SAMPLE,
    async run(app, capture) {
      await app.pressButton(/^Restroom/);
      await capture("english");
      await app.pressButton(/^Card language/);
      await capture("languages");
      await app.pressRole("radio", /Español/);
      await capture("spanish");
      await chooseLanguage(app, /Ελληνικά/);
      await capture("greek");
      await chooseLanguage(app, /हिन्दी/);
      await capture("hindi");
      await chooseLanguage(app, /العربية/);
      await app.pressDevControl("switch", "Offline");
      await capture("arabic-offline");
    },
  },
  {
    name: "clinic-setup",
    sample: SAMPLE,
    async run(app, capture) {
      await app.openSetting("Clinic sync");
      await capture("consent");
      await app.pressButton("Agree and enter code");
      await submitCode(app, "river");
      await capture("malformed");
      await app.pressDevControl("switch", "Offline");
      await submitCode(app, "river-234");
      await capture("offline");
      await app.pressButton("Back");
      await app.pressButton("Discard");
      await app.pressButton("Back");
      await app.pressDevControl("switch", "Firebase is configured");
      await app.pressButton(/^Clinic sync/);
      await capture("unavailable");
    },
  },
  {
    name: "clinic-link",
    sample: SAMPLE,
    run: (app, capture) => runWithDevEmulators(() => captureLinkStates(app, capture)),
  },
];
