import type { Scene } from "../Scene";

export const checkInScenes: Scene[] = [
  {
    name: "home",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await capture("before-check-in");
      await app.pressButton("Same as yesterday");
      await capture("same-as-yesterday");
      await app.pressButton("Save");
      await app.pressButton(/^Log a stool/);
      await capture("stool-logged");
      await app.pressButton("Stool log");
      await capture("stool-log");
      await app.pressButton(/6:10/);
      await app.pressRole("switch", /Liquid/);
      await capture("stool-details");
    },
  },
  {
    name: "check-in",
    sample: "Empty",
    async run(app, capture) {
      await capture("home-empty");
      await app.openTab("Check-in");
      await capture("new");
      await app.pressButton(/^Change day/);
      await capture("days");
      await app.pressButton("Close");
      await app.pressButton(/About this score/);
      await capture("score-help");
      await app.pressButton("Close");
      await app.pressRole("radio", "Belly pain: Severe");
      await app.pressButton(/^Less common symptoms/);
      await app.pressRole("checkbox", /Joint pain/);
      await app.pressDevControl("switch", /Writes fail/);
      await app.pressButton("Save");
      await capture("warning-and-failed-save");
      await app.pressDevControl("switch", /Writes fail/);
      await app.pressButton("Save");
      await capture("home-warning");
    },
  },
  {
    name: "watch-mode",
    sample: "Caregiver",
    async run(app, capture) {
      await app.openTab("Check-in");
      await app.pressButton("Watch mode");
      await capture("question");
      for (let pageIndex = 0; pageIndex < 11; pageIndex += 1) await app.pressButton("Next");
      await capture("result");
    },
  },
  {
    name: "history",
    sample: "UC in a flare",
    async run(app, capture) {
      await capture("home-flare");
      await app.pressButton("History");
      await capture("list");
      await app.pressButton(/Sat, Jan 9/);
      await capture("detail");
    },
  },
  {
    name: "symptoms",
    sample: "Empty",
    async run(app, capture) {
      await app.openSetting("Custom symptoms");
      await capture("empty");
      for (const name of ["Pain under the right ribs after big meals", "Bloating", "Headache"]) {
        await app.pressButton("Add a symptom");
        await app.enterText("Name", name);
        if (name.length > 40) {
          await app.pressButton("Save");
          await capture("name-too-long");
          await app.enterText("Name", name.slice(0, -1));
        }
        await app.pressButton("Save");
      }
      await app.pressButton(/^Headache/);
      await capture("edit");
      await app.pressButton("Archive");
      await capture("list");
    },
  },
  {
    name: "unreadable",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.changeStorage("Corrupt this month");
      await capture("home");
      await app.openTab("Check-in");
      await capture("check-in");
    },
  },
];
