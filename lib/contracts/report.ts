import { z } from "zod";

import { idSchema, instantSchema, localDateSchema, relativePathSchema } from "./primitives";

export const reportSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  rangeStart: localDateSchema,
  rangeEnd: localDateSchema,
  /** Null once the PDF is deleted. A counted report stays, because deleting refunds nothing. */
  filePath: relativePathSchema.nullable(),
  countedFree: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;

/** A report whose PDF has not been deleted. */
export type StoredReport = Report & { filePath: string };

/** In points, 72 to the inch. */
export type PaperSize = { width: number; height: number };
