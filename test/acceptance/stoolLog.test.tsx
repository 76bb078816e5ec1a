import { screen } from "@testing-library/react-native";

import { addDays } from "@/lib/time/localDate";

import { buildCheckIn, buildStoolEntry } from "../checkInBuilders";
import { chooseLevel } from "../checkInSteps";
import { TODAY } from "../FakeClock";
import { enterForeground, pressButton, renderApp } from "../renderApp";

const WARNING = "Contact your care team today";
const YESTERDAY = addDays(TODAY, -1);

/** Leaves Berlin at 00:30 on `TODAY` for New York, where it is still the day before. */
async function renderAfterWestwardFlight() {
  const { services } = await renderApp({ stoolEntries: [buildStoolEntry({ blood: 3 })] });
  services.clock.setLocalTime(TODAY, "00:30");
  services.clock.timeZone = "America/New_York";
  await enterForeground(services);
}

test("yesterday's entry can be corrected before today has one", async () => {
  await renderApp({ stoolEntries: [buildStoolEntry({ date: YESTERDAY, blood: 3 })] });
  await pressButton(/^Stool log/);
  await pressButton(/8:00/);
  await chooseLevel("Blood in stool", "None");

  expect(screen.queryByText(WARNING)).toBeNull();
});

test("the history opens a day that has stool entries and no check-in", async () => {
  const stoolEntries = [buildStoolEntry({ date: "2026-11-03", isLiquid: true })];
  await renderApp({ checkIns: [buildCheckIn()], stoolEntries });
  await pressButton("History");
  await pressButton(/Tue, Nov 3/);

  expect(screen.getByText("Liquid")).toBeVisible();
});

test("a warning stays on Home when a flight turns the date back", async () => {
  await renderAfterWestwardFlight();

  expect(screen.getByText(WARNING)).toBeVisible();
});

test("an entry stays in the log when a flight turns the date back", async () => {
  await renderAfterWestwardFlight();
  await pressButton(/^Stool log/);

  expect(screen.getByText("Tomorrow · 1 stool")).toBeVisible();
});

test("a warning of an earlier day is on Home while no later day has a check-in", async () => {
  await renderApp({ stoolEntries: [buildStoolEntry({ date: addDays(TODAY, -2), blood: 3 })] });

  expect(screen.getByText(WARNING)).toBeVisible();
});

test("yesterday's warning is on Home although today has a check-in", async () => {
  await renderApp({ checkIns: [buildCheckIn({ date: YESTERDAY, pain: 3 }), buildCheckIn()] });

  expect(screen.getByText(WARNING)).toBeVisible();
});
