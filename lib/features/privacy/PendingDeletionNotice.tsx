import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { dismissOrphanedLink } from "@/lib/data/deletion/pendingDeletion";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Notice } from "@/lib/ui/Notice";

import { useAppDispatch, useDocument } from "../shell/storeHooks";
import { useAction } from "../shell/useAction";
import { useServices } from "../shell/useServices";

function OrphanedLinkNotice({ code }: { code: string }): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const dismissal = useAction(() => dispatch(dismissOrphanedLink()));
  return (
    <Notice
      tone="caution"
      title={t("privacy.notices.orphanedLink.title")}
      message={t("privacy.notices.orphanedLink.message", { code })}
    >
      <Button
        variant="secondary"
        label={t("privacy.notices.orphanedLink.action")}
        onPress={dismissal.run}
      />
    </Notice>
  );
}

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
  if (!pendingDeletion) return null;
  const { isLocalPending, link, isLinkOrphaned } = pendingDeletion;
  if (link && isLinkOrphaned) return <OrphanedLinkNotice code={link.code} />;
  if (!isLocalPending && !link && !uid) return null;

  const part = isLocalPending ? "localDeletion" : "remoteDeletion";
  return (
    <Notice
      tone="caution"
      icon="time"
      title={t(`privacy.notices.${part}.title`)}
      message={t(`privacy.notices.${part}.message`)}
    />
  );
}
