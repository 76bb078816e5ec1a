import { screen } from "@testing-library/react-native";

import type { StorageSeed } from "@/dev/samples/seedStorage";

import { buildProfile } from "../checkInBuilders";
import { buildPickedFile } from "../FakeMediaPicker";
import { buildAppointment } from "../recordBuilders";
import { enterText, openTab, pressButton, renderApp } from "../renderApp";

const LAST_VISIT = buildAppointment({ date: "2026-10-20" });

async function openRecords(seed: StorageSeed = {}) {
  const app = await renderApp(seed);
  await openTab("Records");
  return app;
}

async function openNewAppointment(date: string) {
  const app = await openRecords();
  await pressButton(/Add your next appointment/);
  await pressButton("IBD nurse");
  app.services.dialogs.queueAnswers(date, "14:15");
  await pressButton(/^Date/);
  await pressButton(/^Time/);
  return app;
}

test("the next appointment leads the tab, with a report since the last visit", async () => {
  await openRecords({
    appointments: [buildAppointment({ date: "2027-04-01" }), LAST_VISIT, buildAppointment()],
    trial: { trialStart: "2026-01-01T00:00:00.000Z" },
  });

  expect(screen.getByText("Gastroenterologist in 9 days")).toBeVisible();
  expect(screen.getByText("Since your last visit · 2 free reports left")).toBeVisible();
});

test("a caregiver reads about the other person's visit", async () => {
  await openRecords({ profile: buildProfile({ role: "caregiver" }), appointments: [LAST_VISIT] });

  expect(screen.getByText(/^Since their last visit/)).toBeVisible();
});

test("a report is offered without any appointment", async () => {
  await openRecords();

  expect(screen.getByRole("button", { name: "Create a report" })).toBeVisible();
});

test("an appointment is stored with its questions, notes and photos", async () => {
  const { services, store } = await openNewAppointment("2027-01-19");
  await pressButton("Add a question");
  await enterText("Question 1", " Is the dose wearing off? ");
  await pressButton("Add a question");
  await enterText("Notes", "Bring the stool sample");
  services.mediaPicker.queueFiles(buildPickedFile());
  await pressButton("Gallery");
  await pressButton("Save");

  expect(store.getState().storage.documents.appointments).toEqual([
    {
      id: expect.any(String),
      clinicianRole: "IBD nurse",
      date: "2027-01-19",
      time: "14:15",
      questions: ["Is the dose wearing off?"],
      notes: "Bring the stool sample",
      photoPaths: [expect.stringMatching(/^media\/.+\.jpg$/)],
      hasReminder: true,
    },
  ]);
});

test.each([
  ["2027-01-19", 1],
  ["2026-10-20", 0],
])("saving an appointment on %s prompts for notifications %d time(s)", async (date, expected) => {
  const { services } = await openNewAppointment(date);
  services.notifications.permission = "requestable";
  await pressButton("Save");

  expect(services.notifications.promptCount).toBe(expected);
});

test("an appointment whose reminder is blocked says so", async () => {
  const { services } = await openRecords({
    appointments: [buildAppointment({ hasReminder: true })],
  });
  services.notifications.permission = "blocked";
  await pressButton(/Gastroenterologist in 9 days/);

  expect(screen.getByText("Reminders are off")).toBeVisible();
});

test("an appointment refuses a PDF", async () => {
  const { services } = await openNewAppointment("2027-01-19");
  services.mediaPicker.queueFiles(buildPickedFile({ name: "Letter.pdf" }));
  await pressButton("Files");

  expect(screen.getByText(/Letter\.pdf is not a supported photo/)).toBeVisible();
});

test("notes over the limit are rejected, not cut", async () => {
  await openNewAppointment("2027-01-19");
  await enterText("Notes", "a".repeat(4001));
  await pressButton("Save");

  expect(screen.getByText("Shorten this to 4,000 characters or fewer.")).toBeVisible();
});

test("deleting an appointment removes its photos", async () => {
  const appointments = [buildAppointment({ photoPaths: ["media/a.jpg"] })];
  const { services } = await openRecords({ appointments });
  services.mediaStore.files.set("media/a.jpg", Uint8Array.of(1));
  await pressButton(/Gastroenterologist in 9 days/);
  services.dialogs.queueAnswers("Delete");
  await pressButton("Delete appointment");

  expect(screen.getByText("Add your next appointment")).toBeVisible();
  expect(services.mediaStore.files.size).toBe(0);
});
