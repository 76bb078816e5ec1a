import type { Appointment, LabReport } from "@/lib/contracts/records";
import type { Report } from "@/lib/contracts/report";

export const ATTACHMENT_DIRECTORIES = ["media", "reports"] as const;

const ATTACHMENT_PATH_PATTERN = new RegExp(
  `^(${ATTACHMENT_DIRECTORIES.join("|")})/[A-Za-z0-9][A-Za-z0-9._-]{0,199}$`,
);

/** The documents that refer to files. */
type AttachmentOwners = {
  labReports: LabReport[];
  appointments: Appointment[];
  reports: Report[];
};
export const ATTACHMENT_OWNER_NAMES = ["labReports", "appointments", "reports"] as const;

/** True for one plain file name inside an attachment directory. */
export function isAttachmentPath(path: string): boolean {
  return ATTACHMENT_PATH_PATTERN.test(path);
}

export function listAttachmentPaths(owners: AttachmentOwners): string[] {
  return [
    ...new Set([
      ...owners.labReports.flatMap(({ filePaths }) => filePaths),
      ...owners.appointments.flatMap(({ photoPaths }) => photoPaths),
      ...owners.reports.flatMap(({ filePath }) => filePath ?? []),
    ]),
  ];
}

export function replaceAttachmentPaths(
  owners: AttachmentOwners,
  replacements: ReadonlyMap<string, string>,
): AttachmentOwners {
  const replacePath = (path: string): string => replacements.get(path) ?? path;
  return {
    labReports: owners.labReports.map((labReport) => ({
      ...labReport,
      filePaths: labReport.filePaths.map(replacePath),
    })),
    appointments: owners.appointments.map((appointment) => ({
      ...appointment,
      photoPaths: appointment.photoPaths.map(replacePath),
    })),
    reports: owners.reports.map((report) => ({
      ...report,
      filePath: report.filePath && replacePath(report.filePath),
    })),
  };
}

/** `media/scan.pdf` becomes `media/scan-<suffix>.pdf`. */
export function addFileNameSuffix(path: string, suffix: string): string {
  return path.replace(/(\.[^./]*)?$/, (extension) => `-${suffix}${extension}`);
}
