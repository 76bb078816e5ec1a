import { z } from "zod";

import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";

/** Text over `maxLength` gets an error, because an input's own limit would cut a paste silently. */
export function buildTextSchema(maxLength: number, t: Translate): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t("records.tooLong", { max: formatNumber(maxLength) }));
}
