import { getRetainedWearableLink } from "@/lib/data/backup/buildRestoredDocuments";
import type { RestoreSource } from "@/lib/data/backup/inspectRestoreSource";
import type { Documents } from "@/lib/data/storage/registry";
import { formatDateRange, formatFullDate } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { getEarlierDate, getLaterDate, type DateRange } from "@/lib/time/localDate";
import { toLocalDate } from "@/lib/time/zonedTime";

type RestoreModel = {
  title: string;
  /** Whose records they are. */
  subtitle: string;
  checkInRange: string | null;
  /** What the restore loses. */
  warnings: string[];
  /** What to expect afterwards. */
  notes: string[];
};

type RestoreModelInput = { source: RestoreSource; documents: Documents; timeZone: string };

function findDateRange(records: readonly { date: string }[]): DateRange | null {
  if (records.length === 0) return null;
  const dates = records.map(({ date }) => date);
  return { startDate: dates.reduce(getEarlierDate), endDate: dates.reduce(getLaterDate) };
}

function getSourceKind({ snapshot, archive }: RestoreSource): "snapshot" | "backup" | "json" {
  if (snapshot) return "snapshot";
  return archive ? "backup" : "json";
}

export function buildRestoreModel(
  { source, documents, timeZone }: RestoreModelInput,
  t: Translate,
): RestoreModel {
  const { exportFile, missingAttachmentCount, newerEntryDate } = source;
  const { profile, checkIns, healthSamples } = exportFile.data;
  const { clinicLink, wearableLink } = documents;
  const range = findDateRange(checkIns);
  const exportDate = toLocalDate(Date.parse(exportFile.exportedAt), timeZone);

  const warnings: string[] = [];
  if (newerEntryDate) {
    warnings.push(t("backup.restore.notes.newerEntries", { date: formatFullDate(newerEntryDate) }));
  }
  if (missingAttachmentCount > 0) {
    warnings.push(t("backup.restore.notes.missingAttachments", { count: missingAttachmentCount }));
  }

  const notes = [t("backup.restore.notes.reminders")];
  const hasWearable = healthSamples.length > 0 || wearableLink !== null;
  if (hasWearable && !getRetainedWearableLink(documents, profile)) {
    notes.push(t("backup.restore.notes.wearable"));
  }
  notes.push(
    clinicLink
      ? t("backup.restore.notes.clinicPaused", { clinicName: clinicLink.clinicName })
      : t("backup.restore.notes.clinicUnlinked"),
  );
  notes.push(t("backup.restore.notes.plan"));

  return {
    title: t(`backup.restore.sources.${getSourceKind(source)}`, {
      date: formatFullDate(exportDate),
    }),
    subtitle: [profile.careeName, t(`common.conditions.${profile.condition}`)]
      .filter(Boolean)
      .join(" · "),
    checkInRange: range && t("backup.restore.checkInRange", { range: formatDateRange(range) }),
    warnings,
    notes,
  };
}
