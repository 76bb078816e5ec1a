import { screen } from "@testing-library/react-native";

import { getPartitionKey } from "@/lib/data/storage/registry";
import { HOUR_MS } from "@/lib/time/localDate";
import { TODAY } from "@/test/FakeClock";
import { buildDailyPhase, buildDoseEvent, buildMedication } from "@/test/medicationBuilders";
import { openMeds } from "@/test/openMeds";
import {
  enterForeground,
  enterText,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from "@/test/renderApp";

const fromToday = buildMedication({ phases: [buildDailyPhase({ startDate: TODAY })] });

test("acceptance 5: a dose left pending is missed after 12 hours", async () => {
  const { services } = await openMeds([fromToday], { time: "08:00" });
  services.clock.advance(12 * HOUR_MS);
  await enterForeground(services);
  expect(screen.getByText("100 mg · Missed, 08:00")).toBeOnTheScreen();
  expect(screen.getByText("0% in 30 days · 0% in 90 days")).toBeOnTheScreen();
});

describe("today's doses", () => {
  test("Taken records the dose and updates adherence", async () => {
    await openMeds([fromToday]);
    await pressButton("Taken: Azathioprine, 08:00");
    expect(screen.getByText("100 mg · Taken at 09:30")).toBeOnTheScreen();
    expect(screen.getByText("100% in 30 days · 100% in 90 days")).toBeOnTheScreen();
  });

  test("Skip can be undone", async () => {
    const { listEvents } = await openMeds([fromToday]);
    await pressButton("Skip: Azathioprine, 08:00");
    await pressButton("Undo: Azathioprine, 08:00");
    expect(listEvents()).toEqual([]);
  });

  test("last night's 23:30 dose is listed after midnight, apart from tonight's", async () => {
    const medication = buildMedication({ phases: [buildDailyPhase({ times: ["23:30"] })] });
    await openMeds([medication], { date: "2027-01-12", time: "00:20" });
    expect(screen.getByText("Yesterday, 23:30")).toBeOnTheScreen();
    expect(screen.getByText("100 mg · 23:30")).toBeOnTheScreen();
  });

  test("an as-needed dose is logged with one tap and stays out of adherence", async () => {
    const phases = [buildDailyPhase({ scheduleType: "asNeeded", times: [], dose: 2 })];
    await openMeds([buildMedication({ name: "Loperamide", phases })]);
    await pressButton("Log a dose: Loperamide");
    expect(screen.getByText("2 mg · Taken at 09:30")).toBeOnTheScreen();
    expect(screen.getByText("No scheduled dose has been due yet")).toBeOnTheScreen();
  });

  test("they can be recorded while an earlier month is unreadable", async () => {
    const { services } = await openMeds([fromToday]);
    services.keyValueStore.items.set(getPartitionKey("doseEvents", "2026-11"), "{");
    await restartApp(services);
    await openTab("Meds");
    await pressButton("Taken: Azathioprine, 08:00");
    expect(screen.getByText("100 mg · Taken at 09:30")).toBeOnTheScreen();
  });
});

describe("Home", () => {
  test("offers to add medicines when there are none", async () => {
    await renderApp();
    await pressButton(/^Add your medicines/);
    expect(screen.getByLabelText("Name")).toBeOnTheScreen();
  });

  test("records the next dose with one tap, and offers no tap for tomorrow's", async () => {
    await renderApp({ medications: [fromToday] });
    await pressButton("Taken: Azathioprine, 08:00");
    expect(screen.getByText("Next: Tomorrow, 08:00")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Taken/ })).toBeNull();
  });

  test("offers no tap for the evening dose after the morning dose", async () => {
    const phases = [buildDailyPhase({ startDate: TODAY, times: ["08:00", "20:00"] })];
    await renderApp({ medications: [buildMedication({ phases })] });
    await pressButton("Taken: Azathioprine, 08:00");
    expect(screen.queryByRole("button", { name: /^Taken/ })).toBeNull();
  });
});

describe("a dose taken at 09:30 in Berlin, after a flight to New York", () => {
  async function takeThenFly() {
    const app = await openMeds([fromToday]);
    await pressButton("Taken: Azathioprine, 08:00");
    app.services.clock.timeZone = "America/New_York";
    await enterForeground(app.services);
    return app;
  }

  test("keeps its time", async () => {
    await takeThenFly();
    expect(screen.getByText("100 mg · Taken at 09:30")).toBeOnTheScreen();
  });

  test("keeps its instant when its amount is corrected", async () => {
    const { listEvents } = await takeThenFly();
    await pressButton(/^100 mg · Taken/);
    await enterText("Amount (mg)", "50");
    await pressButton("Save");
    expect(listEvents()).toMatchObject([{ dose: 50, actedAt: "2027-01-10T08:30:00.000Z" }]);
  });
});

describe("adherence", () => {
  const medication = buildMedication({ phases: [buildDailyPhase({ startDate: "2027-01-07" })] });
  const doseEvents = [
    buildDoseEvent(medication, "2027-01-07"),
    buildDoseEvent(medication, "2027-01-08", { status: "skipped" }),
  ];

  async function openAdherence() {
    const app = await openMeds([medication], { doseEvents });
    await pressButton(/^Adherence/);
    return app;
  }

  test("shows its counts for both periods", async () => {
    await openAdherence();
    expect(screen.getAllByText("1 of 3 taken")).toHaveLength(2);
    expect(screen.getAllByText("1 skipped · 1 missed")).toHaveLength(2);
  });

  test("names the state of each calendar day", async () => {
    await openAdherence();
    for (const name of ["Thu, Jan 7: All taken", "Fri, Jan 8: Skipped", "Sat, Jan 9: Missed"]) {
      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    }
  });

  test("leads to a report that includes it", async () => {
    await openAdherence();
    await pressButton("Share in a report");
    expect(screen.getByRole("switch", { name: /^Adherence/ })).toBeChecked();
  });

  test("a missed dose is corrected from its day, with its real time", async () => {
    const { services } = await openAdherence();
    await pressButton("Sat, Jan 9: Missed");
    await pressButton("100 mg · Missed, 08:00");
    services.dialogs.queueAnswers("11:15");
    await pressButton(/^Time taken/);
    await pressButton("Save");
    expect(screen.getByText("100 mg · Taken at 11:15")).toBeOnTheScreen();
  });

  test("a dose cannot be recorded at a time that has not come", async () => {
    const { services } = await openMeds([fromToday]);
    await pressButton("100 mg · 08:00");
    services.dialogs.queueAnswers("11:15");
    await pressButton(/^Time taken/);
    await pressButton("Save");
    expect(screen.getByText("That time hasn’t come yet.")).toBeOnTheScreen();
  });
});
