import { z } from "zod";

import { scoreTypeSchema } from "./checkIn";
import { healthMetricSchema } from "./health";
import { idSchema, instantSchema, localDateSchema } from "./primitives";

const groupSummarySchema = z.object({ mean: z.number(), dayCount: z.int().min(1) });

/** The numbers that a tip states. They are stored, so that its text is the same all day. */
const tipFindingSchema = z.object({
  /** The custom symptom or the medication that the tip is about. */
  subjectId: idSchema.optional(),
  /** The watch metric that the tip was computed from. */
  metric: healthMetricSchema.optional(),
  scoreType: scoreTypeSchema,
  /** The value that separates the two groups of days, in the unit of the rule. */
  threshold: z.number().optional(),
  exposed: groupSummarySchema,
  control: groupSummarySchema,
});
export type TipFinding = z.infer<typeof tipFindingSchema>;

export const tipSchema = z.object({
  /** `ruleKey`, followed by `:subjectId` when the rule has a subject. */
  id: z.string().min(1),
  ruleKey: z.string().min(1),
  shownAt: instantSchema.optional(),
  /** The local date of `shownAt`. */
  shownDate: localDateSchema.optional(),
  finding: tipFindingSchema.optional(),
  dismissed: z.boolean(),
});
export type Tip = z.infer<typeof tipSchema>;
