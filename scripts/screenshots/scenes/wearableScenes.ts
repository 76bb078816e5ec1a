import type { Scene } from "../Scene";

const FLARE_RISK_CARD = /Flare risk/;

export const wearableScenes: Scene[] = [
  {
    name: "wearable-setup",
    sample: "Empty",
    async run(app, capture) {
      await app.openSetting("Watch data");
      await capture("introduction");
      await app.pressButton("Link Health Connect");
      await app.pressButton("Don’t allow");
      await capture("refused");
      await app.pressButton("Close");
      await app.pressButton("Link Health Connect");
      await app.pressButton("All but HRV");
      await app.findRole("button", "Read now").waitFor();
      await capture("linked");
      await app.pressDevControl("switch", "Health reads fail");
      await app.pressDevControl("switch", "Background access denied");
      await capture("read-error");
      await app.pressDevControl("button", "Revoke all");
      await capture("revoked");
      await app.pressButton("Unlink");
      await capture("unlink");
      await app.pressButton("Keep data");
      await app.pressDevControl("radio", "Health Connect: notInstalled");
      await capture("not-installed");
      await app.pressDevControl("radio", "Health Connect: unsupported");
      await capture("unsupported");
    },
  },
  {
    name: "wearable-no-data",
    sample: "Empty",
    async run(app, capture) {
      await app.pressDevControl("radio", "Days of watch history: 0");
      await app.openSetting("Watch data");
      await app.pressButton("Link Health Connect");
      await app.pressButton("Allow all");
      await app.findRole("button", "Read now").waitFor();
      await capture("linked");
    },
  },
  {
    name: "wearable-caregiver",
    sample: "Caregiver",
    async run(app, capture) {
      await app.pressButton(FLARE_RISK_CARD);
      await capture("flare-risk");
      await app.pressButton(/Link a watch/);
      await app.pressRole("radio", /My own/);
      await capture("question");
    },
  },
  {
    name: "flare-risk-levels",
    sample: "Empty",
    async run(app, capture) {
      await capture("empty-card");
      await app.pressDevControl("radio", "Days of watch history: 16");
      await app.pressButton(FLARE_RISK_CARD);
      await app.pressButton(/Link a watch/);
      await app.pressButton("Link Health Connect");
      await app.pressButton("Allow all");
      await app.findRole("button", "Read now").waitFor();
      await app.pressButton("Back");
      await capture("collecting");
    },
  },
  {
    name: "flare-risk-history",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await capture("card");
      await app.pressDevControl("radio", "Last 7 days: one change");
      await app.waitForText(/bpm above/);
      await capture("watch-card");
      await app.pressButton(FLARE_RISK_CARD);
      await capture("watch");
    },
  },
  {
    name: "flare-risk-flare",
    sample: "UC in a flare",
    async run(app, capture) {
      await capture("card");
      await app.pressButton(FLARE_RISK_CARD);
      await capture("elevated");
    },
  },
];
