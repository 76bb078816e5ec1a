import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { LoadingState } from "@/lib/ui/LoadingState";
import { Notice } from "@/lib/ui/Notice";

/** Stands in for content whose records are not `ready`. */
export function RangePlaceholder({ status }: { status: "loading" | "unreadable" }): ReactElement {
  const t = useTranslate();
  if (status === "loading") return <LoadingState label={t("common.loading")} />;
  return <Notice tone="caution" message={t("common.unreadable.range")} />;
}
