import { screen } from "@testing-library/react-native";

import type { LabReport } from "@/lib/contracts/records";
import { getDocumentKey } from "@/lib/data/storage/registry";

import { buildBiologic } from "../medicationBuilders";
import { buildLabReport } from "../recordBuilders";
import { enterText, openTab, pressButton, pressRole, renderApp, restartApp } from "../renderApp";
import { getLabReports, openNewReport, openRecords } from "./labReportSteps";

describe("results", () => {
  test("CRP of 1,4 mg/dL is stored as 14 mg/L", async () => {
    const { services } = await openNewReport();
    await pressButton("Add CRP");
    await enterText("CRP", "1,4");
    await pressRole("radio", "CRP unit: mg/dL");
    await pressButton("Save");

    const { store } = await restartApp(services);
    expect(getLabReports(store)).toMatchObject([{ values: [{ test: "crp", value: 14 }] }]);
  });

  test("`<5`, entered with the sign control, keeps its comparator", async () => {
    await openNewReport();
    await pressButton("Add CRP");
    await enterText("CRP", "5");
    await pressRole("radio", "CRP sign: <");
    await pressButton("Save");
    await pressButton(/Infusion day/);

    expect(screen.getByText("<5 mg/L")).toBeVisible();
  });

  test("a result that is impossible in its unit is not saved", async () => {
    const { store } = await openNewReport();
    await pressButton("Add Hemoglobin");
    await enterText("Hemoglobin", "124");
    await pressButton("Save");

    expect(screen.getByText(/Check the number and the unit/)).toBeVisible();
    expect(getLabReports(store)).toEqual([]);
  });

  test("removing a result keeps the ones after it", async () => {
    const { store } = await openNewReport();
    await pressButton("Add CRP");
    await pressButton("Add Ferritin");
    await enterText("Ferritin", "38");
    await pressButton("Remove CRP");
    await pressButton("Save");

    expect(getLabReports(store)[0]?.values).toEqual([{ test: "ferritin", value: 38 }]);
  });

  test("the unit of the last result is preselected", async () => {
    await openNewReport(
      buildLabReport({ values: [{ test: "crp", value: 9, enteredUnit: "mg/dL" }] }),
    );
    await pressButton("Add CRP");

    expect(screen.getByRole("radio", { name: "CRP unit: mg/dL" })).toBeChecked();
  });

  test("a drug level is named after the current biologic", async () => {
    await renderApp({ medications: [buildBiologic({ name: "Infliximab" })] });
    await openTab("Records");
    await pressButton("Add a lab report");
    await enterText("Title", "Trough");
    await pressButton("Add Drug level");
    await enterText("Drug level", "4.2");
    await pressButton("Save");

    expect(screen.getByText("Infliximab level · Jan 10")).toBeVisible();
  });

  test("each test with results has a chart", async () => {
    const buildValues = (value: number): LabReport["values"] => [
      { test: "calprotectin", value: 10 * value },
      { test: "crp", value },
    ];
    await openRecords(
      buildLabReport({ date: "2026-09-18", values: buildValues(31) }),
      buildLabReport({ date: "2026-12-18", values: buildValues(14) }),
    );
    await pressRole("radio", "CRP");

    expect(screen.getByRole("img", { name: /^CRP, 2 results\. First 31 mg\/L/ })).toBeVisible();
  });
});

describe("the list", () => {
  const IRON = buildLabReport({ title: "Iron", tags: ["blood"], notes: "Taken while fasting" });

  test("an edit replaces the report", async () => {
    const { store } = await openRecords(IRON);
    await pressButton(/Iron/);
    await pressButton("Edit");
    await enterText("Tags", "blood, anemia");
    await pressButton("Save");

    expect(getLabReports(store)).toEqual([{ ...IRON, tags: ["blood", "anemia"] }]);
  });

  test("a confirmed deletion removes the report", async () => {
    const { services } = await openRecords(IRON);
    await pressButton(/Iron/);
    services.dialogs.queueAnswers("Delete");
    await pressButton("Delete lab report");

    expect(screen.getByText("Keep lab reports in one place")).toBeVisible();
  });

  test("a cancelled deletion keeps the report", async () => {
    const { store } = await openRecords(IRON);
    await pressButton(/Iron/);
    await pressButton("Delete lab report");

    expect(getLabReports(store)).toEqual([IRON]);
  });

  test.each([
    ["a word in the notes", () => enterText(/^Title, test/, "Fasting")],
    ["a tag", () => pressRole("checkbox", "Tag: blood")],
  ])("search finds a report by %s", async (_name, applySearch) => {
    await openRecords(IRON, buildLabReport());
    await pressButton("Search lab reports");
    await applySearch();

    expect(screen.getByRole("button", { name: /Iron/ })).toBeVisible();
    expect(screen.queryByRole("button", { name: /Stool test/ })).toBeNull();
  });

  test("unreadable lab reports are not shown as an empty list", async () => {
    const { services } = await renderApp();
    services.keyValueStore.items.set(getDocumentKey("labReports"), "{");
    await restartApp(services);
    await openTab("Records");

    expect(screen.getByText(/could not open: lab reports/)).toBeVisible();
    expect(screen.queryByText("Keep lab reports in one place")).toBeNull();
  });
});
