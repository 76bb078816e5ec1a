import { screen } from "@testing-library/react-native";

import { TODAY } from "@/test/FakeClock";
import { buildDailyPhase, buildMedication } from "@/test/medicationBuilders";
import { openMeds } from "@/test/openMeds";
import { enterText, pressButton, pressRole } from "@/test/renderApp";

async function startAdding(name: string, dose: string) {
  const app = await openMeds([]);
  await pressButton("Add a medicine");
  await enterText("Name", name);
  await enterText("Dose", dose);
  return app;
}

describe("adding a medicine", () => {
  test("a plain daily one needs only a name and a dose", async () => {
    const { listMedications } = await startAdding("Turmeric", "1,5");
    await pressButton("Save");
    expect(listMedications()).toMatchObject([
      { name: "Turmeric", phases: [buildDailyPhase({ startDate: TODAY, dose: 1.5 })] },
    ]);
    expect(screen.getByRole("button", { name: "Taken: Turmeric, 08:00" })).toBeOnTheScreen();
  });

  test("a suggestion fills the class and the usual interval, but no dose", async () => {
    await startAdding("humi", "");
    await pressButton(/^Humira/);
    expect(screen.getByRole("switch", { name: /^Biologic/ })).toBeChecked();
    expect(screen.getByLabelText("Every")).toHaveDisplayValue("2");
    expect(screen.getByLabelText("Dose")).toHaveDisplayValue("");
  });

  test("an empty form names each missing field", async () => {
    await startAdding("", "");
    await pressButton("Save");
    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
    expect(screen.getByText(/^Enter a number above 0/)).toBeOnTheScreen();
  });

  test("a taper previews its last dose and its total", async () => {
    await startAdding("Prednisone", "40");
    await pressRole("switch", /^Taper/);
    await enterText("Lower by (mg)", "5");
    expect(
      screen.getByText(/Last dose on Mar 6. These doses are 1,260 mg in all/),
    ).toBeOnTheScreen();
  });

  test("the steps of a taper can be changed one by one", async () => {
    const { listMedications } = await startAdding("Prednisone", "30");
    await pressRole("switch", /^Taper/);
    await enterText("Lower by (mg)", "10");
    await pressButton("Edit steps one by one");
    await enterText("Step 3 (mg)", "7.5");
    await pressButton("Save");
    expect(listMedications()[0]?.phases.map(({ dose }) => dose)).toEqual([30, 20, 7.5]);
  });

  test("saving a scheduled one asks for the notification permission", async () => {
    const { services } = await startAdding("Azathioprine", "100");
    services.notifications.permission = "requestable";
    await pressButton("Save");
    expect(services.notifications.promptCount).toBe(1);
  });

  test("a failed save is shown and keeps the input", async () => {
    const { services } = await startAdding("Azathioprine", "100");
    services.keyValueStore.failWrites();
    await pressButton("Save");
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Dose")).toHaveDisplayValue("100");
  });
});

describe("methotrexate", () => {
  test.each(["methotrexate tablets", "Trexall"])("typed as %j defaults to weekly", async (name) => {
    const { listMedications } = await startAdding(name, "15");
    await pressButton("Save");
    expect(listMedications()[0]?.phases).toMatchObject([
      { scheduleType: "interval", intervalDays: 7 },
    ]);
  });

  test("is not saved as daily without the confirmation", async () => {
    const { listMedications, services } = await startAdding("Methotrexate", "15");
    await pressRole("radio", "How often: Daily");
    await pressButton("Save");
    expect(services.dialogs.shownDialogs).toMatchObject([
      { title: "Methotrexate is taken once a week" },
    ]);
    expect(listMedications()).toEqual([]);
  });

  test("is saved as daily with the confirmation", async () => {
    const { listMedications, services } = await startAdding("Methotrexate", "15");
    await pressRole("radio", "How often: Daily");
    services.dialogs.queueAnswers("It’s prescribed this way");
    await pressButton("Save");
    expect(listMedications()[0]?.phases).toMatchObject([{ scheduleType: "daily" }]);
  });

  test("needs the confirmation when a daily medicine is renamed to it", async () => {
    const { listMedications } = await openMeds([buildMedication()]);
    await pressButton("Azathioprine 100 mg");
    await pressButton("Edit");
    await enterText("Name", "MTX");
    await pressButton("Save");
    expect(listMedications()[0]?.name).toBe("Azathioprine");
  });
});
