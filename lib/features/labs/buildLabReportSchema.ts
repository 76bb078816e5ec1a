import { z } from "zod";

import { MAX_MEDICATION_NAME_LENGTH } from "@/lib/contracts/medication";
import {
  labTestSchema,
  MAX_NOTES_LENGTH,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  type LabReport,
  type LabTest,
  type LabValue,
} from "@/lib/contracts/records";
import { getAmbiguousReadings, toDecimalText } from "@/lib/domain/input/parseDecimal";
import { LAB_UNITS, toEnteredValue } from "@/lib/domain/labs/labUnits";
import {
  parseLabValue,
  splitComparator,
  type ParsedLabValue,
} from "@/lib/domain/labs/parseLabValue";
import { parseTags } from "@/lib/domain/labs/searchLabReports";
import type { Translate } from "@/lib/i18n/translate";

import { buildTextSchema } from "../records/buildTextSchema";

export type LabValueInput = {
  test: LabTest;
  text: string;
  unit: string;
  drugName: string;
};
export type LabReportDetails = Omit<LabReport, "id" | "filePaths">;
export type LabReportValues = Omit<LabReportDetails, "tags" | "values"> & {
  tags: string;
  values: LabValueInput[];
};

export function toLabValueInput(labValue: LabValue): LabValueInput {
  const { value, symbol } = toEnteredValue(labValue);
  const text = `${labValue.comparator ?? ""}${toDecimalText(value)}`;
  return { test: labValue.test, text, unit: symbol, drugName: labValue.drugName ?? "" };
}

function describeProblem(
  parsed: Exclude<ParsedLabValue, { status: "valid" }>,
  test: LabTest,
  t: Translate,
): string {
  if (parsed.status === "ambiguous") {
    return t("records.labs.errors.ambiguous", getAmbiguousReadings(parsed.numberText));
  }
  const units = LAB_UNITS[test].map(({ symbol }) => symbol).join(", ");
  return t(`records.labs.errors.${parsed.status}`, { units });
}

/** A row with no number becomes null. */
function buildValueSchema(t: Translate): z.ZodType<LabValue | null, LabValueInput> {
  return z
    .object({
      test: labTestSchema,
      text: z.string(),
      unit: z.string(),
      drugName: buildTextSchema(MAX_MEDICATION_NAME_LENGTH, t),
    })
    .transform(({ test, text, unit, drugName }, context) => {
      if (splitComparator(text).remainder === "") return null;
      const parsed = parseLabValue(test, text, unit);
      if (parsed.status === "valid") return { ...parsed.labValue, ...(drugName && { drugName }) };
      context.addIssue({
        code: "custom",
        path: ["text"],
        message: describeProblem(parsed, test, t),
      });
      return z.NEVER;
    });
}

export function buildLabReportSchema(t: Translate): z.ZodType<LabReportDetails, LabReportValues> {
  return z.object({
    title: buildTextSchema(MAX_TITLE_LENGTH, t).min(1, t("records.labs.titleRequired")),
    date: z.string(),
    values: z
      .array(buildValueSchema(t))
      .transform((values) => values.filter((value) => value !== null)),
    tags: z
      .string()
      .transform(parseTags)
      .refine(
        (tags) => tags.every((tag) => tag.length <= MAX_TAG_LENGTH),
        t("records.labs.tagTooLong", { max: MAX_TAG_LENGTH }),
      ),
    notes: buildTextSchema(MAX_NOTES_LENGTH, t),
  });
}
