import { act, fireEvent, screen } from "@testing-library/react-native";

import type { StorageSeed } from "@/dev/samples/seedStorage";
import { getDocumentKey, getPartitionKey } from "@/lib/data/storage/registry";

import { buildCheckIn } from "../checkInBuilders";
import type { FakeServices } from "../createFakeServices";
import { buildAppointment } from "../recordBuilders";
import { flushUpdates, openTab, pressButton, pressRole, renderApp, startApp } from "../renderApp";
import { buildCountedReport, EXPIRED_TRIAL } from "../reportBuilders";
import { createSeededServices } from "../startStore";

async function openBuilder(seed: StorageSeed = {}) {
  const app = await renderApp(seed);
  await openTab("Records");
  await pressButton("Create a report");
  return app;
}

async function openPastReportActions() {
  const app = await renderApp({
    trial: EXPIRED_TRIAL,
    reports: [
      buildCountedReport("2026-03-02"),
      { ...buildCountedReport("2026-06-01"), filePath: null },
    ],
  });
  await openTab("Records");
  await pressRole("radio", /Reports$/);
  await pressButton(/^Share or delete/);
  return app;
}

/** Holds the next print until the returned function is called. */
function delayPrint({ pdfPrinter }: FakeServices) {
  let resolvePrint: (pdf: Uint8Array) => void = () => undefined;
  pdfPrinter.renderPdf = () => new Promise((resolve) => (resolvePrint = resolve));
  return async () => {
    act(() => resolvePrint(Uint8Array.of(1)));
    await flushUpdates();
  };
}

test("acceptance 6: with two free reports in the last year, the paywall opens with the refill date", async () => {
  const { services } = await openBuilder({
    trial: EXPIRED_TRIAL,
    reports: [buildCountedReport("2026-03-02"), buildCountedReport("2026-09-15")],
  });
  await pressButton("Create PDF");

  expect(await screen.findByText(/Your next free report arrives on Mar 2, 2027/)).toBeVisible();
  expect(services.pdfPrinter.jobs).toEqual([]);
});

test("acceptance 7: on day 5 of the trial, four reports succeed and each one opens", async () => {
  const { services } = await openBuilder({ trial: { trialStart: "2027-01-06T08:00:00.000Z" } });
  for (let count = 0; count < 4; count += 1) {
    await pressButton("Create PDF");
    await pressButton("Open PDF");
    await pressButton("Create another report");
  }

  const storedPaths = [...services.mediaStore.files.keys()];
  expect(storedPaths).toHaveLength(4);
  expect(services.fileSharing.openedFiles.map(({ path }) => path)).toEqual(storedPaths);
});

describe("a report that is started from a later appointment", () => {
  async function createReport() {
    const clinicianRole = "Dietitian";
    const { services } = await renderApp({
      appointments: [
        buildAppointment({ date: "2026-10-20" }),
        buildAppointment({ date: "2027-01-04", clinicianRole }),
        buildAppointment({ date: "2027-01-12", clinicianRole, questions: ["Less fiber?"] }),
        buildAppointment({ date: "2027-01-19", questions: ["A higher dose?"] }),
      ],
    });
    await openTab("Records");
    await pressRole("radio", /Appointments$/);
    await pressButton(/Tue, Jan 19/);
    await pressButton("Create a report");
    await pressButton("Create PDF");
    return services.pdfPrinter.jobs[0]?.html;
  }

  test("prints the questions of that appointment alone", async () => {
    const html = await createReport();

    expect(html).toContain("A higher dose?");
    expect(html).not.toContain("Less fiber?");
  });

  test("starts at the last visit to that clinician", async () => {
    expect(await createReport()).toContain("Oct 20, 2026 – Jan 10, 2027");
  });
});

test("unreadable past reports give no count of free reports", async () => {
  const services = await createSeededServices({ trial: EXPIRED_TRIAL });
  services.keyValueStore.items.set(getDocumentKey("reports"), "{");
  await startApp(services);
  await openTab("Records");
  await pressButton("Create a report");

  expect(screen.queryByText(/free reports left/)).toBeNull();
});

test("a double tap on Create PDF uses one free report", async () => {
  await openBuilder({ trial: EXPIRED_TRIAL });
  const button = screen.getByRole("button", { name: "Create PDF" });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await pressButton("Create another report");

  expect(screen.getByText("1 free report left")).toBeVisible();
});

test("a failed generation says so and leaves both free reports", async () => {
  const { services } = await openBuilder({ trial: EXPIRED_TRIAL });
  services.pdfPrinter.renderPdf = () => Promise.reject(new Error("PdfWriteException"));
  await pressButton("Create PDF");

  expect(screen.getByText(/The PDF could not be created/)).toBeVisible();
  expect(screen.getByText("2 free reports left")).toBeVisible();
});

test("progress shows while the PDF is printed", async () => {
  const { services } = await openBuilder();
  const finishPrint = delayPrint(services);
  await pressButton("Create PDF");
  expect(screen.getByRole("progressbar", { name: "Laying out the pages…" })).toBeVisible();

  await finishPrint();
  expect(screen.getByText("Your report is ready")).toBeVisible();
});

test("a report that finishes after the user has left is announced", async () => {
  const { services } = await openBuilder();
  const finishPrint = delayPrint(services);
  await pressButton("Create PDF");
  await pressButton("Back");
  await finishPrint();

  expect(screen.getByText(/It is under Reports, in Records/)).toBeVisible();
});

test("the period starts at the last visit", async () => {
  await openBuilder({ appointments: [buildAppointment({ date: "2026-10-20" })] });

  expect(screen.getByRole("heading", { name: "Oct 20, 2026 – Jan 10, 2027" })).toBeVisible();
});

test("the summary follows the chosen period", async () => {
  const checkIns = [
    buildCheckIn({ date: "2026-11-01", liquidStools: 9 }),
    buildCheckIn({ liquidStools: 4 }),
  ];
  await openBuilder({ checkIns });
  await pressRole("radio", "7 days");

  expect(screen.getByText("HBI mean 4.0 over 1 of 7 days")).toBeVisible();
});

test("a period without entries is pointed out before a report is spent on it", async () => {
  await openBuilder();

  expect(screen.getByText("Nothing was logged in this period")).toBeVisible();
});

test("a custom period that ends before it starts is explained and cannot be used", async () => {
  const { services } = await openBuilder();
  await pressRole("radio", "Custom");
  services.dialogs.queueAnswers("2026-09-01");
  await pressButton(/^To/);

  expect(screen.getByText("The first day must be on or before the last day.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Create PDF" })).toBeDisabled();
});

test("notes that are switched off are not printed", async () => {
  const { services } = await openBuilder({ checkIns: [buildCheckIn({ note: "Private" })] });
  await pressRole("switch", /Check-in notes/);
  await pressButton("Create PDF");

  expect(services.pdfPrinter.jobs).toMatchObject([
    { html: expect.not.stringContaining("Private") },
  ]);
});

test("an unreadable month is named as the cause of a failure", async () => {
  const services = await createSeededServices();
  services.keyValueStore.items.set(getPartitionKey("checkIns", "2026-11"), "{");
  await startApp(services);
  await openTab("Records");
  await pressButton("Create a report");
  await pressButton("Create PDF");

  expect(screen.getByText(/entries that this report needs can’t be read/)).toBeVisible();
});

test("Email attaches the PDF under a subject with its period", async () => {
  const { services } = await openBuilder();
  await pressButton("Create PDF");
  await pressButton(/^Email/);

  expect(services.fileSharing.emailedFiles).toMatchObject([
    { mimeType: "application/pdf", subject: "Symptom report, Oct 13, 2026 – Jan 10, 2027" },
  ]);
});

test("a phone without a PDF viewer is told what else it can do", async () => {
  const { services } = await openBuilder();
  services.fileSharing.openResult = "noViewer";
  await pressButton("Create PDF");
  await pressButton("Open PDF");

  expect(screen.getByText(/You can still share or email the report/)).toBeVisible();
});

test("a past report can be shared again when no free report is left", async () => {
  const { services } = await openPastReportActions();
  await pressButton(/Send it with another app/);

  expect(services.fileSharing.sharedFiles).toMatchObject([{ path: "reports/2026-03-02.pdf" }]);
});

test("a past report is deleted after a confirmation", async () => {
  const { services } = await openPastReportActions();
  services.dialogs.queueAnswers("Delete");
  await pressButton("Delete report");

  expect(screen.getByText("No reports yet")).toBeVisible();
});

test("a cancelled deletion keeps the report", async () => {
  await openPastReportActions();
  await pressButton("Delete report");

  expect(screen.getByRole("button", { name: /^Share or delete/ })).toBeVisible();
});
