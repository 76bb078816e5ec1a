import { z } from "zod";

import { checkInSchema, customSymptomSchema, stoolEntrySchema } from "@/lib/contracts/checkIn";
import { clinicLinkSchema, EMPTY_SYNC_QUEUE, syncQueueSchema } from "@/lib/contracts/clinicLink";
import { backupStatusSchema, pendingDeletionSchema } from "@/lib/contracts/dataManagement";
import { premiumGrantSchema, trialSchema } from "@/lib/contracts/entitlement";
import { healthSampleSchema, wearableLinkSchema } from "@/lib/contracts/health";
import { doseEventSchema, medicationSchema } from "@/lib/contracts/medication";
import { appearanceSchema, profileSchema } from "@/lib/contracts/profile";
import { appointmentSchema, labReportSchema } from "@/lib/contracts/records";
import {
  DEFAULT_REMINDER_SETTINGS,
  reminderSettingsSchema,
} from "@/lib/contracts/reminderSettings";
import { reportSchema } from "@/lib/contracts/report";
import { restroomCardSettingsSchema } from "@/lib/contracts/restroomCard";
import { tipSchema } from "@/lib/contracts/tip";
import type { MonthKey } from "@/lib/time/localDate";

export const SCHEMA_VERSION = 1;
export const KEY_PREFIX = "ebbline/";
export const SCHEMA_VERSION_KEY = `${KEY_PREFIX}schemaVersion`;

// Validation is most of startup. The lists that grow use `z.compile`, which is several times faster.
const documentSchemas = {
  profile: profileSchema.nullable(),
  appearance: appearanceSchema,
  customSymptoms: z.array(customSymptomSchema),
  medications: z.array(medicationSchema),
  reminderSettings: reminderSettingsSchema,
  wearableLink: wearableLinkSchema.nullable(),
  tips: z.array(tipSchema),
  labReports: z.compile(z.array(labReportSchema)),
  appointments: z.compile(z.array(appointmentSchema)),
  reports: z.array(reportSchema),
  trial: trialSchema.nullable(),
  premiumGrant: premiumGrantSchema.nullable(),
  clinicLink: clinicLinkSchema.nullable(),
  syncQueue: syncQueueSchema,
  restroomCard: restroomCardSettingsSchema.nullable(),
  backupStatus: backupStatusSchema,
  pendingDeletion: pendingDeletionSchema.nullable(),
};

/** A document is a small value under one key. Startup loads all of them. */
export type DocumentName = keyof typeof documentSchemas;
export type Documents = { [Name in DocumentName]: z.infer<(typeof documentSchemas)[Name]> };
export const DOCUMENT_SCHEMAS: { [Name in DocumentName]: z.ZodType<Documents[Name]> } =
  documentSchemas;
export const DOCUMENT_NAMES = Object.keys(documentSchemas) as DocumentName[];

/** The value of each document that has not been stored yet. */
export const DEFAULT_DOCUMENTS: Documents = {
  profile: null,
  appearance: { theme: "system" },
  customSymptoms: [],
  medications: [],
  reminderSettings: DEFAULT_REMINDER_SETTINGS,
  wearableLink: null,
  tips: [],
  labReports: [],
  appointments: [],
  reports: [],
  trial: null,
  premiumGrant: null,
  clinicLink: null,
  syncQueue: EMPTY_SYNC_QUEUE,
  restroomCard: null,
  backupStatus: {},
  pendingDeletion: null,
};

/** A collection grows daily, so it has one key, called a partition, for each month of `date`. */
export type CollectionRecords = {
  checkIns: z.infer<typeof checkInSchema>;
  stoolEntries: z.infer<typeof stoolEntrySchema>;
  doseEvents: z.infer<typeof doseEventSchema>;
  healthSamples: z.infer<typeof healthSampleSchema>;
};
export type CollectionName = keyof CollectionRecords;

type CollectionDefinition<StoredRecord> = {
  partitionSchema: z.ZodType<StoredRecord[]>;
  /** Unique within the collection. It starts with the date, and a partition is sorted by it. */
  getRecordKey: (record: StoredRecord) => string;
};

export const COLLECTIONS: {
  [Name in CollectionName]: CollectionDefinition<CollectionRecords[Name]>;
} = {
  checkIns: {
    partitionSchema: z.compile(z.array(checkInSchema)),
    getRecordKey: (checkIn) => checkIn.date,
  },
  stoolEntries: {
    partitionSchema: z.compile(z.array(stoolEntrySchema)),
    getRecordKey: (entry) => `${entry.date} ${entry.loggedAt} ${entry.id}`,
  },
  doseEvents: {
    partitionSchema: z.compile(z.array(doseEventSchema)),
    getRecordKey: (event) => `${event.date} ${event.time} ${event.medicationId}`,
  },
  healthSamples: {
    partitionSchema: z.compile(z.array(healthSampleSchema)),
    getRecordKey: (sample) => `${sample.date} ${sample.metric}`,
  },
};
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function getDocumentKey(name: DocumentName): string {
  return `${KEY_PREFIX}${name}`;
}

export function getPartitionKey(name: CollectionName, month: MonthKey): string {
  return `${KEY_PREFIX}${name}/${month}`;
}
