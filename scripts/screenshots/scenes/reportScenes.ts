import type { PreviewDriver } from "../../preview/PreviewDriver";
import type { Scene } from "../Scene";

async function openBuilder(app: PreviewDriver): Promise<void> {
  await app.openTab("Records");
  await app.pressButton("Create a report");
  await app.waitForText(/days logged/);
}

export const reportScenes: Scene[] = [
  {
    name: "report",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await openBuilder(app);
      await capture("builder");
      await app.pressDevControl("radio", "Printer: fails");
      await app.pressButton("Create PDF");
      await capture("failed");
      await app.pressDevControl("radio", "Printer: slow");
      await app.pressButton("Create PDF");
      await capture("printing");
      await app.waitForText("Your report is ready");
      await capture("ready");
      await app.pressButton("Open PDF");
      await capture("pdf");
      await app.pressButton("Close the PDF");
      await app.pressDevControl("switch", "No mail app");
      await app.pressButton(/^Email/);
      await capture("no-mail-app");
      await app.pressButton("Back");
      await app.pressRole("radio", /Reports$/);
      await capture("past-reports");
      await app.pressButton(/^Share or delete/);
      await capture("past-report-actions");
    },
  },
  {
    name: "report-empty",
    sample: "Empty",
    async run(app, capture) {
      await openBuilder(app);
      await capture("builder");
      await app.pressRole("radio", "Custom");
      await app.pressButton(/^To/);
      await app.pickValue("2026-09-01");
      await capture("reversed-range");
      await app.changeStorage("Corrupt this month");
      await app.openTab("Records");
      await app.pressButton("Create a report");
      await app.pressButton("Create PDF");
      await capture("unreadable");
    },
  },
];
