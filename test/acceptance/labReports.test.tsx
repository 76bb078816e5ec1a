import { screen } from "@testing-library/react-native";

import type { LabReport } from "@/lib/contracts/records";
import { getDocumentKey } from "@/lib/data/storage/registry";
import type { AppStore } from "@/lib/data/store";

import { buildPickedFile } from "../FakeMediaPicker";
import { buildLabReport } from "../recordBuilders";
import { enterText, openTab, pressButton, pressRole, renderApp, restartApp } from "../renderApp";

const getLabReports = (store: AppStore) => store.getState().storage.documents.labReports;

async function openRecords(...labReports: LabReport[]) {
  const app = await renderApp({ labReports });
  await openTab("Records");
  return app;
}

async function openNewReport(...labReports: LabReport[]) {
  const app = await openRecords(...labReports);
  await pressButton("Add a lab report");
  await enterText("Title", "Infusion day");
  return app;
}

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

describe("attachments", () => {
  test("the camera takes several pages in a row", async () => {
    const { services } = await openNewReport();
    await pressButton("Camera");
    await pressButton("Take photo");
    await pressButton("Take photo");
    await pressButton("Done");
    await pressButton("Save");

    expect(screen.getByText("Jan 10 · 2 photos")).toBeVisible();
    expect(services.mediaStore.files.size).toBe(2);
  });

  test("a denied camera offers the file picker", async () => {
    const { services } = await openNewReport();
    services.mediaPicker.isCameraPermitted = false;
    services.mediaPicker.queueFiles(buildPickedFile());
    services.dialogs.queueAnswers("Choose a file");
    await pressButton("Camera");

    expect(screen.getByRole("button", { name: "Photo 1" })).toBeVisible();
  });

  test("a camera that cannot start offers the file picker", async () => {
    const { services } = await openNewReport();
    services.mediaPicker.isCameraWorking = false;
    await pressButton("Camera");

    expect(services.dialogs.shownDialogs).toMatchObject([
      { title: "The camera could not start", actions: [{ label: "Choose a file" }] },
    ]);
  });

  test.each([
    [{ name: "MRI.pdf", byteCount: 51_000_000 }, "MRI.pdf is larger than 50 MB."],
    [{ name: "Letter.docx", mimeType: "application/msword" }, /Letter\.docx is not a PDF or a/],
  ])("the file %j is refused with the reason", async (file, expectedText) => {
    const { services } = await openNewReport();
    services.mediaPicker.queueFiles(buildPickedFile(file));
    await pressButton("Files");

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  async function failToSaveTwoPhotos() {
    const app = await openNewReport();
    app.services.mediaPicker.queueFiles(buildPickedFile(), buildPickedFile({ name: "2.jpg" }));
    await pressButton("Gallery");
    app.services.mediaStore.maxFileCount = 1;
    await pressButton("Save");
    return app;
  }

  test("a failed save shows an error, keeps the entry as typed and leaves no file", async () => {
    const { services, store } = await failToSaveTwoPhotos();

    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Infusion day");
    expect(getLabReports(store)).toEqual([]);
    expect(services.mediaStore.files.size).toBe(0);
  });

  test("a retry after a failed save stores each photo once", async () => {
    const { services, store } = await failToSaveTwoPhotos();
    services.mediaStore.maxFileCount = Infinity;
    await pressButton("Save");

    expect(getLabReports(store)).toMatchObject([
      { filePaths: [...services.mediaStore.files.keys()] },
    ]);
    expect(services.mediaStore.files.size).toBe(2);
  });

  test("discarding a form that holds only a photo asks first, then deletes the photo", async () => {
    const { services } = await openRecords();
    await pressButton("Add a lab report");
    services.mediaPicker.queueFiles(buildPickedFile());
    await pressButton("Gallery");
    services.dialogs.queueAnswers("Discard");
    await pressButton("Back");

    expect(services.dialogs.shownDialogs).toHaveLength(1);
    expect(services.mediaPicker.temporaryUris.size).toBe(0);
  });

  test("a saved PDF opens in another app", async () => {
    const { services } = await openRecords(buildLabReport({ filePaths: ["media/a.pdf"] }));
    services.mediaStore.files.set("media/a.pdf", Uint8Array.of(1));
    await pressButton(/Stool test/);
    await pressButton("PDF 1");

    expect(services.fileSharing.openedFiles).toMatchObject([{ path: "media/a.pdf" }]);
  });

  test("the viewer moves to the next photo", async () => {
    const filePaths = ["media/a.jpg", "media/b.jpg"];
    const { services } = await openRecords(buildLabReport({ filePaths }));
    for (const path of filePaths) services.mediaStore.files.set(path, Uint8Array.of(1));
    await pressButton(/Stool test/);
    await pressButton("Photo 1");
    await pressButton("Next photo");

    expect(screen.getByRole("img", { name: "Photo 2 of 2" })).toHaveProp("source", {
      uri: "file:///documents/media/b.jpg",
    });
  });

  test("a file that is not on the phone is marked as missing", async () => {
    await openRecords(buildLabReport({ filePaths: ["media/a.jpg"] }));
    await pressButton(/Stool test/);

    expect(screen.getByRole("button", { name: "Photo 1, File missing" })).toBeVisible();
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
