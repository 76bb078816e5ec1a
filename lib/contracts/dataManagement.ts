import { z } from "zod";

import { instantSchema } from "./primitives";

export const backupStatusSchema = z.object({ lastBackupAt: instantSchema.optional() });
export type BackupStatus = z.infer<typeof backupStatusSchema>;

export const pendingDeletionSchema = z.object({ requestedAt: instantSchema });
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;
