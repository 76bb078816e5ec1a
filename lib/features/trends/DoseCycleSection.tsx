import type { ReactElement } from "react";

import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";

import { DoseCycleCard } from "./DoseCycleCard";
import { useDoseCycleModels } from "./useDoseCycleModels";

/** Between Doses, with one card for each biologic on an interval. */
export function DoseCycleSection(): ReactElement | null {
  const { status, models } = useDoseCycleModels();
  if (models.length === 0) return null;
  if (status !== "ready") return <RangePlaceholder status={status} />;
  return (
    <>
      {models.map((model) => (
        <DoseCycleCard key={model.medicationId} model={model} />
      ))}
    </>
  );
}
