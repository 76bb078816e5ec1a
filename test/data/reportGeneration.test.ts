import { buildDenseSample } from "@/dev/samples/sampleBuilders";
import type { StorageSeed } from "@/dev/samples/seedStorage";
import { readClock } from "@/lib/data/clock/clockSlice";
import { deleteReport } from "@/lib/data/reports/deleteReport";
import { getDocumentKey, getPartitionKey } from "@/lib/data/storage/registry";
import { UnreadableDataError } from "@/lib/data/storage/storageErrors";
import type { ReportRequest } from "@/lib/domain/report/ReportSource";
import { generateReport } from "@/lib/features/report/generateReport";

import { FakeClock, TODAY } from "../FakeClock";
import { buildMedication } from "../medicationBuilders";
import { buildCountedReport, buildReportRequest, EXPIRED_TRIAL } from "../reportBuilders";
import { createSeededServices, startStore } from "../startStore";

/** Starts in the free state unless `seed` has a trial or a grant. */
async function startPhone(seed: StorageSeed = {}, corruptKey?: string) {
  const services = await createSeededServices({ trial: EXPIRED_TRIAL, ...seed });
  if (corruptKey) services.keyValueStore.items.set(corruptKey, "{");
  const store = await startStore(services);
  return {
    services,
    store,
    createReport: (overrides: Partial<ReportRequest> = {}) =>
      store.dispatch(generateReport(buildReportRequest(overrides))),
    listReports: () => store.getState().storage.documents.reports,
    listFiles: () => [...services.mediaStore.files.keys()],
  };
}

test("a report is stored under a readable name, and is listed after a restart", async () => {
  const { services, createReport, listFiles } = await startPhone();
  await createReport();

  const filePath = "reports/Ebbline-report-2026-12-12-to-2027-01-10.pdf";
  expect(listFiles()).toEqual([filePath]);
  expect((await startStore(services)).getState().storage.documents.reports).toMatchObject([
    { filePath, rangeStart: "2026-12-12", rangeEnd: TODAY },
  ]);
});

test("two reports of one range, requested together, get a file each", async () => {
  const { createReport, listFiles } = await startPhone();
  await Promise.all([createReport(), createReport()]);

  expect(listFiles()).toHaveLength(2);
});

test.each<[string, StorageSeed, boolean]>([
  ["the free state", {}, true],
  ["the trial", { trial: { trialStart: "2027-01-06T08:00:00.000Z" } }, false],
  ["premium", { premiumGrant: { plan: "lifetime" } }, false],
])("a report made in %s has the right countedFree", async (_state, seed, countedFree) => {
  const { createReport, listReports } = await startPhone(seed);
  await createReport();

  expect(listReports()).toMatchObject([{ countedFree }]);
});

test("of two requests for the last free slot, only one is printed", async () => {
  const { services, createReport } = await startPhone({
    reports: [buildCountedReport("2026-06-01")],
  });

  expect(await Promise.all([createReport(), createReport()])).toMatchObject([
    { status: "created" },
    { status: "quotaReached" },
  ]);
  expect(services.pdfPrinter.jobs).toHaveLength(1);
});

test("a failed print uses no slot", async () => {
  const { services, createReport, listReports } = await startPhone();
  services.pdfPrinter.renderPdf = () => Promise.reject(new Error("PdfWriteException"));

  await expect(createReport()).rejects.toThrow("PdfWriteException");
  expect(listReports()).toEqual([]);
});

test("a report that cannot be recorded leaves no file", async () => {
  const { services, createReport, listFiles } = await startPhone();
  services.keyValueStore.failWrites();

  await expect(createReport()).rejects.toThrow("SQLITE_FULL");
  expect(listFiles()).toEqual([]);
});

test("deleting a free report removes its file and refunds nothing", async () => {
  const { store, createReport, listFiles } = await startPhone({
    reports: [buildCountedReport("2026-06-01")],
  });
  const result = await createReport();
  if (result.status === "created") await store.dispatch(deleteReport(result.report));

  expect(listFiles()).toEqual([]);
  expect(await createReport()).toEqual({ status: "quotaReached" });
});

test.each([
  ["US", { width: 612, height: 792 }],
  ["DE", { width: 595, height: 842 }],
])("region %s prints on %j", async (regionCode, paperSize) => {
  const { services, createReport } = await startPhone();
  services.deviceInfo.getLocale = () => ({ languageTag: "en", regionCode, uses24HourClock: true });
  await createReport();

  expect(services.pdfPrinter.jobs).toMatchObject([{ paperSize }]);
});

test("a range of over five years is refused", async () => {
  const { createReport } = await startPhone();
  const range = { startDate: "2016-01-01", endDate: TODAY };

  await expect(createReport({ range })).rejects.toThrow("problem=tooLong");
});

test.each([
  getPartitionKey("checkIns", "2026-12"),
  getPartitionKey("stoolEntries", "2026-12"),
  getPartitionKey("doseEvents", "2026-03"),
  getPartitionKey("healthSamples", "2027-01"),
  getDocumentKey("medications"),
  getDocumentKey("labReports"),
  getDocumentKey("reports"),
])("an unreadable %s gives an error and no report", async (key) => {
  const { createReport, listFiles } = await startPhone({ medications: [buildMedication()] }, key);

  await expect(createReport()).rejects.toThrow(UnreadableDataError);
  expect(listFiles()).toEqual([]);
});

test("unreadable watch data does not stop a report without that section", async () => {
  const { createReport } = await startPhone({}, getPartitionKey("healthSamples", "2027-01"));

  expect(await createReport({ sections: ["dailyLog"] })).toMatchObject({ status: "created" });
});

test("a report reads the same keys from three years of history as from two", async () => {
  async function listReadKeys(dayCount: number) {
    const { services, createReport } = await startPhone(
      buildDenseSample(readClock(new FakeClock()), dayCount),
    );
    const getItem = jest.spyOn(services.keyValueStore, "getItem");
    await createReport();
    return getItem.mock.calls.map(([key]) => key);
  }

  expect(await listReadKeys(3 * 365)).toEqual(await listReadKeys(2 * 365));
});
