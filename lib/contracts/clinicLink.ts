import { z } from "zod";

import { instantSchema, localDateSchema } from "./primitives";

export const clinicLinkSchema = z.object({
  uid: z.string(),
  code: z.string(),
  clinicId: z.string(),
  clinicName: z.string(),
  active: z.boolean(),
  linkDate: localDateSchema,
  lastSyncAt: instantSchema.optional(),
});
export type ClinicLink = z.infer<typeof clinicLinkSchema>;

export const syncQueueSchema = z.object({ dates: z.array(localDateSchema) });
export type SyncQueue = z.infer<typeof syncQueueSchema>;

export const EMPTY_SYNC_QUEUE: SyncQueue = { dates: [] };
