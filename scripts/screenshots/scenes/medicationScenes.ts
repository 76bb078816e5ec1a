import type { PreviewDriver } from "../../preview/PreviewDriver";
import type { Scene } from "../Scene";

async function openEditor(app: PreviewDriver, name: string): Promise<void> {
  await app.openTab("Meds");
  await app.pressButton("Add a medicine");
  await app.enterText("Name", name);
}

async function swipeLeft(app: PreviewDriver, name: RegExp): Promise<void> {
  const box = await app.findRole("button", name).boundingBox();
  if (!box) throw new Error(`Card is not visible: name=${name}`);
  const y = box.y + box.height / 2;
  await app.page.mouse.move(box.x + box.width - 40, y);
  await app.page.mouse.down();
  await app.page.mouse.move(box.x + 120, y, { steps: 12 });
  await app.page.mouse.up();
}

export const medicationScenes: Scene[] = [
  {
    name: "meds-tab",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await capture("home");
      await app.openTab("Meds");
      await capture("list");
      await swipeLeft(app, /^Adalimumab 40 mg/);
      await capture("swipe");
      await app.pressButton(/^Adherence/);
      await capture("adherence");
      await app.pressButton(/^Thu, Jan 7/);
      await capture("day");
      await app.pressButton(/^Adalimumab/);
      await app.pressRole("radio", "Left thigh");
      await capture("dose");
    },
  },
  {
    name: "meds-detail",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.openTab("Meds");
      await app.pressButton(/^Adalimumab 40 mg/);
      await capture("biologic");
      await app.pressButton(/^Move the next dose/);
      await app.pressButton(/^New date/);
      await app.pickValue("2027-01-25");
      await capture("move");
      await app.pressButton("Save");
      await app.pressButton(/^Add an earlier dose/);
      await capture("earlier-dose");
      await app.pressButton("Back");
      await app.pressButton("Back");
      await app.pressButton(/^Prednisone 20 mg Steroid/);
      await capture("taper");
      await app.pressButton("Edit");
      await capture("taper-steps");
      await app.pressButton("Back");
      await app.pressButton(/^Pause/);
      await capture("paused");
      await app.pressButton("Resume");
      await capture("resume");
    },
  },
  {
    name: "meds-editor",
    sample: "Empty",
    async run(app, capture) {
      await app.openTab("Meds");
      await capture("empty");
      await openEditor(app, "pred");
      await capture("suggestions");
      await app.pressButton(/^Prednisone/);
      await app.enterText("Dose", "1,200");
      await app.pressButton("Save");
      await capture("invalid");
      await app.enterText("Dose", "40");
      await app.pressRole("switch", /^Taper/);
      await app.enterText("Lower by (mg)", "5");
      await capture("taper");
      await app.enterText("Name", "Methotrexate");
      await app.pressRole("radio", "How often: Daily");
      await capture("methotrexate");
      await app.enterText("Name", "Infliximab");
      await app.enterText("Dose", "400");
      await app.pressRole("switch", /^Induction/);
      await app.enterText("Wait 1 (weeks)", "2");
      await app.pressButton("Add an induction dose");
      await app.enterText("Wait 2 (weeks)", "4");
      await capture("induction");
    },
  },
  {
    name: "meds-early-dose",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await openEditor(app, "Loperamide");
      await app.enterText("Dose", "2");
      await app.pressRole("radio", "How often: As needed");
      await app.pressButton("Save");
      await app.pressButton(/^Adalimumab 40 mg/);
      await app.pressButton(/^Record the next dose/);
      await app.pressButton("Save");
      await app.pressButton("Back");
      await capture("question");
      await app.openTab("Home");
      await capture("home");
    },
  },
  {
    name: "meds-methotrexate",
    sample: "Empty",
    async run(app, capture) {
      await openEditor(app, "Methotrexate pre-filled pen for injection");
      await app.enterText("Dose", "17.5");
      await app.pressButton(/^First or next dose/);
      await app.pickValue("2027-01-12");
      await app.pressButton("Save");
      await app.pressDevControl("button", "+7 days");
      await capture("overdue");
      await app.openTab("Home");
      await capture("home");
      await app.pressButton(/^Taken: Methotrexate/);
      await app.pressButton("Today");
      await app.openTab("Meds");
      await capture("question");
      await app.pressButton(/Immunomodulator/);
      await app.pressButton(/^Move the next dose/);
      await app.pressButton(/^New date/);
      await app.pickValue("2027-01-25");
      await app.pressButton("Save");
      await capture("confirmation");
    },
  },
  {
    name: "meds-overdue",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.pressDevControl("button", "+7 days");
      await app.pressDevControl("button", "+7 days");
      await capture("home");
      await app.openTab("Meds");
      await capture("list");
      await app.pressButton(/^Taken: Adalimumab/);
      await capture("when");
    },
  },
];
