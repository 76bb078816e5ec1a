import type { Scene } from "../Scene";

export const settingsScenes: Scene[] = [
  {
    name: "onboarding",
    sample: "Fresh install",
    async run(app, capture) {
      await app.pressRole("radio", /Crohn’s disease/);
      await capture("choices");
      await app.pressButton("Continue");
      await app.enterText("Year of diagnosis", "19");
      await app.pressButton("Get started");
      await capture("details-invalid");
      await app.enterText("Year of diagnosis", "2019");
      await app.pressButton("Get started");
      await capture("first-run");
    },
  },
  {
    name: "settings",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.pressButton(/Wellness score/);
      await capture("wellness");
      await app.pressButton("Close");
      await app.pressButton("Settings");
      await capture("list");
      await app.pressButton(/^About/);
      await capture("about");
      await app.pressButton("Back");
      await app.pressButton(/^Profile/);
      await app.pressRole("radio", /Ulcerative colitis/);
      await capture("profile");
      await app.pressButton("Back");
      await capture("discard");
    },
  },
];
