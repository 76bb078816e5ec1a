import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Notice } from "@/lib/ui/Notice";

import { useDocument } from "../shell/storeHooks";
import { useServices } from "../shell/useServices";

/** Says which part of Delete All Data is still to be done, if any. */
export function PendingDeletionNotice(): ReactElement | null {
  const t = useTranslate();
  const { clinicBackend } = useServices();
  const pendingDeletion = useDocument("pendingDeletion");
  const { data: uid } = useQuery({
    queryKey: ["pendingDeletionUid", pendingDeletion?.requestedAt],
    queryFn: () => clinicBackend.getStoredUid(),
    enabled: pendingDeletion !== null,
  });
  if (!pendingDeletion || (!pendingDeletion.isLocalPending && !uid)) return null;

  const part = pendingDeletion.isLocalPending ? "localDeletion" : "remoteDeletion";
  return (
    <Notice
      tone="caution"
      icon="time"
      title={t(`privacy.notices.${part}.title`)}
      message={t(`privacy.notices.${part}.message`)}
    />
  );
}
