import { z } from "zod";

import { instantSchema } from "./primitives";

export const EXPORT_FORMAT = "ebbline-export";
export const EXPORT_VERSION = 1;
/** The name of the JSON export inside a backup archive. */
export const EXPORT_ENTRY_NAME = "ebbline.json";

export const MEGABYTE = 1_000_000;
export const MAX_JSON_BYTE_COUNT = 100 * MEGABYTE;
/** Applies to the archive and to its extracted content. It is below the 4 GiB that needs ZIP64. */
export const MAX_ARCHIVE_BYTE_COUNT = 4000 * MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 20_000;

/** The two fields that every version has. */
export const exportIdentitySchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.unknown().optional(),
});

export const exportHeaderSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: instantSchema,
  appVersion: z.string(),
  timeZone: z.string(),
  /** The storage keys that could not be read, whose records the file therefore lacks. */
  unreadableKeys: z.array(z.string().max(100)),
});
export type ExportHeader = z.infer<typeof exportHeaderSchema>;
