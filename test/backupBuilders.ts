import { strFromU8, strToU8 } from "fflate";

import type { StorageSeed } from "@/dev/samples/seedStorage";
import type { Appointment, LabReport } from "@/lib/contracts/records";
import type { Report } from "@/lib/contracts/report";
import { createExport, type ExportKind } from "@/lib/data/backup/createExport";
import { inspectPickedFile } from "@/lib/data/backup/inspectRestoreSource";
import { restoreBackup } from "@/lib/data/backup/restoreBackup";
import { COLLECTION_NAMES, DOCUMENT_NAMES } from "@/lib/data/storage/registry";
import {
  listStoredMonths,
  readStoredDocument,
  readStoredPartition,
} from "@/lib/data/storage/storedValues";
import type { AppStore } from "@/lib/data/store";
import { listAttachmentPaths } from "@/lib/domain/backup/attachmentPaths";

import { buildCheckIn, buildStoolEntry } from "./checkInBuilders";
import type { FakeServices } from "./createFakeServices";
import { buildHealthSample } from "./healthBuilders";
import { buildDoseEvent, buildMedication } from "./medicationBuilders";
import { createSeededServices, startStore } from "./startStore";

export function buildLabReportWithFiles(filePaths: string[]): LabReport {
  return {
    id: "lab",
    date: "2026-12-18",
    title: "Stool test",
    tags: [],
    notes: "",
    values: [],
    filePaths,
  };
}

export function buildAppointmentWithPhotos(photoPaths: string[]): Appointment {
  return {
    id: "visit",
    date: "2027-01-19",
    time: "10:30",
    clinicianRole: "Gastroenterologist",
    notes: "",
    questions: [],
    hasReminder: true,
    photoPaths,
  };
}

export function buildCountedReport(id: string): Report {
  return {
    id,
    createdAt: "2026-12-01T10:00:00.000Z",
    rangeStart: "2026-09-01",
    rangeEnd: "2026-11-30",
    filePath: `reports/${id}.pdf`,
    countedFree: true,
  };
}

/** A phone with records in several months. The content of each attachment is its path. */
export async function createPhoneWithHistory(overrides: StorageSeed = {}) {
  const medication = buildMedication();
  const seed = {
    checkIns: [
      buildCheckIn({ date: "2026-03-04", note: "Café ☕" }),
      buildCheckIn({ date: "2027-01-09" }),
    ],
    stoolEntries: [buildStoolEntry()],
    medications: [medication],
    doseEvents: [buildDoseEvent(medication, "2027-01-09")],
    healthSamples: [buildHealthSample()],
    labReports: [buildLabReportWithFiles(["media/lab.pdf"])],
    appointments: [buildAppointmentWithPhotos(["media/visit.jpg"])],
    reports: [buildCountedReport("autumn")],
    ...overrides,
  };
  const services = await createSeededServices(seed);
  for (const path of listAttachmentPaths(seed)) services.mediaStore.files.set(path, strToU8(path));
  return services;
}

/** Every document and record in storage. */
export async function readStoredData({ keyValueStore }: FakeServices) {
  const data: Record<string, unknown> = {};
  for (const name of DOCUMENT_NAMES) data[name] = await readStoredDocument(keyValueStore, name);
  for (const name of COLLECTION_NAMES) {
    const months = await listStoredMonths(keyValueStore, name);
    const reads = months.map((month) => readStoredPartition(keyValueStore, name, month));
    data[name] = (await Promise.all(reads)).flat();
  }
  return data as Required<StorageSeed>;
}

/** The stored data and attachments, without the values that identify an install or a restore. */
export async function readHistory(services: FakeServices) {
  const {
    profile,
    backupStatus: _status,
    pendingDeletion: _deletion,
    ...data
  } = await readStoredData(services);
  return {
    ...data,
    profile: profile && { ...profile, deviceId: undefined },
    files: Object.fromEntries(services.mediaStore.files),
  };
}

export async function exportBytes(services: FakeServices, kind: ExportKind) {
  const { path } = await (await startStore(services)).dispatch(createExport(kind));
  return services.backupFiles.getBytes(path);
}

export async function exportJson(services: FakeServices) {
  return JSON.parse(strFromU8(await exportBytes(services, "json")));
}

export async function inspectBytes(services: FakeServices, bytes: Uint8Array, store?: AppStore) {
  services.backupFiles.pickedBytes = bytes;
  const pickedFile = (await services.backupFiles.pickFile())!;
  return (store ?? (await startStore(services))).dispatch(inspectPickedFile(pickedFile));
}

export async function restoreBytes(services: FakeServices, bytes: Uint8Array) {
  const store = await startStore(services);
  await store.dispatch(restoreBackup(await inspectBytes(services, bytes, store)));
  return store;
}
