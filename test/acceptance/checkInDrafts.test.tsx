import { screen } from "@testing-library/react-native";

import { buildCheckIn } from "../checkInBuilders";
import { chooseLevel, pressRepeatedly, readStoredCheckIns } from "../checkInSteps";
import { TODAY } from "../FakeClock";
import {
  enterForeground,
  enterText,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  startApp,
} from "../renderApp";
import { createSeededServices } from "../startStore";

const YESTERDAY = "2027-01-09";
const TOMORROW = "2027-01-11";
const WATCH_QUESTION_COUNT = 9;

async function saveInWatchMode() {
  await pressButton("Watch mode");
  await pressRepeatedly("Next", WATCH_QUESTION_COUNT);
  await pressButton("Save");
}

async function saveFromHome(painLevel: string) {
  await openTab("Home");
  await pressButton("Check in");
  await chooseLevel("Belly pain", painLevel);
  await pressButton("Save");
}

test("a save from Home replaces the answers that the tab had not saved", async () => {
  await renderApp();
  await openTab("Check-in");
  await chooseLevel("Belly pain", "Mild");
  await saveFromHome("Moderate");
  await openTab("Check-in");

  expect(screen.getByRole("radio", { name: "Belly pain: Moderate" })).toBeChecked();
});

test("a save from Home keeps a note that was typed in the tab", async () => {
  await renderApp();
  await openTab("Check-in");
  await enterText("Note", "Bad night");
  await saveFromHome("Moderate");
  await openTab("Check-in");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Bad night");
});

test("watch mode continues with the answers and the note of the form", async () => {
  const { services } = await renderApp({ checkIns: [buildCheckIn({ date: YESTERDAY, pain: 2 })] });
  await pressButton("Same as yesterday");
  await enterText("Note", "Bad night");
  await saveInWatchMode();

  expect(await readStoredCheckIns(services)).toMatchObject([
    { date: YESTERDAY },
    { date: TODAY, source: "watch", pain: 2, note: "Bad night" },
  ]);
});

test("a save in watch mode closes the edited form without a question", async () => {
  const { services } = await renderApp();
  await pressButton("Check in");
  await chooseLevel("Belly pain", "Mild");
  await saveInWatchMode();

  expect(services.dialogs.shownDialogs).toEqual([]);
  expect(screen.getByText("Checked in today")).toBeVisible();
});

test("a tab that was left open overnight without edits is for the new day", async () => {
  const { services } = await renderApp();
  await openTab("Check-in");
  services.clock.setLocalTime(TOMORROW, "20:00");
  await enterForeground(services);
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([{ date: TOMORROW }]);
});

test("a tab that was left open overnight with edits keeps its day", async () => {
  const { services } = await renderApp();
  await openTab("Check-in");
  await chooseLevel("Belly pain", "Mild");
  services.clock.setLocalTime(TOMORROW, "20:00");
  await enterForeground(services);
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([{ date: TODAY, pain: 1 }]);
});

test("yesterday's answers follow the form to an earlier day", async () => {
  const { services } = await renderApp({ checkIns: [buildCheckIn({ date: YESTERDAY, pain: 2 })] });
  await pressButton("Same as yesterday");
  await pressButton(/^Change day/);
  await pressRole("radio", /Wed, Jan 6/);
  await pressButton("Save");

  expect((await readStoredCheckIns(services))[0]).toMatchObject({ date: "2027-01-06", pain: 2 });
});

test("the confirmation of a backdated check-in names its day", async () => {
  await renderApp();
  await pressButton("Wed, Jan 6: no check-in");
  await pressButton("Save");

  expect(screen.getByText("Saved for Wed, Jan 6: HBI 0")).toBeVisible();
});

test("a day of an unreadable month shows no questions and no score", async () => {
  const services = await createSeededServices();
  services.keyValueStore.items.set("ebbline/checkIns/2027-01", "{");
  await startApp(services);
  await openTab("Check-in");

  expect(screen.getByText("This day can’t be opened")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});
