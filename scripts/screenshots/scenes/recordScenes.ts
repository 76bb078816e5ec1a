import type { PreviewDriver } from "../../preview/PreviewDriver";
import type { Scene } from "../Scene";

const PICKED_FILES = [
  { name: "Stool results.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.4") },
  { name: "Letter.docx", mimeType: "application/msword", buffer: Buffer.from("letter") },
  { name: "Damaged.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not an image") },
];

async function pickFiles(app: PreviewDriver): Promise<void> {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressButton("Files");
  await (await fileChooser).setFiles(PICKED_FILES);
  await app.waitForText("2 files were not added");
}

export const recordScenes: Scene[] = [
  {
    name: "records-tab",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.openTab("Records");
      await capture("labs");
      await app.pressButton("Search lab reports");
      await app.pressRole("checkbox", "Tag: blood");
      await capture("search");
      await app.pressButton(/Blood work.*Dec 2/);
      await app.pressButton(/^CRP/);
      await capture("trend");
      await app.pressButton("Back");
      await app.pressButton("Back");
      await app.enterText(/^Title/, "biopsy");
      await capture("no-matches");
      await app.pressButton("Back");
      await app.pressRole("radio", "Show: Appointments");
      await capture("appointments");
      await app.pressButton(/Gastroenterologist in 9 days/);
      await capture("appointment");
      await app.pressButton("Edit");
      await capture("appointment-editor");
      await app.pressButton("Back");
      await app.pressButton("Create a report");
      await app.pressButton("Create PDF");
      await app.waitForText("Create another report");
      await app.pressButton("Back");
      await app.pressButton("Back");
      await app.pressRole("radio", "Show: Reports");
      await capture("reports");
    },
  },
  {
    name: "records-empty",
    sample: "Empty",
    async run(app, capture) {
      await app.openTab("Records");
      await capture("labs");
      await app.pressRole("radio", "Show: Reports");
      await capture("reports");
      await app.pressButton(/Add your next appointment/);
      await app.pressButton("Save");
      await capture("appointment-invalid");
      await app.pressDevControl("radio", "Camera: denied");
      await app.pressButton("Camera");
      await capture("camera-denied");
    },
  },
  {
    name: "records-lab",
    sample: "Empty",
    async run(app, capture) {
      await app.openTab("Records");
      await app.pressButton("Add a lab report");
      await capture("editor");
      await app.pressButton("Camera");
      await app.pressButton("Take photo");
      await app.waitForText("1 photo added");
      await app.pressButton("Take photo");
      await app.waitForText("2 photos added");
      await capture("camera");
      await app.pressButton("Done");
      await pickFiles(app);
      await capture("refused");
      await app.pressButton("Blood work");
      await app.pressButton("Add CRP");
      await app.enterText("CRP", "1,4");
      await app.pressRole("radio", "CRP unit: mg/dL");
      await app.pressButton("Add Hemoglobin");
      await app.enterText("Hemoglobin", "124");
      await app.pressButton("Add Drug level");
      await app.enterText("Drug level", "4.2");
      await app.enterText("Medicine measured", "Infliximab");
      await app.enterText("Tags", "blood, before infusion");
      await app.enterText("Notes", "Drawn the morning before the infusion.");
      await app.pressButton("Save");
      await capture("invalid");
      await app.pressRole("radio", "Hemoglobin unit: g/L");
      await app.pressButton("Save");
      await app.waitForText("Lab report saved");
      await capture("saved");
      await app.pressButton(/Blood work/);
      await capture("detail");
      await app.pressButton("Photo 1");
      await capture("viewer");
      await app.findRole("img", "Photo 1 of 2").dblclick({ position: { x: 120, y: 240 } });
      await capture("zoomed");
      await app.pressButton("Next photo");
      await app.page.mouse.move(60, 420);
      await app.page.mouse.down();
      await app.page.mouse.move(320, 420, { steps: 8 });
      await app.page.mouse.up();
      await app.waitForText("Photo 1 of 2");
    },
  },
  {
    name: "records-plan",
    sample: "Empty",
    async run(app, capture) {
      await app.pressDevControl("button", "Trial day 5");
      await app.openSetting("Your plan");
      await capture("trial");
      await app.pressDevControl("button", "End the trial");
      await app.pressDevControl("button", "Use a free report");
      await app.pressDevControl("button", "Use a free report");
      await app.pressDevControl("radio", "Store: fail");
      await app.pressButton(/^Subscribe/);
      await capture("purchase-failed");
      await app.pressButton("Back");
      await app.pressButton(/Your plan/);
      await capture("unreachable");
      await app.pressDevControl("radio", "Store: unavailable");
      await app.pressButton("Try again");
      await capture("unavailable");
      await app.pressDevControl("radio", "Store: succeed");
      await app.pressButton("Back");
      await app.pressButton(/Your plan/);
      await app.pressButton(/^Subscribe/);
      await app.pressButton(/Your plan/);
      await capture("premium");
    },
  },
];
