import { screen } from "@testing-library/react-native";

import { buildPickedFile } from "../FakeMediaPicker";
import { buildLabReport } from "../recordBuilders";
import { pressButton } from "../renderApp";
import { getLabReports, openNewReport, openRecords } from "./labReportSteps";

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
