import { z } from "zod";

import { exportHeaderSchema, type ExportHeader } from "@/lib/contracts/exportFile";
import { profileSchema, type Profile } from "@/lib/contracts/profile";
import { calculateSum } from "@/lib/domain/statistics/descriptiveStatistics";

import {
  COLLECTION_NAMES,
  COLLECTIONS,
  DOCUMENT_NAMES,
  DOCUMENT_SCHEMAS,
  type CollectionName,
  type CollectionRecords,
  type DocumentName,
  type Documents,
} from "../storage/registry";

/**
 * - `restored`: exported, and a restore takes it from the file.
 * - `exportOnly`: exported, but only this phone's value counts in a restore.
 * - `deviceOnly`: never leaves this phone.
 */
type DocumentPolicy = "restored" | "exportOnly" | "deviceOnly";

const DOCUMENT_POLICIES = {
  profile: "restored",
  appearance: "restored",
  customSymptoms: "restored",
  medications: "restored",
  reminderSettings: "restored",
  tips: "restored",
  labReports: "restored",
  appointments: "restored",
  reports: "restored",
  trial: "restored",
  restroomCard: "restored",
  wearableLink: "exportOnly",
  clinicLink: "exportOnly",
  premiumGrant: "deviceOnly",
  syncQueue: "deviceOnly",
  backupStatus: "deviceOnly",
  pendingDeletion: "deviceOnly",
} as const satisfies Record<DocumentName, DocumentPolicy>;

type NameWithPolicy<Policy extends DocumentPolicy> = {
  [Name in DocumentName]: (typeof DOCUMENT_POLICIES)[Name] extends Policy ? Name : never;
}[DocumentName];

export const EXPORTED_DOCUMENT_NAMES = DOCUMENT_NAMES.filter(
  (name) => DOCUMENT_POLICIES[name] !== "deviceOnly",
);
const RESTORED_DOCUMENT_NAMES = DOCUMENT_NAMES.filter(
  (name) => DOCUMENT_POLICIES[name] === "restored",
);

type Collections = { [Name in CollectionName]: CollectionRecords[Name][] };
export type RestoredData = Pick<Documents, NameWithPolicy<"restored">> &
  Collections & { profile: Profile };
export type ExportedData = RestoredData & Pick<Documents, NameWithPolicy<"exportOnly">>;
/** The part of an export that a restore reads. */
export type ExportFile = ExportHeader & { data: RestoredData };

// The shape is built from the registry, which hides its field names from the compiler.
const restoredDataSchema = z.object({
  ...Object.fromEntries(RESTORED_DOCUMENT_NAMES.map((name) => [name, DOCUMENT_SCHEMAS[name]])),
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, COLLECTIONS[name].partitionSchema])),
  profile: profileSchema,
}) as unknown as z.ZodType<RestoredData>;

export const exportFileSchema: z.ZodType<ExportFile> = exportHeaderSchema.extend({
  data: restoredDataSchema,
});

export function countRecords(data: RestoredData): number {
  return calculateSum(
    Object.values(data).map((value) => (Array.isArray(value) ? value.length : 0)),
  );
}
