import type { ReactElement } from "react";

import { ProgressBar } from "@/lib/ui/ProgressBar";

import { SummaryCard } from "./SummaryCard";

type Props = { title: string; hint: string; fraction: number };

export function ProgressCard({ title, hint, fraction }: Props): ReactElement {
  return (
    <SummaryCard icon="hourglass" title={title} subtitle={hint}>
      <ProgressBar fraction={fraction} label={title} />
    </SummaryCard>
  );
}
