import { screen } from "@testing-library/react-native";

import { buildDoseEvent, buildIntervalPhase, buildMedication } from "@/test/medicationBuilders";
import { openMeds } from "@/test/openMeds";
import { enterText, openTab, pressButton, pressRole } from "@/test/renderApp";

// Fridays at 20:00. Today is Sunday 01-10, and the next dose is on 01-15.
const phase = buildIntervalPhase({ startDate: "2027-01-08", intervalDays: 7, dose: 15 });
const methotrexate = buildMedication({ name: "Methotrexate", phases: [phase] });
const doseEvents = [buildDoseEvent(methotrexate, "2027-01-08")];
const ended = { ...methotrexate, phases: [{ ...phase, endDate: "2027-01-09" }] };
const paused = { ...ended, pausedPhases: [{ ...phase, startDate: "2027-01-15" }] };
const stopped = { ...ended, active: false };

function buildGapDialog(dates: string) {
  return { message: expect.stringContaining(`This puts doses on ${dates}`) };
}

describe("moving the next dose", () => {
  async function openMove(newDate: string) {
    const app = await openMeds([methotrexate], { doseEvents });
    await pressButton("Methotrexate 15 mg");
    await pressButton(/^Move the next dose/);
    app.services.dialogs.queueAnswers(newDate);
    await pressButton(/^New date/);
    return app;
  }

  test.each([
    ["2027-01-11", "Fri, Jan 8 and Mon, Jan 11, 3 days apart"],
    ["2027-01-21", "Thu, Jan 21 and Fri, Jan 22, 1 day apart"],
  ])("to %s is not saved without the confirmation", async (newDate, expected) => {
    const { services, listMedications } = await openMove(newDate);
    await pressButton("Save");
    expect(services.dialogs.shownDialogs).toMatchObject([buildGapDialog(expected)]);
    expect(listMedications()).toEqual([methotrexate]);
  });

  test("is saved with the confirmation", async () => {
    const { services } = await openMove("2027-01-21");
    services.dialogs.queueAnswers("It’s prescribed this way");
    await pressButton("Save");
    expect(screen.getByText("In 11 days")).toBeOnTheScreen();
  });

  test("needs no confirmation when the later doses move with it", async () => {
    await openMove("2027-01-21");
    await pressRole("radio", /^This and later doses/);
    await pressButton("Save");
    expect(screen.getByText("In 11 days")).toBeOnTheScreen();
  });
});

describe("a dose two days after the last one needs the confirmation", () => {
  const expected = [buildGapDialog("Fri, Jan 8 and Sun, Jan 10")];

  test("when resuming", async () => {
    const { services } = await openMeds([paused], { doseEvents });
    await pressButton(/^Paused/);
    await pressButton("Resume");
    services.dialogs.queueAnswers("2027-01-10");
    await pressButton(/^First dose after the pause/);
    await pressButton("Resume");
    expect(services.dialogs.shownDialogs).toMatchObject(expected);
  });

  test("when starting again", async () => {
    const { services } = await openMeds([stopped], { doseEvents });
    await pressButton(/^Stopped/);
    await pressButton("Start again");
    await enterText("Dose", "15");
    await pressButton("Save");
    expect(services.dialogs.shownDialogs).toMatchObject(expected);
  });

  test("when adding it under another name", async () => {
    const { services } = await openMeds([stopped], { doseEvents });
    await pressButton("Add a medicine");
    await enterText("Name", "Metoject");
    await enterText("Dose", "15");
    await pressButton("Save");
    expect(services.dialogs.shownDialogs).toMatchObject(expected);
  });
});

test("a new amount on the same weekday needs no confirmation", async () => {
  const { services } = await openMeds([methotrexate], { doseEvents });
  await pressButton("Methotrexate 15 mg");
  await pressButton("Edit");
  await enterText("Dose", "20");
  await pressButton("Save");
  expect(services.dialogs.shownDialogs).toEqual([]);
});

test.each(["Home", "Meds"])("an overdue dose on %s points to the care team", async (tabName) => {
  await openMeds([methotrexate], { date: "2027-01-13" });
  await openTab(tabName);
  expect(screen.getByText(/Ask the care team before it is taken late/)).toBeOnTheScreen();
});

test("the question after a late dose says how soon the next one would follow", async () => {
  const { services } = await openMeds([methotrexate], { date: "2027-01-13" });
  services.dialogs.queueAnswers("Today");
  await pressButton("Taken: Methotrexate, 20:00");
  expect(screen.getByText(/Jan 15 is only 2 days after that dose/)).toBeOnTheScreen();
});
