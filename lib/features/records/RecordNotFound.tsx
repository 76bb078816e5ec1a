import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { EmptyState } from "@/lib/ui/EmptyState";

import { useIsDocumentUnreadable } from "../shell/storeHooks";
import { UnreadableDataNotice } from "../shell/UnreadableDataNotice";

/** A reminder or an open screen can outlive its record. */
export function RecordNotFound({ name }: { name: "labReports" | "appointments" }): ReactElement {
  const t = useTranslate();
  if (useIsDocumentUnreadable(name)) return <UnreadableDataNotice />;
  return (
    <EmptyState
      icon="folder-open"
      tone="neutral"
      title={t("records.notFound")}
      message={t("records.notFoundHint")}
    />
  );
}
