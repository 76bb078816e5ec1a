import type { z } from "zod";

import { getAmbiguousReadings, parseDecimal } from "@/lib/domain/input/parseDecimal";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";

const MIN_DOSE = 0.0001;
const MAX_DOSE = 1_000_000;

type FieldPath = (string | number)[];

/** Parses typed text inside a zod transform. Invalid text adds an issue at its field's path. */
export class FieldParser {
  constructor(
    private readonly context: z.RefinementCtx,
    readonly t: Translate,
  ) {}

  get hasIssues(): boolean {
    return this.context.issues.length > 0;
  }

  addIssue(path: FieldPath, message: string): void {
    this.context.addIssue({ code: "custom", path, message });
  }

  parseText(path: FieldPath, text: string, maxLength: number, requiredMessage: string): string {
    const value = text.trim().replace(/\s+/g, " ");
    if (value === "") this.addIssue(path, requiredMessage);
    if (value.length > maxLength) {
      this.addIssue(path, this.t("medications.errors.tooLong", { max: maxLength }));
    }
    return value;
  }

  /** NaN when the text is invalid. */
  parseDose(path: FieldPath, text: string): number {
    const result = parseDecimal(text);
    if (result.status === "ambiguous") {
      this.addIssue(path, this.t("medications.errors.doseAmbiguous", getAmbiguousReadings(text)));
    } else if (result.status === "invalid" || result.value === 0) {
      this.addIssue(path, this.t("medications.errors.doseInvalid"));
    } else if (result.value < MIN_DOSE || result.value > MAX_DOSE) {
      const bounds = { min: MIN_DOSE, max: formatNumber(MAX_DOSE) };
      this.addIssue(path, this.t("medications.errors.doseOutOfRange", bounds));
    } else return result.value;
    return Number.NaN;
  }

  /** An integer from 1 to `max`, or NaN. */
  parseCount(path: FieldPath, text: string, max: number): number {
    const result = parseDecimal(text);
    const value = result.status === "valid" ? result.value : Number.NaN;
    if (Number.isInteger(value) && value >= 1 && value <= max) return value;
    this.addIssue(path, this.t("medications.errors.countInvalid", { max }));
    return Number.NaN;
  }
}
