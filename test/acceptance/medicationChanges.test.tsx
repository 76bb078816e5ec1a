import { fireEvent, screen } from "@testing-library/react-native";

import { TODAY } from "@/test/FakeClock";
import {
  buildBiologic,
  buildDailyPhase,
  buildDoseEvent,
  buildMedication,
} from "@/test/medicationBuilders";
import { openMeds } from "@/test/openMeds";
import { enterText, flushUpdates, pressButton } from "@/test/renderApp";

describe("editing a medicine", () => {
  test("a new name leaves the schedule as it is", async () => {
    const { listMedications } = await openMeds([buildBiologic()]);
    await pressButton("Adalimumab 40 mg");
    await pressButton("Edit");
    await enterText("Name", "Hyrimoz");
    await pressButton("Save");
    expect(listMedications()).toMatchObject([{ name: "Hyrimoz", phases: buildBiologic().phases }]);
  });

  test("a new dose applies from the next injection, and keeps its day", async () => {
    const { listMedications } = await openMeds([buildBiologic()]);
    await pressButton("Adalimumab 40 mg");
    await pressButton("Edit");
    await enterText("Dose", "80");
    await pressButton("Save");
    expect(listMedications()[0]?.phases).toMatchObject([
      { dose: 40, startDate: "2027-01-04", endDate: "2027-01-17" },
      { dose: 80, startDate: "2027-01-18", intervalDays: 14 },
    ]);
  });

  test("a mistake in a medicine that was just added is corrected in place", async () => {
    const { listMedications } = await openMeds([
      buildMedication({
        createdAt: `${TODAY}T08:00:00.000Z`,
        phases: [buildDailyPhase({ startDate: "2027-01-03", dose: 10 })],
      }),
    ]);
    await pressButton("Azathioprine 10 mg");
    await pressButton("Edit");
    await enterText("Dose", "100");
    await pressButton("Save");
    expect(listMedications()[0]?.phases).toEqual([buildDailyPhase({ startDate: "2027-01-03" })]);
  });

  test("a new time on a day that has begun says that it starts tomorrow", async () => {
    const medication = buildMedication({
      phases: [buildDailyPhase({ times: ["08:00", "20:00"] })],
    });
    const { services } = await openMeds([medication], {
      doseEvents: [buildDoseEvent(medication, TODAY)],
    });
    await pressButton("Azathioprine 100 mg");
    await pressButton("Edit");
    services.dialogs.queueAnswers("10:00");
    await pressButton("Time 1: 08:00");
    expect(screen.getByText(/the change starts on Mon, Jan 11/)).toBeOnTheScreen();
  });

  test("a finished course can be started again, and keeps its history", async () => {
    const finishedPhase = buildDailyPhase({ endDate: "2027-01-05" });
    const { listMedications } = await openMeds([buildMedication({ phases: [finishedPhase] })]);
    await pressButton(/^Finished/);
    await pressButton("Start again");
    await enterText("Dose", "50");
    await pressButton("Save");
    expect(listMedications()[0]?.phases).toEqual([
      finishedPhase,
      buildDailyPhase({ startDate: TODAY, dose: 50 }),
    ]);
  });

  test("a paused medicine has no doses until it is resumed", async () => {
    await openMeds([buildMedication()]);
    await pressButton("Azathioprine 100 mg");
    await pressButton(/^Pause/);
    await pressButton("Back");
    expect(screen.getByText("No doses are scheduled today")).toBeOnTheScreen();

    await pressButton(/^Paused/);
    await pressButton("Resume");
    await pressButton("Resume");
    await pressButton("Back");
    expect(screen.getByRole("button", { name: "Taken: Azathioprine, 08:00" })).toBeOnTheScreen();
  });
});

describe("Delete", () => {
  async function answerDelete(...answers: string[]) {
    const medication = buildMedication();
    const app = await openMeds([medication], {
      doseEvents: [buildDoseEvent(medication, "2027-01-05")],
    });
    await pressButton("Azathioprine 100 mg");
    app.services.dialogs.queueAnswers(...answers);
    await pressButton(/^Delete/);
    return app;
  }

  test("changes nothing when it is canceled", async () => {
    const { listMedications } = await answerDelete();
    expect(listMedications()).toEqual([buildMedication()]);
  });

  test("asks the same question from the swipe action", async () => {
    const { services } = await openMeds([buildMedication()]);
    fireEvent.press(screen.getByText("Delete", { includeHiddenElements: true }));
    await flushUpdates();
    expect(services.dialogs.shownDialogs).toMatchObject([{ title: "Delete Azathioprine?" }]);
  });

  test("offers Stop, which keeps the history", async () => {
    const { listMedications, listEvents } = await answerDelete("Stop");
    expect(listMedications()).toMatchObject([{ active: false }]);
    expect(listEvents()).toHaveLength(1);
  });

  test("removes the medicine with its doses once confirmed", async () => {
    const { listEvents } = await answerDelete("Delete");
    expect(screen.getByRole("heading", { name: "Add your medicines" })).toBeOnTheScreen();
    expect(listEvents()).toEqual([]);
  });
});
