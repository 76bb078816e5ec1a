import { z } from "zod";

import { instantSchema } from "./primitives";

export const tipSchema = z.object({
  id: z.string().min(1),
  ruleKey: z.string().min(1),
  shownAt: instantSchema.optional(),
  dismissed: z.boolean(),
});
export type Tip = z.infer<typeof tipSchema>;
