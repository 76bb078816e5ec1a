import { z } from "zod";

export const restroomCardSettingsSchema = z.object({ language: z.string() });
export type RestroomCardSettings = z.infer<typeof restroomCardSettingsSchema>;
