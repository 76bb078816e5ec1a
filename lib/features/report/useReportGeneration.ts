import { useState } from "react";

import type { ReportResult } from "@/lib/data/reports/storeReport";
import { UnreadableDataError } from "@/lib/data/storage/storageErrors";
import type { ReportRequest } from "@/lib/domain/report/ReportSource";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction, type Action } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { generateReport } from "./generateReport";

export type GenerationStep = "collecting" | "printing";
export type ReportGeneration = Action<[ReportRequest]> & { step: GenerationStep };

export function useReportGeneration(onResult: (result: ReportResult) => void): ReportGeneration {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const [step, setStep] = useState<GenerationStep>("collecting");
  const action = useAction(
    async (request: ReportRequest) => {
      setStep("collecting");
      const result = await dispatch(generateReport(request, () => setStep("printing")));
      if (result.status === "created") confirmSave();
      onResult(result);
    },
    {
      showsErrorInline: true,
      describeError: (error) =>
        t(
          `report.builder.errors.${error instanceof UnreadableDataError ? "unreadable" : "failed"}`,
        ),
    },
  );
  return { ...action, step };
}
