import type { BackupStatus } from "@/lib/contracts/dataManagement";
import type { WearableLink } from "@/lib/contracts/health";
import type { Profile } from "@/lib/contracts/profile";
import { replaceAttachmentPaths } from "@/lib/domain/backup/attachmentPaths";
import { mergeReports, mergeTrials } from "@/lib/domain/backup/mergeEntitlementRecords";

import { DEFAULT_DOCUMENTS, type Documents } from "../storage/registry";
import type { RestoreSource } from "./inspectRestoreSource";

type RestoreContext = {
  restoreId: string;
  /** For a phone that has no device ID yet. The one in the file belongs to another install. */
  newDeviceId: string;
  now: number;
  renamedPaths: ReadonlyMap<string, string>;
};

/**
 * The link stays for the same profile, without its import progress, so that the days that the file
 * lacks are read again. For another profile, linking again asks whose watch it is.
 */
export function getRetainedWearableLink(
  { profile, wearableLink }: Pick<Documents, "profile" | "wearableLink">,
  restoredProfile: Profile,
): WearableLink | null {
  if (!wearableLink || profile?.id !== restoredProfile.id) return null;
  return { linkedAt: wearableLink.linkedAt, grantedMetrics: wearableLink.grantedMetrics };
}

function buildBackupStatus(
  { exportFile, archive, snapshot }: RestoreSource,
  current: BackupStatus,
  restoreId: string,
): BackupStatus {
  const lastBackupAt = archive ? exportFile.exportedAt : current.lastBackupAt;
  return {
    restoreId,
    historyId: snapshot?.historyId ?? restoreId,
    ...(lastBackupAt !== undefined && { lastBackupAt }),
  };
}

/** The documents after a restore of `source` onto a phone that holds `current`. */
export function buildRestoredDocuments(
  source: RestoreSource,
  current: Documents,
  { restoreId, newDeviceId, now, renamedPaths }: RestoreContext,
): Documents {
  const { data } = source.exportFile;
  const attachmentOwners = replaceAttachmentPaths(data, renamedPaths);
  const deviceId = current.clinicLink?.uid ?? current.profile?.deviceId ?? newDeviceId;
  const trial = data.trial ?? { trialStart: data.profile.createdAt };
  return {
    ...current,
    ...data,
    ...attachmentOwners,
    profile: { ...data.profile, deviceId },
    trial: mergeTrials([trial, current.trial], now),
    reports: mergeReports(attachmentOwners.reports, current.reports),
    reminderSettings: {
      ...data.reminderSettings,
      // The exact alarm permission is granted on each phone.
      hasAnsweredExactAlarmOffer: current.reminderSettings.hasAnsweredExactAlarmOffer,
    },
    wearableLink: getRetainedWearableLink(current, data.profile),
    // The consent to sync covered the history that is being replaced.
    clinicLink: current.clinicLink && {
      ...current.clinicLink,
      active: false,
      isActiveChangePending: true,
    },
    syncQueue: DEFAULT_DOCUMENTS.syncQueue,
    backupStatus: buildBackupStatus(source, current.backupStatus, restoreId),
  };
}
