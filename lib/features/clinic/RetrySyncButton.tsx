import type { ReactElement } from "react";

import { syncClinic } from "@/lib/data/sync/syncClinic";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";

export function RetrySyncButton(): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const retry = useAction(() => dispatch(syncClinic({ ignoresBackoff: true })));
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t("common.retry")}
      isPending={retry.isPending}
      onPress={retry.run}
    />
  );
}
