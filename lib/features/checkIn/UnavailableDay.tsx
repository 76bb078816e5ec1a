import type { ReactElement } from "react";

import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";

/** Replaces the questions, because empty ones would misstate a saved day and could not be saved. */
export function UnavailableDay({ status }: { status: "loading" | "unreadable" }): ReactElement {
  const t = useTranslate();
  if (status === "loading") return <RangePlaceholder status={status} />;
  return (
    <Card>
      <EmptyState
        icon="calendar"
        tone="caution"
        title={t("checkIn.unreadable.title")}
        message={t("checkIn.unreadable.message")}
      />
    </Card>
  );
}
