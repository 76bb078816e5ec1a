import type { ReactElement } from "react";

import { useReportQuotaDescription } from "@/lib/features/billing/useReportQuota";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Notice } from "@/lib/ui/Notice";
import { ProgressBar } from "@/lib/ui/ProgressBar";
import { Text } from "@/lib/ui/Text";

import type { GenerationStep, ReportGeneration } from "./useReportGeneration";
import type { ReportOptions } from "./useReportOptions";

const STEP_FRACTIONS: Record<GenerationStep, number> = { collecting: 1 / 3, printing: 2 / 3 };

type Props = { options: ReportOptions; generation: ReportGeneration };

/** The Create button, with the progress or error above it and the reports left beneath it. */
export function ReportFooter({ options, generation }: Props): ReactElement {
  const t = useTranslate();
  const quotaDescription = useReportQuotaDescription();
  const { isPending, step, errorMessage } = generation;
  const stepText = t(`report.builder.progress.${step}`);
  return (
    <>
      {errorMessage !== undefined && <Notice tone="critical" message={errorMessage} />}
      {isPending && <ProgressBar fraction={STEP_FRACTIONS[step]} label={stepText} />}
      <Button
        icon="document-text"
        label={t("report.builder.create")}
        isPending={isPending}
        isDisabled={options.rangeProblem !== null}
        onPress={() => generation.run(options.request)}
      />
      <Text variant="caption" color="secondary" isCentered aria-live="polite">
        {isPending ? stepText : quotaDescription}
      </Text>
    </>
  );
}
