import type { LabValue } from "@/lib/contracts/records";
import { getCanonicalUnit } from "@/lib/domain/labs/labUnits";
import type { LabMeasure } from "@/lib/domain/labs/listLabResults";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";

/** `Fecal calprotectin` or `Infliximab level` */
export function getLabTestName({ test, drugName }: LabMeasure, t: Translate): string {
  return drugName ? t("records.labs.namedDrugLevel", { drugName }) : t(`records.tests.${test}`);
}

/** `<5` or `1,260` */
export function formatLabNumber({ test, value, comparator }: LabValue): string {
  return `${comparator ?? ""}${formatNumber(value, test === "weight" ? 1 : 3)}`;
}

/** `<5 mg/L` */
export function formatLabValue(labValue: LabValue): string {
  return `${formatLabNumber(labValue)} ${getCanonicalUnit(labValue.test)}`;
}
