import { deleteLabReport, saveLabReport } from "@/lib/data/records/recordThunks";
import { stageAttachments } from "@/lib/data/records/stageAttachments";
import { toStoredAttachment, type Attachment } from "@/lib/domain/attachments/attachmentRules";
import type { PickedFile } from "@/lib/ports/MediaPicker";

import { buildPickedFile } from "../FakeMediaPicker";
import { buildLabReport } from "../recordBuilders";
import { createSeededServices, startStore } from "../startStore";

const STORED_PATH = "media/stored.jpg";
const STORED_REPORT = buildLabReport({ filePaths: [STORED_PATH] });
const NEW_PHOTO: Attachment = { kind: "image", uri: "file:///cache/1.jpg", name: "1.jpg" };
const NEW_PDF: Attachment = { kind: "pdf", uri: "file:///cache/2.pdf", name: "2.pdf" };

async function startWithStoredReport() {
  const services = await createSeededServices({ labReports: [STORED_REPORT] });
  services.mediaStore.files.set(STORED_PATH, Uint8Array.of(1));
  const store = await startStore(services);
  return {
    ...services,
    store,
    getLabReports: () => store.getState().storage.documents.labReports,
    listPaths: () => [...services.mediaStore.files.keys()],
    saveAttachments: (...attachments: Attachment[]) =>
      store.dispatch(saveLabReport({ ...STORED_REPORT, attachments }, STORED_REPORT.id)),
    stageFiles(...files: PickedFile[]) {
      for (const { uri } of files) services.mediaPicker.temporaryUris.add(uri);
      return store.dispatch(
        stageAttachments(files, { acceptedKinds: ["image", "pdf"], maxCount: 2 }),
      );
    },
  };
}

describe("saving", () => {
  test("stores the kept and the new files in order", async () => {
    const app = await startWithStoredReport();
    await app.saveAttachments(toStoredAttachment(STORED_PATH), NEW_PDF);

    expect(app.getLabReports()).toEqual([{ ...STORED_REPORT, filePaths: app.listPaths() }]);
    expect(app.listPaths()).toEqual([STORED_PATH, expect.stringMatching(/\.pdf$/)]);
  });

  test("removes a file that the edit dropped", async () => {
    const app = await startWithStoredReport();
    await app.saveAttachments();

    expect(app.listPaths()).toEqual([]);
  });

  test("leaves no orphan file when the second file cannot be saved", async () => {
    const app = await startWithStoredReport();
    app.mediaStore.maxFileCount = 2;

    await expect(app.saveAttachments(NEW_PHOTO, NEW_PDF)).rejects.toThrow("No space left");
    expect(app.listPaths()).toEqual([STORED_PATH]);
    expect(app.getLabReports()).toEqual([STORED_REPORT]);
  });

  test("leaves no orphan file, and keeps the dropped one, when the record cannot be written", async () => {
    const app = await startWithStoredReport();
    app.keyValueStore.failWrites();

    await expect(app.saveAttachments(NEW_PHOTO)).rejects.toThrow("disk is full");
    expect(app.listPaths()).toEqual([STORED_PATH]);
  });

  test("succeeds with its new file when a dropped file cannot be removed", async () => {
    const app = await startWithStoredReport();
    app.mediaStore.remove = () => Promise.reject(new Error("EACCES"));
    await app.saveAttachments(NEW_PDF);

    expect(app.getLabReports()[0]?.filePaths).toEqual([expect.stringMatching(/\.pdf$/)]);
  });
});

describe("deleting", () => {
  test("removes the record and its files", async () => {
    const app = await startWithStoredReport();
    await app.store.dispatch(deleteLabReport(STORED_REPORT.id));

    expect(app.getLabReports()).toEqual([]);
    expect(app.listPaths()).toEqual([]);
  });

  test("keeps the files when the record cannot be removed", async () => {
    const app = await startWithStoredReport();
    app.keyValueStore.failWrites();

    await expect(app.store.dispatch(deleteLabReport(STORED_REPORT.id))).rejects.toThrow();
    expect(app.listPaths()).toEqual([STORED_PATH]);
  });
});

describe("staging", () => {
  test("keeps only the re-encoded copy of an image", async () => {
    const app = await startWithStoredReport();
    const { attachments } = await app.stageFiles(buildPickedFile());

    expect(attachments).toMatchObject([{ uri: "file:///cache/encoded/1.jpg" }]);
    expect([...app.mediaPicker.temporaryUris]).toEqual(["file:///cache/encoded/1.jpg"]);
  });

  test.each([
    [50_000_000, []],
    [50_000_001, [{ name: "scan.pdf", reason: "tooLarge" }]],
  ])("a file of %d bytes has the refusals %j", async (byteCount, expected) => {
    const app = await startWithStoredReport();
    const { refusals } = await app.stageFiles(buildPickedFile({ name: "scan.pdf", byteCount }));

    expect(refusals).toEqual(expected);
  });

  test.each([
    [60_000_000, "tooLarge"],
    [0, "unreadable"],
  ])("a file of unknown size whose copy has %d bytes is %s", async (byteCount, reason) => {
    const app = await startWithStoredReport();
    app.mediaPicker.stagedByteCount = byteCount;
    const { refusals } = await app.stageFiles(buildPickedFile({ name: "a.pdf", byteCount: null }));

    expect(refusals).toEqual([{ name: "a.pdf", reason }]);
    expect(app.mediaPicker.temporaryUris.size).toBe(0);
  });

  test("a damaged image does not stop the other files", async () => {
    const app = await startWithStoredReport();
    app.mediaPicker.corruptNames.add("a.jpg");
    const files = ["a.jpg", "b.jpg"].map((name) => buildPickedFile({ name }));

    expect(await app.stageFiles(...files)).toMatchObject({
      attachments: [{ name: "b.jpg" }],
      refusals: [{ name: "a.jpg", reason: "unreadable" }],
    });
  });

  test("files beyond maxCount are refused", async () => {
    const app = await startWithStoredReport();
    const files = ["a.jpg", "b.jpg", "c.jpg"].map((name) => buildPickedFile({ name }));

    expect((await app.stageFiles(...files)).refusals).toEqual([
      { name: "c.jpg", reason: "tooMany" },
    ]);
  });
});
