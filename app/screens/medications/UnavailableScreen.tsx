import type { ReactElement } from "react";

import { StackScreen } from "@/app/navigation/StackScreen";
import type { RangeStatus } from "@/lib/data/storage/storageSelectors";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { EmptyState } from "@/lib/ui/EmptyState";

/** Stands in for a screen whose medication or dose is loading, unreadable or gone. */
export function UnavailableScreen({ status }: { status: RangeStatus }): ReactElement {
  const t = useTranslate();
  return (
    <StackScreen title={t("common.tabs.Meds")}>
      {status === "ready" ? (
        <EmptyState
          icon="medical"
          title={t("medications.unavailable.title")}
          message={t("medications.unavailable.message")}
        />
      ) : (
        <RangePlaceholder status={status} />
      )}
    </StackScreen>
  );
}
