import { z } from "zod";

import { idSchema, instantSchema, relativePathSchema } from "./primitives";

export const backupStatusSchema = z.object({
  lastBackupAt: instantSchema.optional(),
  /** The restore that wrote the stored data. It shows whether an interrupted one was committed. */
  restoreId: idSchema.optional(),
  /** Shared by the recovery snapshots of one continuous history. The default is the profile id. */
  historyId: idSchema.optional(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;

/** Stored until both the local and the remote part of Delete All Data have finished. */
export const pendingDeletionSchema = z.object({
  requestedAt: instantSchema,
  /** True until the files, the emptied keys and the reminders have been removed. */
  isLocalPending: z.boolean().optional(),
  /** The clinic link, until the server has confirmed that its documents are gone. */
  link: z.object({ uid: z.string(), code: z.string() }).optional(),
  /** The credential of `link` was lost. The document then stays until its notice is dismissed. */
  isLinkOrphaned: z.boolean().optional(),
});
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

/** Written before a restore adds a file, so that the files of the losing side can be removed. */
export const restoreJournalSchema = z.object({
  restoreId: idSchema,
  /** The attachments of the records that the restore replaces. */
  previousPaths: z.array(relativePathSchema),
  addedPaths: z.array(relativePathSchema),
});
export type RestoreJournal = z.infer<typeof restoreJournalSchema>;
