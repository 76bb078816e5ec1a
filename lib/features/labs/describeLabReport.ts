import type { LabReport, LabValue } from "@/lib/contracts/records";
import { toStoredAttachment, type AttachmentKind } from "@/lib/domain/attachments/attachmentRules";
import { toEnteredValue } from "@/lib/domain/labs/labUnits";
import { formatDate, formatFullDate, formatMonth, formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { getMonthKey, type LocalDate } from "@/lib/time/localDate";

import { getLabTestName } from "../records/formatLabValue";

export function countAttachments({ filePaths }: LabReport, kind: AttachmentKind): number {
  return filePaths.filter((path) => toStoredAttachment(path).kind === kind).length;
}

/** `Dec 2 · 2 photos · CRP, Hemoglobin`, with the tags when the report has no results. */
export function describeLabReport(labReport: LabReport, today: LocalDate, t: Translate): string {
  const pdfCount = countAttachments(labReport, "pdf");
  const photoCount = countAttachments(labReport, "image");
  const testNames = labReport.values.map((labValue) => getLabTestName(labValue, t));
  return [
    formatDate(labReport.date, today),
    pdfCount > 0 && t("records.attachments.pdfCount", { count: pdfCount }),
    photoCount > 0 && t("records.attachments.photoCount", { count: photoCount }),
    (testNames.length > 0 ? testNames : labReport.tags).join(", "),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Everything by which a person might look for `labReport`. */
export function buildSearchText(labReport: LabReport, t: Translate): string {
  const { title, notes, tags, values, date } = labReport;
  const testNames = values.map((labValue) => getLabTestName(labValue, t));
  const dates = [formatFullDate(date), formatMonth(getMonthKey(date))];
  return [title, notes, ...tags, ...testNames, ...dates].join(" ");
}

/** `Entered as 1.4 mg/dL`, or undefined when the value was typed in its canonical unit. */
export function describeEnteredValue(labValue: LabValue, t: Translate): string | undefined {
  if (labValue.enteredUnit === undefined) return undefined;
  const { value, symbol } = toEnteredValue(labValue);
  const text = `${labValue.comparator ?? ""}${formatNumber(value, 4)} ${symbol}`;
  return t("records.labs.enteredAs", { value: text });
}
