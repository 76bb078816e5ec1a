import type { LabTest, LabValue } from "@/lib/contracts/records";
import { getCanonicalUnit } from "@/lib/domain/labs/labUnits";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";

/** `Fecal calprotectin` */
export function getLabTestName(test: LabTest, t: Translate): string {
  return t(`records.tests.${test}`);
}

/** `<5` or `1,260` */
export function formatLabNumber({ test, value, comparator }: LabValue): string {
  return `${comparator ?? ""}${formatNumber(value, test === "weight" ? 1 : 3)}`;
}

/** `<5 mg/L` */
export function formatLabValue(labValue: LabValue): string {
  return `${formatLabNumber(labValue)} ${getCanonicalUnit(labValue.test)}`;
}
