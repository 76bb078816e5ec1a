import { z } from "zod";

import { remoteLinkSchema } from "./clinicApi";
import { medicationSchema } from "./medication";
import { instantSchema, localDateSchema } from "./primitives";

export const clinicLinkSchema = remoteLinkSchema.extend({
  /** The sync toggle. It takes effect on the phone at once, also offline. */
  active: z.boolean(),
  /** True until the server is known to hold the same `active`. */
  isActiveChangePending: z.boolean().optional(),
  /** `unlinking` waits for the server's answer. `lost` was ended by the server. */
  endState: z.enum(["unlinking", "lost"]).optional(),
  /** No earlier day is ever sent. */
  linkDate: localDateSchema,
  lastSyncAt: instantSchema.optional(),
});
export type ClinicLink = z.infer<typeof clinicLinkSchema>;

/** What adherence depends on, besides the dose events. */
const scheduleSnapshotSchema = z.object({
  medications: z.array(medicationSchema),
  now: z.number(),
  timeZone: z.string(),
});
export type ScheduleSnapshot = z.infer<typeof scheduleSnapshotSchema>;

export const syncQueueSchema = z.object({
  dates: z.array(localDateSchema),
  /** Moved out of `dates` for an upload, so that an edit during the upload queues its day again. */
  uploadingDates: z.array(localDateSchema).optional(),
  /** The schedules that the queue accounts for. Without it, every day of the link is queued. */
  scheduleSnapshot: scheduleSnapshotSchema.optional(),
  retry: z.object({ failureCount: z.int().min(1), nextAttemptAt: instantSchema }).optional(),
});
export type SyncQueue = z.infer<typeof syncQueueSchema>;

export const EMPTY_SYNC_QUEUE: SyncQueue = { dates: [] };
