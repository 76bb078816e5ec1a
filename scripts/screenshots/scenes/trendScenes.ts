import type { PreviewDriver } from "../../preview/PreviewDriver";
import type { Scene } from "../Scene";

async function touchChart(app: PreviewDriver, name: RegExp, x: number): Promise<void> {
  await app.findRole("img", name).click({ position: { x, y: 60 } });
}

export const trendScenes: Scene[] = [
  {
    name: "trends-crohns",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.openTab("Trends");
      await capture("month");
      await app.pressRole("radio", "Period: 1 year");
      await touchChart(app, /^Harvey-Bradshaw Index chart/, 270);
      await capture("year");
      await app.pressRole("radio", "Period: 90 days");
      await touchChart(app, /^Chart of the average score/, 270);
      await capture("quarter");
    },
  },
  {
    name: "trends-detail",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.openTab("Trends");
      for (const name of ["Harvey", "Belly", "Ate", "Sleep"]) {
        await app.pressButton(new RegExp(`^${name}`));
        await capture(name.toLowerCase());
        await app.pressButton("Back");
      }
    },
  },
  {
    name: "trends-flare",
    sample: "UC in a flare",
    async run(app, capture) {
      await app.openTab("Trends");
      await capture("month");
      await app.pressRole("radio", "Period: 7 days");
      await touchChart(app, /^Simple Clinical/, 220);
      await capture("week");
    },
  },
  {
    name: "trends-infusions",
    sample: "8-week infusions",
    async run(app, capture) {
      await app.openTab("Trends");
      await capture("tab");
    },
  },
  {
    name: "trends-empty",
    sample: "Empty",
    async run(app, capture) {
      await app.openTab("Trends");
      await capture("tab");
    },
  },
  {
    name: "trends-tip",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.findRole("button", "Dismiss this tip").scrollIntoViewIfNeeded();
      await capture("shown");
      await app.pressButton("Dismiss this tip");
      await capture("dismissed");
    },
  },
];
