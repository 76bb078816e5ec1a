import type { Browser } from "playwright-core";

import { launchBrowser } from "@/scripts/preview/launchBrowser";
import { PreviewDriver } from "@/scripts/preview/PreviewDriver";
import { startPreviewServer, type PreviewServer } from "@/scripts/preview/startPreviewServer";

import { extractPageTexts, printPdf } from "./printPdf";

// The first page load also bundles the app.
jest.setTimeout(600_000);

let server: PreviewServer;
let browser: Browser;

beforeAll(async () => {
  server = await startPreviewServer();
  browser = await launchBrowser();
});

afterAll(async () => {
  await browser?.close();
  server?.stop();
});

async function completeOnboarding(): Promise<PreviewDriver> {
  const app = await PreviewDriver.open(browser, server.url);
  await app.pressRole("radio", /Crohn’s disease/);
  await app.pressButton("Continue");
  await app.pressButton("Get started");
  await app.pressButton("Skip");
  return app;
}

async function advanceDays(app: PreviewDriver, dayCount: number): Promise<void> {
  for (let day = 0; day < dayCount; day += 1) await app.pressDevControl("button", "+1 day");
}

async function saveCheckIn(app: PreviewDriver, pain: string, liquidStools: number, note = "") {
  await app.openTab("Home");
  await app.pressButton("Check in");
  await app.pressRole("radio", `Belly pain: ${pain}`);
  for (let count = 0; count < liquidStools; count += 1) {
    await app.pressButton("Increase: Of those, liquid");
  }
  await app.enterText("Note", note);
  await app.pressButton("Save");
  await app.waitForText(/Check-in saved/);
}

/** Prints the report that the app has opened, closes it, and returns the text of its pages. */
async function readOpenedReport(app: PreviewDriver): Promise<string[]> {
  const html = await app.page.getByTitle("Report", { exact: true }).getAttribute("srcdoc");
  await app.pressButton("Close the PDF");
  return extractPageTexts(await printPdf(browser, html ?? ""));
}

test("from onboarding through check-ins and a reload to a PDF with the entered scores", async () => {
  const app = await completeOnboarding();
  await saveCheckIn(app, "Moderate", 6, "pain <3 & tired");
  await advanceDays(app, 3);
  await saveCheckIn(app, "Mild", 5);

  await app.page.reload();
  await app.openTab("Records");
  await app.pressButton("Create a report");
  await app.pressRole("radio", "Custom");
  await app.pressButton(/^From/);
  await app.pickValue("2027-01-10");
  await app.pressButton("Create PDF");
  await app.pressButton("Open PDF");
  const [summary, ...details] = await readOpenedReport(app);

  expect(summary).toContain("mean 7.0 over 2 of 4 days");
  expect(details.join("")).toMatch(/Wed Jan 13 6 mild[^]*Sun Jan 10 8 moderate/);
  expect(details.join("")).toContain("pain <3 & tired");
  expect(app.errors).toEqual([]);
});

test("acceptance 7: four reports made on day 5 of the trial all open as PDFs after a reload", async () => {
  const app = await completeOnboarding();
  await saveCheckIn(app, "Mild", 2);
  await advanceDays(app, 4);
  await app.openTab("Records");
  await app.pressButton("Create a report");
  for (const preset of ["7 days", "30 days", "90 days", "12 months"]) {
    await app.pressRole("radio", preset);
    await app.pressButton("Create PDF");
    await app.pressButton("Create another report");
  }

  await app.page.reload();
  await app.openTab("Records");
  await app.pressRole("radio", /Reports$/);
  const firstDays = { 7: "Jan 8", 30: "Dec 16, 2026", 90: "Oct 17, 2026", 365: "Jan 15, 2026" };
  for (const [dayCount, firstDay] of Object.entries(firstDays)) {
    await app.pressButton(new RegExp(`^${firstDay} – Jan 14, 2027`));
    const [summary] = await readOpenedReport(app);
    expect(summary).toContain(`mean 3.0 over 1 of ${dayCount} days`);
  }
  expect(app.errors).toEqual([]);
});
