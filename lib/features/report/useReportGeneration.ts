import { useEffect, useRef, useState } from "react";

import type { ReportResult } from "@/lib/data/reports/storeReport";
import { UnreadableDataError } from "@/lib/data/storage/storageErrors";
import type { ReportRequest } from "@/lib/domain/report/ReportSource";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction, type Action } from "@/lib/features/shell/useAction";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { useSnackbar } from "@/lib/ui/Snackbar";

import { generateReport } from "./generateReport";

export type GenerationStep = "collecting" | "printing";
export type ReportGeneration = Action<[ReportRequest]> & { step: GenerationStep };

/** If the user leaves before the PDF exists, a snackbar reports the outcome instead. */
export function useReportGeneration(onResult: (result: ReportResult) => void): ReportGeneration {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const showSnackbar = useSnackbar();
  const [step, setStep] = useState<GenerationStep>("collecting");
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function describeError(error: unknown): string {
    const cause = error instanceof UnreadableDataError ? "unreadable" : "failed";
    return t(`report.builder.errors.${cause}`);
  }

  async function createReport(request: ReportRequest): Promise<void> {
    setStep("collecting");
    try {
      const result = await dispatch(generateReport(request, () => setStep("printing")));
      if (result.status === "created") {
        confirmSave(isMountedRef.current ? undefined : { text: t("report.ready.inBackground") });
      }
      if (isMountedRef.current) onResult(result);
    } catch (error) {
      if (!isMountedRef.current) showSnackbar({ text: describeError(error) });
      throw error;
    }
  }

  return { ...useAction(createReport, { showsErrorInline: true, describeError }), step };
}
