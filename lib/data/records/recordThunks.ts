import type { Appointment, LabReport } from "@/lib/contracts/records";
import type { Attachment } from "@/lib/domain/attachments/attachmentRules";

import type { AppThunk } from "../store";
import { commitWithAttachments } from "./commitWithAttachments";

export type LabReportDraft = Omit<LabReport, "id" | "filePaths"> & { attachments: Attachment[] };
export type AppointmentDraft = Omit<Appointment, "id" | "photoPaths"> & {
  attachments: Attachment[];
};

/** Adds `replacement`, puts it in place of the record with `id`, or removes that one if null. */
function replaceRecord<StoredRecord extends { id: string }>(
  records: readonly StoredRecord[],
  id: string,
  replacement: StoredRecord | null,
): StoredRecord[] {
  if (!replacement) return records.filter((record) => record.id !== id);
  if (!records.some((record) => record.id === id)) return [...records, replacement];
  return records.map((record) => (record.id === id ? replacement : record));
}

function writeLabReport(id: string, draft: LabReportDraft | null): AppThunk<Promise<void>> {
  return commitWithAttachments(draft?.attachments ?? [], async (transaction, filePaths) => {
    const stored = await transaction.readDocument("labReports");
    await transaction.updateDocument("labReports", () =>
      replaceRecord(stored, id, draft && { ...draft, id, filePaths }),
    );
    return stored.find((labReport) => labReport.id === id)?.filePaths ?? [];
  });
}

function writeAppointment(id: string, draft: AppointmentDraft | null): AppThunk<Promise<void>> {
  return commitWithAttachments(draft?.attachments ?? [], async (transaction, photoPaths) => {
    const stored = await transaction.readDocument("appointments");
    await transaction.updateDocument("appointments", () =>
      replaceRecord(stored, id, draft && { ...draft, id, photoPaths }),
    );
    return stored.find((appointment) => appointment.id === id)?.photoPaths ?? [];
  });
}

/** Without `id`, adds a new lab report. */
export function saveLabReport(draft: LabReportDraft, id?: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { idGenerator }) =>
    dispatch(writeLabReport(id ?? idGenerator.createId(), draft));
}

export function deleteLabReport(id: string): AppThunk<Promise<void>> {
  return writeLabReport(id, null);
}

/** Without `id`, adds a new appointment. */
export function saveAppointment(draft: AppointmentDraft, id?: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { idGenerator }) =>
    dispatch(writeAppointment(id ?? idGenerator.createId(), draft));
}

export function deleteAppointment(id: string): AppThunk<Promise<void>> {
  return writeAppointment(id, null);
}
