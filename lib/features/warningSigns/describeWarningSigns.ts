import type { WarningSign } from "@/lib/domain/scoring/detectWarningSigns";
import type { Translate } from "@/lib/i18n/translate";

export function describeWarningSigns(signs: WarningSign[], t: Translate): string {
  return signs.map((sign) => t(`checkIn.warning.signs.${sign}`)).join("; ");
}
