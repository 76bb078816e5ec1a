import type { Scene } from "../Scene";

export const reminderScenes: Scene[] = [
  {
    name: "reminder-settings",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.openSetting("Reminders");
      await capture("default");
      await app.pressRole("switch", /^Daily check-in reminder/);
      await app.pressRole("switch", /^Show names/);
      await app.findRole("button", /^Sound and vibration/).scrollIntoViewIfNeeded();
      await capture("names");
      await app.pressDevControl("radio", "Notifications: blocked");
      await app.findRole("button", "Open Android settings").scrollIntoViewIfNeeded();
      await capture("blocked");
    },
  },
  {
    name: "reminder-first-use",
    sample: "Fresh install",
    async run(app, capture) {
      await app.pressDevControl("radio", "Notifications: requestable");
      await app.pressRole("radio", /Crohn’s disease/);
      await app.pressButton("Continue");
      await app.pressButton("Get started");
      await app.openSetting("Reminders");
      await capture("empty");
      await app.pressRole("switch", /^Daily check-in reminder/);
      await capture("prompt");
      await app.pressButton("Allow");
      await app.waitForText("Reminders are on");
    },
  },
  {
    name: "reminder-drawer",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.pressDevControl("button", "Advance to next reminder");
      await capture("count");
      await app.pressButton("Open notifications");
      await capture("due");
      await app.pressButton("Snooze 30 min");
      await app.pressDevControl("button", "Advance to next reminder");
      await app.pressButton("Open notifications");
      await app.pressButton(/Snoozed/);
      await capture("opened");
    },
  },
  {
    name: "reminder-notices",
    sample: "Crohn’s on a biologic",
    async run(app, capture) {
      await app.openTab("Meds");
      await app.pressDevControl("radio", "Exact alarms: denied");
      await app.pressDevControl("radio", "Notifications: blocked");
      await capture("off");
      await app.pressButton("Open Android settings");
      await app.pressButton("Allow");
      await capture("exact-alarms");
    },
  },
];
