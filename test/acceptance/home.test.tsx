import { screen } from "@testing-library/react-native";

import { addDays, listDates } from "@/lib/time/localDate";

import { buildCheckIn, buildProfile, buildStoolEntry } from "../checkInBuilders";
import { chooseLevel, pressRepeatedly, readStoredCheckIns } from "../checkInSteps";
import { TODAY } from "../FakeClock";
import { openTab, pressButton, pressRole, renderApp, restartApp, startApp } from "../renderApp";
import { createSeededServices } from "../startStore";

const WARNING = "Contact your care team today";

/** One check-in today, and the others `spacingDays` apart before it. */
function buildCheckIns(count: number, spacingDays: number) {
  return Array.from({ length: count }, (_, index) =>
    buildCheckIn({ date: addDays(TODAY, -index * spacingDays) }),
  );
}

describe.each([1, 45])("with check-ins %i days apart", (spacingDays) => {
  test("wellness is provisional at 13", async () => {
    await renderApp({ checkIns: buildCheckIns(13, spacingDays) });

    expect(screen.getByRole("button", { name: "Wellness score 100, provisional" })).toBeVisible();
  });

  test("wellness is not provisional at 14", async () => {
    await renderApp({ checkIns: buildCheckIns(14, spacingDays) });

    expect(screen.getByRole("button", { name: "Wellness score 100" })).toBeVisible();
  });
});

test("wellness is a dash when the last check-in is seven days old", async () => {
  await renderApp({ checkIns: [buildCheckIn({ date: addDays(TODAY, -7) })] });

  expect(screen.getByRole("button", { name: "Wellness score —, provisional" })).toBeVisible();
});

test.each(["Check-in", "Meds", "Trends", "Records"])("%s shows the wellness score", async (tab) => {
  await renderApp({ checkIns: [buildCheckIn({ energy: 5 })] });
  await openTab(tab);

  expect(screen.getByRole("button", { name: /Wellness score 90/ })).toBeVisible();
});

test("severe pain alone scores HBI 3 and shows the warning before it is saved", async () => {
  await renderApp();
  await pressButton("Check in");
  await chooseLevel("Belly pain", "Severe");

  expect(screen.getByText("HBI 3")).toBeVisible();
  expect(screen.getByText(WARNING)).toBeVisible();
});

test("Home does not call a day with a warning sign remission", async () => {
  await renderApp({ checkIns: [buildCheckIn({ pain: 3 })] });

  expect(screen.getByText(WARNING)).toBeVisible();
  expect(screen.getByText("Today: HBI 3, with a warning sign")).toBeVisible();
});

test("six stool entries with blood show the warning without a check-in", async () => {
  await renderApp();
  await pressRepeatedly(/^Log a stool/, 6);
  await pressButton("Details");
  await chooseLevel("Blood in stool", "Trace");
  await pressButton("Done");

  expect(screen.getByText(/Today: six or more stools, with blood/)).toBeVisible();
});

test("the warning calls the saved care team number", async () => {
  const profile = buildProfile({ careTeamPhone: "(202) 555-0100" });
  const { services } = await renderApp({ profile, checkIns: [buildCheckIn({ pain: 3 })] });
  await pressButton("Call (202) 555-0100");

  expect(services.links.openedUrls).toEqual(["tel:2025550100"]);
});

test("Undo removes the stool that was just logged", async () => {
  await renderApp({ stoolEntries: [buildStoolEntry()] });
  await pressButton("Log a stool, 1 today");
  await pressButton("Undo");

  expect(screen.getByRole("button", { name: "Log a stool, 1 today" })).toBeVisible();
});

test("a stool entry changes a saved check-in only through Update", async () => {
  const { services } = await renderApp({ checkIns: [buildCheckIn()] });
  await pressButton(/^Log a stool/);
  await pressButton("Details");
  await pressRole("switch", /Liquid/);
  await pressButton("Done");
  expect(await readStoredCheckIns(services)).toMatchObject([{ stools: 0, score: 0 }]);

  await pressButton("Update from the stool log");
  await pressButton("Save");
  expect(await readStoredCheckIns(services)).toMatchObject([{ stools: 1, score: 1 }]);
});

test("coach marks step through the cards once", async () => {
  const { services } = await renderApp({ profile: buildProfile({ onboardingTipsSeen: [] }) });
  await pressRepeatedly("Next", 3);
  expect(screen.getByText("4 of 4")).toBeVisible();
  await pressButton("Done");

  await restartApp(services);
  expect(screen.queryByText(/of 4$/)).toBeNull();
});

test("the history opens a check-in from before the months that startup loads", async () => {
  const oldCheckIn = buildCheckIn({ date: "2025-03-04", pain: 2, note: "First week" });
  const decemberDates = listDates({ startDate: "2026-12-01", endDate: "2026-12-14" });
  await renderApp({
    checkIns: [oldCheckIn, ...decemberDates.map((date) => buildCheckIn({ date }))],
  });
  await pressButton("History");
  await pressButton(/Tue, Mar 4/);

  expect(screen.getByText("First week")).toBeVisible();
});

test("a check-in is deleted after a confirmation", async () => {
  const { services } = await renderApp({ checkIns: [buildCheckIn()] });
  await pressButton(/^Today: HBI 0/);
  services.dialogs.queueAnswers("Delete");
  await pressButton("Delete this check-in");

  expect(await readStoredCheckIns(services)).toEqual([]);
});

test("an unreadable month is named on Home", async () => {
  const services = await createSeededServices();
  services.keyValueStore.items.set("ebbline/checkIns/2026-11", "{");
  await startApp(services);

  expect(screen.getByText(/could not open: check-ins for November 2026/)).toBeVisible();
});
