import { screen, within } from "@testing-library/react-native";

import { recordDoses } from "@/lib/data/doses/doseThunks";
import { buildStepPhases } from "@/lib/domain/doses/buildStepPhases";
import { buildBiologic, buildDoseEvent, buildIntervalPhase } from "@/test/medicationBuilders";
import { openMeds } from "@/test/openMeds";
import { openTab, pressButton, pressRole, restartApp, startApp } from "@/test/renderApp";
import { createSeededServices, startStore } from "@/test/startStore";

const adalimumab = buildBiologic();
const firstInjection = buildDoseEvent(adalimumab, "2027-01-04");

const infliximab = buildBiologic({
  name: "Infliximab",
  phases: buildStepPhases(
    buildIntervalPhase({ startDate: "2027-01-11", intervalDays: 56, times: ["10:00"] }),
    [{ dose: 400, dayCount: 14 }, { dose: 400, dayCount: 28 }, { dose: 400 }],
  ),
});

describe("during the induction of infliximab", () => {
  const options = { doseEvents: [buildDoseEvent(infliximab, "2027-01-11")], date: "2027-01-18" };

  test("the card gives the regular interval, not the wait after the next dose", async () => {
    await openMeds([infliximab], options);
    expect(screen.getByText("Biologic · induction, then every 8 weeks")).toBeOnTheScreen();
  });

  test("the countdown measures the wait since the last dose", async () => {
    await openMeds([infliximab], options);
    const bar = screen.getByLabelText("In 7 days", { includeHiddenElements: true });
    expect(bar).toHaveAccessibilityValue({ now: 50 });
  });
});

describe("infliximab that was due on 04-19, on 04-26", () => {
  const doseEvents = ["2027-01-11", "2027-01-25", "2027-02-22"].map((date) =>
    buildDoseEvent(infliximab, date),
  );

  async function recordLate(answers = ["Today"]) {
    const app = await openMeds([infliximab], { doseEvents, date: "2027-04-26" });
    app.services.dialogs.queueAnswers(...answers);
    await pressButton("Taken: Infliximab, 10:00");
    return app;
  }

  test("is still listed under Today as overdue", async () => {
    await openMeds([infliximab], { doseEvents, date: "2027-04-26" });
    const row = screen.getByRole("button", { name: "Infliximab" });
    expect(within(row).getByText("7 days overdue")).toBeOnTheScreen();
  });

  test("is one taken dose and none missed once it is given", async () => {
    await recordLate();
    await pressButton(/^Adherence/);
    expect(screen.getByText("1 of 1 taken")).toBeOnTheScreen();
    expect(screen.queryByText(/\d missed/)).toBeNull();
  });

  test.each([
    ["Keep Jun 14", "Next: Mon, Jun 14"],
    ["Move to Jun 21", "Next: Mon, Jun 21"],
  ])("%j answers the question for good", async (answer, expected) => {
    const { services } = await recordLate();
    await pressButton(answer);
    await restartApp(services);
    await openTab("Meds");
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText(/days late/)).toBeNull();
  });

  test("raises no question when it was given on time and only recorded late", async () => {
    await recordLate(["An earlier day", "2027-04-19"]);
    expect(screen.getByText("Next: Mon, Jun 14")).toBeOnTheScreen();
    expect(screen.queryByText(/days late/)).toBeNull();
  });

  test("can be recorded for a day between then and today", async () => {
    await recordLate(["An earlier day", "2027-04-23"]);
    expect(screen.getByText("Infliximab was taken 4 days late")).toBeOnTheScreen();
  });

  test("raises the question on Home after it was recorded with no screen mounted", async () => {
    const services = await createSeededServices({ medications: [infliximab], doseEvents });
    services.clock.setLocalTime("2027-04-26", "11:00");
    const doses = [{ medicationId: infliximab.id, date: "2027-04-19", time: "10:00" }];
    await (await startStore(services)).dispatch(recordDoses({ doses, status: "taken" }));
    await startApp(services);
    expect(screen.getByText("Infliximab was taken 7 days late")).toBeOnTheScreen();
  });
});

test("a 12-week infusion stays overdue until the day before the next one", async () => {
  const medication = buildBiologic({ phases: [buildIntervalPhase({ intervalDays: 84 })] });
  await openMeds([medication], { date: "2027-03-28" });
  expect(screen.getAllByText("83 days overdue")).not.toHaveLength(0);
});

test("an evening injection that is recorded just past midnight raises no question", async () => {
  await openMeds([adalimumab], { date: "2027-01-05", time: "00:20" });
  await pressButton("Taken: Adalimumab, 20:00");
  expect(screen.queryByText(/late$/)).toBeNull();
});

test("a dose taken early, in the month before its date, is not due again after a restart", async () => {
  const doseEvents = [firstInjection, buildDoseEvent(adalimumab, "2027-01-18")];
  const { services } = await openMeds([adalimumab], { doseEvents, date: "2027-01-29" });
  await pressButton("Adalimumab 40 mg");
  await pressButton(/^Record the next dose/);
  await pressButton("Save");
  await restartApp(services);
  await openTab("Meds");
  expect(screen.getByText("Adalimumab was taken 3 days early")).toBeOnTheScreen();
  expect(screen.getByText("Next: Mon, Feb 15")).toBeOnTheScreen();
});

test("the next dose can be moved ahead of time", async () => {
  const { services } = await openMeds([adalimumab], { doseEvents: [firstInjection] });
  await pressButton("Adalimumab 40 mg");
  await pressButton(/^Move the next dose/);
  services.dialogs.queueAnswers("2027-01-21");
  await pressButton(/^New date/);
  await pressButton("Save");
  expect(screen.getByText("In 11 days")).toBeOnTheScreen();
  expect(screen.getByText("Mon, Feb 1")).toBeOnTheScreen();
});

test("one dose cannot be moved past the dose after it", async () => {
  const { services, listMedications } = await openMeds([adalimumab], {
    doseEvents: [firstInjection],
  });
  await pressButton("Adalimumab 40 mg");
  await pressButton(/^Move the next dose/);
  services.dialogs.queueAnswers("2027-02-01");
  await pressButton(/^New date/);
  await pressButton("Save");
  expect(screen.getByText(/^The dose after this one is on Mon, Feb 1/)).toBeOnTheScreen();
  expect(listMedications()).toEqual([adalimumab]);
});

test("an earlier dose is proposed one interval before the first known one", async () => {
  const medication = buildBiologic({
    createdAt: "2027-01-10T08:00:00.000Z",
    phases: [buildIntervalPhase({ startDate: "2027-01-18" })],
  });
  const { listEvents } = await openMeds([medication]);
  await pressButton("Adalimumab 40 mg");
  await pressButton(/^Add an earlier dose/);
  await pressButton("Save");
  expect(listEvents()).toMatchObject([{ date: "2027-01-04", status: "taken", dose: 40 }]);
});

test("the injection site of one dose is shown with the next", async () => {
  const { services } = await openMeds([adalimumab], { date: "2027-01-04", time: "20:05" });
  await pressButton("Taken: Adalimumab, 20:00");
  await pressButton("Add site");
  await pressRole("radio", "Left thigh");
  await pressButton("Save");
  services.clock.setLocalTime("2027-01-18", "19:00");
  await restartApp(services);
  await openTab("Meds");
  expect(screen.getByText("Last site: Left thigh")).toBeOnTheScreen();
});
