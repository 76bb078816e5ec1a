import { fireEvent, screen } from "@testing-library/react-native";

import { buildCheckIn, buildProfile, buildStoolEntry } from "../checkInBuilders";
import { chooseLevel, pressRepeatedly, readStoredCheckIns } from "../checkInSteps";
import { TODAY } from "../FakeClock";
import {
  enterForeground,
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  restartApp,
  startApp,
} from "../renderApp";
import { createSeededServices } from "../startStore";

const YESTERDAY = "2027-01-09";
const WELLBEING = "How do you feel overall?";

async function startAt(date: string, time: string) {
  const services = await createSeededServices();
  services.clock.setLocalTime(date, time);
  return startApp(services);
}

test("acceptance 2: wellbeing 2, pain 2, three liquid stools and a complication are HBI 8, moderate", async () => {
  const { services } = await renderApp();
  await openTab("Check-in");
  await chooseLevel(WELLBEING, "Poor");
  await chooseLevel("Belly pain", "Moderate");
  await pressRepeatedly("Increase: Of those, liquid", 3);
  await pressButton(/Less common symptoms/);
  await chooseLevel("Lump in the belly", "None");
  await pressRole("checkbox", /Joint pain/);
  expect(screen.getByRole("button", { name: /^HBI 8, Moderate/ })).toBeVisible();
  await pressButton("Save");

  await restartApp(services);
  expect(screen.getByText("Today: HBI 8, moderate range")).toBeVisible();
});

test("acceptance 3: the same answers score the same on the phone and in watch mode", async () => {
  const seed = { profile: buildProfile({ condition: "uc" }) };
  const phone = await renderApp(seed);
  await pressButton("Check in");
  await chooseLevel(WELLBEING, "Below par");
  await pressRepeatedly("Increase: Bowel movements", 6);
  await pressButton("Increase: Of those, at night");
  await chooseLevel("Urgency", "Right away");
  await pressButton("Save");

  const watchServices = await createSeededServices(seed);
  watchServices.links.initialUrl = "ebbline://check-in/watch";
  await restartApp(watchServices);
  // The pages are wellbeing, energy, pain, stools, liquid, night, urgency, blood and rare items.
  for (const increaseCount of [1, 0, 0, 6, 0, 1, 2, 0, 0]) {
    await pressRepeatedly(/^Increase/, increaseCount);
    await pressButton("Next");
  }
  await pressButton("Save");

  expect(await readStoredCheckIns(phone.services)).toMatchObject([{ source: "phone", score: 5 }]);
  expect(await readStoredCheckIns(watchServices)).toMatchObject([{ source: "watch", score: 5 }]);
});

test("Same as yesterday records an unchanged day in two taps", async () => {
  const checkIns = [buildCheckIn({ date: YESTERDAY, pain: 1, liquidStools: 2, energy: 6 })];
  const { services } = await renderApp({ checkIns });
  await pressButton("Same as yesterday");
  await pressButton("Save");

  expect((await readStoredCheckIns(services))[1]).toMatchObject({
    date: TODAY,
    score: 3,
    energy: 6,
  });
});

test("changing four of yesterday's answers takes six taps", async () => {
  const { services } = await renderApp({
    checkIns: [buildCheckIn({ date: YESTERDAY, energy: 6 })],
  });
  await pressButton("Same as yesterday");
  await chooseLevel(WELLBEING, "Below par");
  await pressButton("Decrease: Energy");
  await chooseLevel("Belly pain", "Mild");
  await pressButton("Increase: Bowel movements");
  await pressButton("Save");

  expect((await readStoredCheckIns(services))[1]).toMatchObject({
    wellbeing: 1,
    energy: 5,
    pain: 1,
    stools: 1,
  });
});

test("saving on a day that has a check-in edits it", async () => {
  const checkIn = buildCheckIn({ pain: 1, note: "Cramps" });
  const { services } = await renderApp({ checkIns: [checkIn] });
  await openTab("Check-in");
  await chooseLevel("Belly pain", "Moderate");
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([
    { id: checkIn.id, pain: 2, note: "Cramps" },
  ]);
});

test("a saved check-in keeps its index after a change of condition", async () => {
  const profile = buildProfile({ condition: "uc" });
  const { services } = await renderApp({ profile, checkIns: [buildCheckIn({ pain: 2 })] });
  await pressButton("Edit today’s check-in");
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([{ scoreType: "HBI", score: 2 }]);
});

test("a form opened at 23:58 and saved at 00:02 keeps its date", async () => {
  const { services } = await startAt(TODAY, "23:58");
  await openTab("Check-in");
  services.clock.setLocalTime("2027-01-11", "00:02");
  await enterForeground(services);
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([{ date: TODAY }]);
});

test("the tab opens on the new date on the next day", async () => {
  const { services } = await renderApp();
  await openTab("Check-in");
  await chooseLevel("Belly pain", "Mild");
  await pressButton("Save");
  services.clock.setLocalTime("2027-01-11", "09:00");
  await enterForeground(services);
  await openTab("Check-in");
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([
    { date: TODAY, pain: 1 },
    { date: "2027-01-11", pain: 0 },
  ]);
});

test("before 04:00, Home offers yesterday when it has no check-in", async () => {
  const { services } = await startAt(TODAY, "01:15");
  await pressButton("Check in for yesterday");
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([{ date: YESTERDAY }]);
});

test("a double tap on Save stores one check-in", async () => {
  const { services } = await renderApp();
  await pressButton("Check in");
  const saveButton = screen.getByRole("button", { name: "Save" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await readStoredCheckIns(services)).toHaveLength(1);
});

test("a failed save shows an error and keeps the answers", async () => {
  const { services } = await renderApp();
  await pressButton("Check in");
  await enterText("Note", "Bad night");
  services.keyValueStore.failWrites();
  await pressButton("Save");

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Bad night");
});

test("answers follow the form to an earlier day", async () => {
  const { services } = await renderApp({ stoolEntries: [buildStoolEntry()] });
  await openTab("Check-in");
  await chooseLevel("Belly pain", "Moderate");
  await pressButton(/^Change day/);
  await pressRole("radio", /Sun, Jan 3/);
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([
    { date: "2027-01-03", pain: 2, stools: 0 },
  ]);
});

test("discarded answers do not reach another day's saved check-in", async () => {
  const { services } = await renderApp({ checkIns: [buildCheckIn({ date: YESTERDAY, pain: 1 })] });
  await openTab("Check-in");
  await chooseLevel("Belly pain", "Moderate");
  await pressButton(/^Change day/);
  services.dialogs.queueAnswers("Discard");
  await pressRole("radio", /Yesterday/);

  expect(screen.getByRole("radio", { name: "Belly pain: Mild" })).toBeChecked();
});

test("unsaved answers survive a visit to Home, where a stool is logged", async () => {
  const { services } = await renderApp();
  await openTab("Check-in");
  await chooseLevel("Belly pain", "Moderate");
  await openTab("Home");
  await pressButton(/^Log a stool/);
  await pressButton(/^Log a stool/);
  await openTab("Check-in");
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([{ pain: 2, stools: 2 }]);
});

test("Back asks before it discards answers", async () => {
  const { services } = await renderApp();
  await pressButton("Check in");
  await chooseLevel("Belly pain", "Mild");
  await pressButton("Back");

  expect(services.dialogs.shownDialogs).toMatchObject([{ title: "Discard your changes?" }]);
  expect(screen.getByRole("radio", { name: "Belly pain: Mild" })).toBeChecked();
});

test("a note over the limit is kept, with its length in the error", async () => {
  await renderApp();
  await pressButton("Check in");
  await enterText("Note", "a".repeat(2001));
  await pressButton("Save");

  expect(screen.getByText(/at most 2000 characters. This one has 2001/)).toBeVisible();
});

test("a caregiver is asked about the person they care for", async () => {
  await renderApp({ profile: buildProfile({ role: "caregiver" }) });
  await openTab("Check-in");

  expect(screen.getByText("How do they feel overall?")).toBeVisible();
});
