import type { PreviewDriver } from "../../preview/PreviewDriver";
import type { Scene } from "../Scene";

type FileChoice = string | { name: string; mimeType: string; buffer: Buffer };

async function chooseFile(app: PreviewDriver, file: FileChoice): Promise<void> {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressButton("Choose a file");
  await (await fileChooser).setFiles(file);
}

export const privacyScenes: Scene[] = [
  {
    name: "privacy-backup",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.openSetting("Privacy & Data");
      await capture("overview");
      await app.pressButton("Back up now");
      await app.waitForText("ready to save");
      await capture("ready");
      const download = app.page.waitForEvent("download");
      await app.pressButton("Save to a folder");
      const backupPath = await (await download).path();
      await app.waitForText("Backed up today");
      await capture("saved");

      await app.pressButton(/^Restore/);
      await app.waitForText("Recovery copy from");
      await capture("restore");
      await chooseFile(app, { name: "cut.zip", mimeType: "text/plain", buffer: Buffer.from("PK") });
      await app.waitForText("cut off");
      await capture("restore-refused");
      await chooseFile(app, backupPath);
      await app.waitForText("Backup from");
      await capture("restore-review");
      await app.pressButton("Replace and restore");
      await app.pressButton("Replace");
      await app.waitForText("Restore complete");
      await capture("restored");
    },
  },
  {
    name: "privacy-export",
    sample: "Caregiver",
    async run(app, capture) {
      await app.changeStorage("Corrupt this month");
      await app.pressDevControl("radio", "Backup writes in the preview: failing");
      await app.openSetting("Privacy & Data");
      await app.pressButton(/^Export JSON/);
      await app.waitForText("could not be made");
      await capture("failed");
      await app.pressDevControl("radio", "Backup writes in the preview: slow");
      await app.pressButton("Try again");
      await capture("preparing");
      await app.pressDevControl("radio", "Backup writes in the preview: normal");
      await app.waitForText("ready to save");
      await capture("incomplete");
    },
  },
  {
    name: "privacy-delete",
    sample: "UC in a flare",
    async run(app, capture) {
      await app.pressDevControl("button", "Go offline, signed in");
      await app.openSetting("Privacy & Data");
      await app.pressButton("Privacy policy");
      await capture("policy");
      await app.pressButton("Back");
      await app.pressButton(/^Delete All Data/);
      await capture("form");
      await app.pressButton("Delete everything");
      await capture("unconfirmed");
      await app.enterText("Type DELETE to confirm", "DELETE");
      await app.pressButton("Delete everything");
      await app.waitForText("is queued");
      await capture("queued");
    },
  },
  {
    name: "privacy-recovery",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.pressDevControl("button", "Lose the database");
      await app.waitForText("Earlier records were found");
      await capture("offer");
      await app.pressButton("Review and restore");
      await app.pressButton(/^Recovery copy/);
      await app.waitForText("In this file");
      await capture("review");
      await app.pressButton("Restore");
      await app.waitForText("Restore complete");
      await app.changeStorage("Corrupt the profile");
      await capture("unreadable");
      await app.changeStorage("Newer version");
      await capture("newer-version");
    },
  },
];
