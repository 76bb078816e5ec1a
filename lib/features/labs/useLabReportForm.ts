import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { LabReport } from "@/lib/contracts/records";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { useToday } from "../shell/storeHooks";
import {
  buildLabReportSchema,
  toLabValueInput,
  type LabReportDetails,
  type LabReportValues,
} from "./buildLabReportSchema";

export type LabReportForm = UseFormReturn<LabReportValues, unknown, LabReportDetails>;

export function useLabReportForm(labReport: LabReport | undefined): LabReportForm {
  const t = useTranslate();
  const today = useToday();
  return useForm({
    resolver: zodResolver(buildLabReportSchema(t)),
    defaultValues: {
      title: labReport?.title ?? "",
      date: labReport?.date ?? today,
      values: labReport?.values.map(toLabValueInput) ?? [],
      tags: labReport?.tags.join(", ") ?? "",
      notes: labReport?.notes ?? "",
    },
  });
}
